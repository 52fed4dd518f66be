import { createContext, useCallback } from 'react';
import { useProvided } from './useProvided';

interface Wording {
  title: string;
  message?: string;
  cancelLabel?: string;
}

export interface Question<Answer extends string = string> extends Wording {
  /** The first is the main one. */
  choices: readonly { value: Answer; label: string; danger?: boolean }[];
}

interface Confirmation extends Wording {
  confirmLabel: string;
  danger?: boolean;
}

/** Resolves once the dialog has gone, so a picker or share sheet can follow. Null is "Cancel". */
export type Choose = <Answer extends string>(question: Question<Answer>) => Promise<Answer | null>;

export const ConfirmContext = createContext<Choose | null>(null);

export function useChoose(): Choose {
  return useProvided(ConfirmContext, 'ConfirmContext');
}

export function useConfirm(): (confirmation: Confirmation) => Promise<boolean> {
  const choose = useChoose();
  return useCallback(
    async ({ confirmLabel: label, danger, ...wording }) =>
      (await choose({ ...wording, choices: [{ value: 'yes', label, danger }] })) !== null,
    [choose],
  );
}

export function useConfirmDiscard(): () => Promise<boolean> {
  const confirm = useConfirm();
  return useCallback(
    () =>
      confirm({
        title: 'Discard your changes?',
        message: 'What you entered isn’t saved yet.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        danger: true,
      }),
    [confirm],
  );
}
