import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useAppSelector } from '../../../hooks/useStore';
import {
  recipeForm,
  type RecipeDetails,
  type RecipeValues,
} from '../../../shared/forms/recipeForm';
import { selectLocale } from '../../../store/selectors/phone';

export type RecipeFormState = UseFormReturn<RecipeValues, unknown, RecipeDetails>;

export function useRecipeForm(defaultValues: RecipeValues): RecipeFormState {
  const locale = useAppSelector(selectLocale);
  const resolver = useMemo(() => zodResolver(recipeForm(locale)), [locale]);
  return useForm({ resolver, defaultValues });
}
