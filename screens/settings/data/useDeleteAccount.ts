import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useConfirm } from '../../../contexts/ConfirmContext';
import { useAppStore } from '../../../hooks/useStore';
import { selectAccount, selectSubscription } from '../../../store/selectors/account';
import { deleteAccount } from '../../../store/session';
import { syncNow } from '../../../store/sync/syncNow';

interface Deletion {
  askAndDelete: () => Promise<void>;
  isDeleting: boolean;
  error: Error | null;
}

const STILL_BILLED = ' Cancel your subscription in your app store account too.';

export function useDeleteAccount(): Deletion {
  const store = useAppStore();
  const queries = useQueryClient();
  const confirm = useConfirm();
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => store.dispatch(deleteAccount()),
    onSuccess: () => queries.removeQueries(),
    // If only the answer was lost, a sync hears that the account has gone and erases the phone.
    onError: () => void store.dispatch(syncNow()),
  });

  async function askAndDelete(): Promise<void> {
    const state = store.getState();
    const warning = `Everything saved under ${selectAccount(state)?.email} will be deleted, and nobody can bring it back.`;
    const agreed = await confirm({
      title: 'Delete your account?',
      message: selectSubscription(state) === 'active' ? warning + STILL_BILLED : warning,
      confirmLabel: 'Delete for good',
      cancelLabel: 'Keep my data',
      danger: true,
    });
    if (agreed) mutate();
  }

  return { askAndDelete, isDeleting: isPending, error };
}
