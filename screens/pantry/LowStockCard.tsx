import { useNavigation } from '@react-navigation/native';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactElement } from 'react';
import { MenuRow } from '../../components/lists/MenuRow';
import { Card } from '../../components/surfaces/Card';
import { useAppSelector } from '../../hooks/useStore';
import { describeShortfall, describeWarnings } from '../../shared/pantry/warnings';
import { listOf } from '../../shared/text';
import { selectShortOutlooks } from '../../store/selectors/pantry';
import { selectLocale, selectToday } from '../../store/selectors/phone';
import { selectLowItems } from '../../store/selectors/stock';

/** For the Dashboard. Draws nothing while the pantry is well stocked. */
export function LowStockCard(): ReactElement | null {
  const navigation = useNavigation();
  const low = useAppSelector(selectLowItems);
  const short = useAppSelector(selectShortOutlooks);
  const today = useAppSelector(selectToday);
  const locale = useAppSelector(selectLocale);
  const [soonest] = short;
  if (low.length === 0 && !soonest) return null;

  const lowNames = low.map(item => item.name);

  return (
    <Card padding="rows">
      <MenuRow
        icon={ShoppingBasket}
        tone="warning"
        title={describeWarnings(low.length, short.length)}
        subtitle={
          soonest
            ? `${soonest.item.name}: ${describeShortfall(soonest, today, locale)}`
            : listOf(lowNames, 2)
        }
        onPress={() => navigation.navigate('Tabs', { screen: 'Pantry', params: { filter: 'low' } })}
      />
    </Card>
  );
}
