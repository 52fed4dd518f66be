import { useMutation, useQuery } from '@tanstack/react-query';
import { useAppDispatch } from '../../../hooks/useStore';
import { RefusedError } from '../../../services/api';
import type { Billing } from '../../../services/billing';
import { submitReceipt } from '../../../store/session';

type Way = 'purchase' | 'restore';

/** Why the account is not unlocked yet. */
export type Setback =
  | 'backedOut'
  | 'nothingToRestore'
  | 'storeFailed'
  | 'undelivered'
  | 'invalidReceipt'
  | 'serverSellsNothing'
  | 'alreadyPaid';

interface Upgrade {
  setback: Setback | null;
  /** The app store has the baker's money, so she must not be offered the purchase again. */
  isPaid: boolean;
  /** What is under way, if anything. */
  pending: Way | null;
  start: (way: Way) => void;
  finish: () => void;
}

function setbackOf(error: Error): Setback {
  const code = error instanceof RefusedError ? error.reply.code : null;
  if (code === 'invalid_receipt') return 'invalidReceipt';
  return code === 'billing_unavailable' ? 'serverSellsNothing' : 'undelivered';
}

/** Gets a receipt from the app store and hands it to the server, which alone unlocks the account. */
export function useUpgrade(billing: Billing): Upgrade {
  const dispatch = useAppDispatch();
  // The app store remembers a purchase whose receipt never arrived, even if the app was killed.
  const { data: storeStatus } = useQuery({
    queryKey: ['billing'],
    queryFn: () => billing.status(),
    networkMode: 'always',
    retry: false,
    gcTime: 0,
  });
  const server = useMutation({ mutationFn: (receipt: string) => dispatch(submitReceipt(receipt)) });
  const store = useMutation({
    mutationFn: (way: Way) => billing[way](),
    onMutate: () => server.reset(),
    onSuccess(receipt) {
      if (receipt) server.mutate(receipt);
    },
  });

  function findSetback(): Setback | null {
    if (server.error) return setbackOf(server.error);
    if (store.isError) return 'storeFailed';
    if (store.data === null)
      return store.variables === 'purchase' ? 'backedOut' : 'nothingToRestore';
    return store.isIdle && storeStatus === 'active' ? 'alreadyPaid' : null;
  }

  const setback = findSetback();
  const holdsReceipt = Boolean(store.data) && setback !== 'invalidReceipt';
  return {
    setback,
    isPaid: holdsReceipt || (storeStatus === 'active' && setback !== 'nothingToRestore'),
    pending: store.isPending || server.isPending ? (store.variables ?? null) : null,
    start: way => store.mutate(way),
    finish: () =>
      store.data && setback === 'undelivered' ? server.mutate(store.data) : store.mutate('restore'),
  };
}
