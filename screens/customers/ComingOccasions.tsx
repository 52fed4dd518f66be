import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FewRows } from '../../components/lists/FewRows';
import { GroupCaption } from '../../components/lists/GroupCaption';
import { MenuRow } from '../../components/lists/MenuRow';
import { Card } from '../../components/surfaces/Card';
import { useAppSelector } from '../../hooks/useStore';
import { OCCASION_NAMES } from '../../shared/customers/occasions';
import { formatNearDay } from '../../shared/time/wording';
import { selectComingOccasions } from '../../store/selectors/customers';
import { selectToday } from '../../store/selectors/phone';
import { OCCASION_ICONS } from './occasionIcons';

export function ComingOccasions(): ReactElement | null {
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const occasions = useAppSelector(selectComingOccasions);
  if (occasions.length === 0) return null;

  return (
    <>
      <GroupCaption title="Celebrating soon" />
      <Card padding="rows">
        <FewRows
          items={occasions}
          renderItem={({ customer, ...occasion }) => (
            <MenuRow
              key={customer.id + occasion.kind}
              icon={OCCASION_ICONS[occasion.kind]}
              title={customer.name}
              subtitle={`${OCCASION_NAMES[occasion.kind]} · ${formatNearDay(occasion.next, today)}`}
              onPress={() => navigation.navigate('Customer', { customerId: customer.id })}
            />
          )}
        />
      </Card>
    </>
  );
}
