import { useAppSelector } from '../../../hooks/useStore';
import type { SubscriptionStatus } from '../../../shared/contract';
import { formatMoment } from '../../../shared/time/wording';
import {
  selectAccount,
  selectSubscription,
  selectTrialDaysLeft,
} from '../../../store/selectors/account';
import { selectLocale, selectToday } from '../../../store/selectors/phone';

interface Plan {
  subscription: SubscriptionStatus;
  daysLeft: number;
  /** "Fri 15 Jan, 14:00". */
  trialEnds: string;
}

export function usePlan(): Plan {
  const account = useAppSelector(selectAccount);
  const today = useAppSelector(selectToday);
  const locale = useAppSelector(selectLocale);
  return {
    subscription: useAppSelector(selectSubscription),
    daysLeft: useAppSelector(selectTrialDaysLeft),
    trialEnds: account ? formatMoment(account.trialEndsAt, { locale, today }) : '',
  };
}
