import clsx from 'clsx';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import pluralize from 'pluralize';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/graphics/Icon';
import { Card } from '../../../components/surfaces/Card';
import { Text } from '../../../components/text/Text';
import { TRIAL_DAYS } from '../../../shared/account/access';
import { usePlan } from './usePlan';

export function PlanCard({ onPress }: { onPress: () => void }): ReactElement {
  const { subscription, daysLeft, trialEnds } = usePlan();
  const { title, detail } = {
    trial: {
      title: `${pluralize('day', daysLeft, true)} left`,
      detail: `Free trial, until ${trialEnds}`,
    },
    expired: { title: 'Trial ended', detail: 'Read-only, with all your data kept' },
    active: { title: 'Subscribed', detail: 'Everything in Crumbcoat is yours to use' },
  }[subscription];

  return (
    <Card
      tone="night"
      spokenLabel={`Your plan, ${title}. ${detail}`}
      onPress={onPress}
      className="gap-0.5"
    >
      <View className="flex-row items-center gap-1">
        <Text variant="figure" colour="onNight" className="flex-1">
          {title}
        </Text>
        {subscription !== 'active' && (
          <Text variant="link" colour="onNight">
            Upgrade
          </Text>
        )}
        <Icon icon={ChevronRight} size={18} colour="onNight" />
      </View>
      <Text variant="secondary" colour="onNightSoft">
        {detail}
      </Text>
      {subscription === 'trial' && (
        <View className="flex-row gap-1 pt-3">
          {Array.from({ length: TRIAL_DAYS }, (_, day) => (
            <View
              key={day}
              className={clsx(
                'h-1.5 flex-1 rounded-full bg-on-night-soft',
                day >= daysLeft && 'opacity-25',
              )}
            />
          ))}
        </View>
      )}
    </Card>
  );
}
