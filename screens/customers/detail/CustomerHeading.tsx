import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../../components/graphics/Avatar';
import { Icon } from '../../../components/graphics/Icon';
import { Card } from '../../../components/surfaces/Card';
import { SNUG_TEXT_GROWTH, Text } from '../../../components/text/Text';
import type { Customer } from '../../../shared/records/customer';
import { dayOf } from '../../../shared/time/days';
import { formatMonth } from '../../../shared/time/wording';
import { useContactActions } from '../useContactActions';

const LONG_NAME = 24;

export function CustomerHeading({ customer }: { customer: Customer }): ReactElement {
  const actions = useContactActions(customer);
  return (
    <>
      <View className="flex-row items-center gap-3.5 pb-1">
        <Avatar name={customer.name} size="large" />
        <View className="flex-1 gap-0.5">
          <Text
            variant={customer.name.length > LONG_NAME ? 'section' : 'figure'}
            role="heading"
            aria-level={2}
          >
            {customer.name}
          </Text>
          <Text variant="note">Since {formatMonth(dayOf(customer.createdAt))}</Text>
        </View>
      </View>
      {actions.length > 0 && (
        <View className="flex-row gap-2">
          {actions.map(({ label, icon, onPress }) => (
            <Card
              key={label}
              tone="brand"
              padding="none"
              onPress={onPress}
              className="flex-1 items-center gap-1 py-2.5"
            >
              <Icon icon={icon} colour="brand" />
              <Text variant="chip" colour="brand" maxFontSizeMultiplier={SNUG_TEXT_GROWTH}>
                {label}
              </Text>
            </Card>
          ))}
        </View>
      )}
    </>
  );
}
