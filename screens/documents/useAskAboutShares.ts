import { useEffect, useEffectEvent } from 'react';
import { useAppStore } from '../../hooks/useStore';
import { selectIsReadOnly } from '../../store/selectors/account';
import { selectUnansweredShares } from '../../store/selectors/documents';
import { useSettleShare } from './useSettleShare';

/** Asking reads every document, which the Dashboard does not need. */
const AFTER_DASHBOARD_MS = 400;

/** On opening the app, asks about each share that this phone was closed in the middle of. */
export function useAskAboutShares(): void {
  const store = useAppStore();
  const settle = useSettleShare();
  const ask = useEffectEvent(() => {
    if (selectIsReadOnly(store.getState())) return;
    for (const copy of selectUnansweredShares(store.getState())) void settle(copy, 'unknown');
  });
  useEffect(() => {
    const timer = setTimeout(() => ask(), AFTER_DASHBOARD_MS);
    return () => clearTimeout(timer);
  }, []);
}
