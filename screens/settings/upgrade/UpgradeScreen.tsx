import Calculator from 'lucide-react-native/icons/calculator';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Globe from 'lucide-react-native/icons/globe';
import Package from 'lucide-react-native/icons/package';
import Send from 'lucide-react-native/icons/send';
import pluralize from 'pluralize';
import type { ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import { Notice } from '../../../components/feedback/Notice';
import { InnerScreen } from '../../../components/layout/InnerScreen';
import { MenuRow } from '../../../components/lists/MenuRow';
import { Rows } from '../../../components/lists/Rows';
import { Headline } from '../../../components/text/Headline';
import { useServices } from '../../../contexts/ServicesContext';
import { useAppSelector } from '../../../hooks/useStore';
import type { ScreenProps } from '../../../navigation/params';
import { selectWaitingCount } from '../../../store/selectors/sync';
import { CelebrationCake } from './CelebrationCake';
import { UpgradeButtons } from './UpgradeButtons';
import { usePlan } from './usePlan';

const BENEFITS = [
  {
    icon: Calculator,
    title: 'Every order priced right',
    subtitle: 'From your real costs and time',
  },
  { icon: Send, title: 'Quotes and invoices', subtitle: 'With your logo and ways to pay' },
  { icon: Package, title: 'A pantry that keeps count', subtitle: 'And writes your shopping list' },
  { icon: Globe, title: 'Your own booking form', subtitle: 'Enquiries arrive while you bake' },
];

function WaysToUpgrade(): ReactElement {
  const { billing } = useServices();
  return billing ? (
    <UpgradeButtons billing={billing} />
  ) : (
    <Notice
      title="Upgrading isn’t available in this version"
      message="It can’t take payments. Whoever gave you the app can unlock your account, and your data is kept either way."
    />
  );
}

export function UpgradeScreen({ navigation }: ScreenProps<'Upgrade'>): ReactElement {
  const { subscription, daysLeft, trialEnds } = usePlan();
  const waiting = useAppSelector(selectWaitingCount);
  const isActive = subscription === 'active';
  const changes = pluralize('change', waiting, true);
  const words = {
    trial: {
      title: `${pluralize('day', daysLeft, true)} left in your trial`,
      message: `After ${trialEnds}, you’ll need a subscription to make changes. Your data is kept either way.`,
    },
    expired: {
      title: 'Your free trial has ended',
      message:
        'Everything is still here to read and export. Upgrade to take new orders and make changes.',
    },
    active: {
      title: 'You’re subscribed',
      message: 'Thank you for baking with Crumbcoat. Purchases are managed in your app store.',
    },
  }[subscription];

  return (
    <InnerScreen
      title={isActive ? 'Subscription' : 'Upgrade'}
      footer={
        isActive ? (
          <Button label="Back to baking" onPress={() => navigation.goBack()} />
        ) : (
          <WaysToUpgrade />
        )
      }
    >
      <Headline
        picture={
          <CelebrationCake
            litCandles={{ trial: daysLeft, expired: 0, active: Infinity }[subscription]}
            confetti={isActive}
          />
        }
        {...words}
      />
      {waiting > 0 && subscription !== 'trial' && (
        <Notice
          icon={CloudUpload}
          title={isActive ? `${changes} still to sync` : `${changes} will sync once you upgrade`}
        />
      )}
      <Rows card>
        {BENEFITS.map(benefit => (
          <MenuRow
            key={benefit.title}
            {...benefit}
            tone={isActive ? 'success' : 'brand'}
            chevron={false}
          />
        ))}
      </Rows>
    </InnerScreen>
  );
}
