import HandCoins from 'lucide-react-native/icons/hand-coins';
import pluralize from 'pluralize';
import type { ReactElement } from 'react';
import { Notice } from '../../../components/feedback/Notice';
import { useMoney } from '../../../hooks/useMoney';
import { useAppSelector } from '../../../hooks/useStore';
import { FIGURES, selectCount } from '../../../store/selectors/dashboard';
import { selectOwedIn } from '../../../store/selectors/orderLists';

/** Heads the Complete list while anyone still owes. */
export function UnpaidNotice({ onPress }: { onPress: () => void }): ReactElement | null {
  const money = useMoney();
  const count = useAppSelector(state => selectCount(state, FIGURES.unpaid));
  const owed = useAppSelector(state => selectOwedIn(state, FIGURES.unpaid));
  if (count === 0) return null;
  return (
    <Notice
      tone="warning"
      icon={HandCoins}
      title={`${money(owed)} still owed on ${pluralize('order', count, true)}`}
      onPress={onPress}
    />
  );
}
