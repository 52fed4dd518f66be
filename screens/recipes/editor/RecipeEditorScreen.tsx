import { useState, type ReactElement } from 'react';
import { DeletedMeanwhile } from '../../../components/feedback/DeletedMeanwhile';
import { useAct } from '../../../hooks/useAct';
import { useAppSelector, useAppStore } from '../../../hooks/useStore';
import { useUnsavedGuard } from '../../../hooks/useUnsavedGuard';
import type { ScreenProps } from '../../../navigation/params';
import { recipeValues, type RecipeDetails } from '../../../shared/forms/recipeForm';
import { createRecipe, editRecipe } from '../../../store/actions/recipes';
import { selectRecipeDetails } from '../../../store/selectors/recipes';
import { selectRecord } from '../../../store/tables/views';
import { RecipeForm } from './RecipeForm';
import { useRecipeForm } from './useRecipeForm';

export function RecipeEditorScreen({
  route,
  navigation,
}: ScreenProps<'RecipeEditor'>): ReactElement {
  const { recipeId = '', searchedFor } = route.params ?? {};
  const store = useAppStore();
  const act = useAct();
  const deletedAt = useAppSelector(state => selectRecord(state, 'recipes', recipeId)?.deletedAt);
  const [opened] = useState(() => selectRecipeDetails(store.getState(), recipeId));
  const form = useRecipeForm(recipeValues(opened ?? { name: searchedFor }));
  const leave = useUnsavedGuard(form.formState.isDirty);

  function saveEdit(details: RecipeDetails, before: RecipeDetails): boolean {
    const saved = act(editRecipe(recipeId, details, before), { done: 'Recipe saved' });
    if (saved) leave();
    return saved !== null;
  }

  function saveNew(details: RecipeDetails): boolean {
    const saved = act(createRecipe(details, 'manual'), { done: 'Recipe saved' });
    if (!saved) return false;
    const isForAnOrder = navigation.getState().routes.at(-2)?.name === 'OrderEditor';
    if (isForAnOrder) leave();
    else leave(() => navigation.replace('Recipe', { recipeId: saved.value.recipe.id }));
    return true;
  }

  return (
    <RecipeForm
      title={opened ? 'Edit recipe' : 'New recipe'}
      form={form}
      onSave={details => (opened ? saveEdit(details, opened) : saveNew(details))}
    >
      {deletedAt ? <DeletedMeanwhile noun="recipe" /> : null}
    </RecipeForm>
  );
}
