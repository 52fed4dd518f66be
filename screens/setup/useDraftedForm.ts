import { useEffect } from 'react';
import { useBusinessForm, type OpenForm } from '../../hooks/useBusinessForm';
import { useAppStore } from '../../hooks/useStore';
import type { BusinessForm } from '../../shared/forms/businessForms';
import type { Business } from '../../shared/records/business';
import { preferencesChanged } from '../../store/slices/preferences';

/** A step's form, noted on the phone as it is typed, so that it outlives the app being closed. */
export function useDraftedForm<Name extends keyof Business>(
  group: BusinessForm<Name>,
): OpenForm<Name> {
  const store = useAppStore();
  const form = useBusinessForm(group, store.getState().preferences.setupDraft);
  const { subscribe } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ name, values }) {
          if (!name) return;
          const typed: Record<string, string> = values;
          const setupDraft = {
            ...store.getState().preferences.setupDraft,
            [name]: typed[name] ?? '',
          };
          store.dispatch(preferencesChanged({ setupDraft }));
        },
      }),
    [store, subscribe],
  );
  return form;
}
