import { useMutation, useQueryClient } from '@tanstack/react-query';
import pluralize from 'pluralize';
import { useConfirm } from '../contexts/ConfirmContext';
import { useToast } from '../contexts/ToastContext';
import { describeFailure } from '../services/describeFailure';
import { selectAccount } from '../store/selectors/account';
import { selectUnsentCount } from '../store/selectors/sync';
import { signOut } from '../store/session';
import { useAppStore } from './useStore';

/** Asks first, with a warning when the server does not have everything yet. */
export function useSignOut(): { signOut: () => Promise<void>; isSigningOut: boolean } {
  const store = useAppStore();
  const queries = useQueryClient();
  const confirm = useConfirm();
  const toast = useToast();
  const { mutate, isPending } = useMutation({
    mutationFn: () => store.dispatch(signOut()),
    onSuccess: () => queries.removeQueries(),
    onError: error => toast(describeFailure(error), { tone: 'error' }),
  });

  async function askAndSignOut(): Promise<void> {
    const state = store.getState();
    const unsent = selectUnsentCount(state);
    const email = selectAccount(state)?.email;
    const agreed = await confirm({
      title: 'Sign out?',
      message:
        unsent > 0
          ? `This phone has ${pluralize('change', unsent, true)} still to sync. Nothing more is sent until you sign in here again as ${email}.`
          : `You can sign in again at any time as ${email}.`,
      confirmLabel: 'Sign out',
      danger: unsent > 0,
    });
    if (agreed) mutate();
  }

  return { signOut: askAndSignOut, isSigningOut: isPending };
}
