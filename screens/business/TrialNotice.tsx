import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import pluralize from 'pluralize';
import type { ReactElement } from 'react';
import { Notice } from '../../components/feedback/Notice';
import { useAppSelector } from '../../hooks/useStore';
import { selectSubscription, selectTrialDaysLeft } from '../../store/selectors/account';

export function TrialNotice(): ReactElement | null {
  const navigation = useNavigation();
  const subscription = useAppSelector(selectSubscription);
  const daysLeft = useAppSelector(selectTrialDaysLeft);
  const upgrade = (): void => navigation.navigate('Upgrade');

  if (subscription === 'active') return null;
  return subscription === 'trial' ? (
    <Notice
      tone="brand"
      icon={Hourglass}
      title={`Free trial · ${pluralize('day', daysLeft, true)} left`}
      onPress={upgrade}
    />
  ) : (
    <Notice
      tone="warning"
      icon={Lock}
      title="Your free trial has ended"
      message="Everything is still here to read. Upgrade to make changes."
      onPress={upgrade}
    />
  );
}
