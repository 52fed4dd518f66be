import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LevelBar } from '../../components/graphics/LevelBar';
import { Section } from '../../components/layout/Section';
import { Rows } from '../../components/lists/Rows';
import { Card } from '../../components/surfaces/Card';
import { Chip } from '../../components/surfaces/Chip';
import { Text } from '../../components/text/Text';
import { useMoney } from '../../hooks/useMoney';
import { useAppSelector } from '../../hooks/useStore';
import type { Pricing } from '../../shared/orders/pricing';
import {
  describeTracked,
  estimatedMinutes,
  minutesOverEstimate,
} from '../../shared/time/estimates';
import { formatMinutes } from '../../shared/time/wording';
import { selectOrderPricing, selectOrderSessions } from '../../store/selectors/costs';
import { SessionRow } from './entries/SessionRow';
import { useTimeEntrySheet } from './entries/useTimeEntrySheet';

function AgainstEstimate({ pricing: { terms, labour } }: { pricing: Pricing }): ReactElement {
  const money = useMoney();
  const estimate = estimatedMinutes(terms);
  const over = minutesOverEstimate(terms);
  const basis = terms.trackedMinutes > 0 ? 'the time tracked' : 'your estimate';
  return (
    <Card className="mt-2 gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="strong" className="shrink">
          {describeTracked(terms)}
        </Text>
        {over > 0 && <Chip label={`${formatMinutes(over)} over`} tone="warning" />}
      </View>
      {estimate > 0 && (
        <LevelBar level={terms.trackedMinutes / estimate} fill={over > 0 ? 'amber' : 'biscuit'} />
      )}
      <Text variant="secondary">
        {labour.isZero()
          ? 'No labour is in this order’s cost.'
          : `Labour is ${money(labour)}, on ${basis}.`}
      </Text>
    </Card>
  );
}

/** An order's time: tracked against estimated, and each session. */
export function OrderTime({ orderId }: { orderId: string }): ReactElement {
  const pricing = useAppSelector(state => selectOrderPricing(state, orderId));
  const sessions = useAppSelector(state => selectOrderSessions(state, orderId));
  const { edit, sheet } = useTimeEntrySheet();
  const add = (): void => edit({ orderId, type: sessions.at(-1)?.type ?? 'bake' });

  return (
    <Section title="Time" action={{ label: 'Add time', onPress: add }}>
      {pricing && <AgainstEstimate pricing={pricing} />}
      <Rows>
        {sessions
          .filter(session => session.endedAt)
          .map(session => (
            <SessionRow key={session.id} hidesOrder session={session} onPress={edit} />
          ))}
      </Rows>
      {sheet}
    </Section>
  );
}
