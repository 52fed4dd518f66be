import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useForm, type DefaultValues, type UseFormReturn } from 'react-hook-form';
import type { BusinessForm, TypedFields } from '../shared/forms/businessForms';
import type { Business } from '../shared/records/business';
import { selectBusiness } from '../store/selectors/account';
import { selectLocale } from '../store/selectors/phone';
import { useAppSelector } from './useStore';

export type OpenForm<Name extends keyof Business> = UseFormReturn<
  TypedFields<Name>,
  unknown,
  Pick<Business, Name>
>;

export type BusinessFieldsProps<Name extends keyof Business> = Pick<OpenForm<Name>, 'control'>;

/** A form for one group of the business's fields, filled in from `draft` or what is saved. */
export function useBusinessForm<Name extends keyof Business>(
  form: BusinessForm<Name>,
  draft?: Record<string, string>,
): OpenForm<Name> {
  const business = useAppSelector(selectBusiness);
  const locale = useAppSelector(selectLocale);
  return useForm({
    resolver: useMemo(() => zodResolver(form.rules(locale)), [form, locale]),
    defaultValues: { ...form.valuesOf(business, locale), ...draft } as DefaultValues<
      TypedFields<Name>
    >,
  });
}
