import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import { TextButton } from '../../../components/buttons/TextButton';
import { Notice } from '../../../components/feedback/Notice';
import { Text } from '../../../components/text/Text';
import type { Tone } from '../../../components/tones';
import { useAppSelector } from '../../../hooks/useStore';
import type { Billing } from '../../../services/billing';
import { selectIsOnline } from '../../../store/selectors/phone';
import { useUpgrade, type Setback } from './useUpgrade';

const SETBACKS: Record<Setback, { tone: Tone; title: string; message: string }> = {
  backedOut: {
    tone: 'info',
    title: 'Nothing was charged',
    message: 'Upgrade whenever you’re ready.',
  },
  nothingToRestore: {
    tone: 'info',
    title: 'No purchase to restore',
    message: 'Check that this phone uses the app store account that you subscribed with.',
  },
  storeFailed: {
    tone: 'danger',
    title: 'That didn’t go through',
    message: 'Try again in a moment. If you were charged, choose Restore purchase.',
  },
  undelivered: {
    tone: 'warning',
    title: 'Paid, but not unlocked yet',
    message:
      'Your receipt couldn’t reach Crumbcoat. Finish once you’re connected: you won’t pay again.',
  },
  alreadyPaid: {
    tone: 'success',
    title: 'You have already subscribed',
    message: 'Finish to unlock this account. You won’t pay again.',
  },
  invalidReceipt: {
    tone: 'danger',
    title: 'The app store didn’t confirm that purchase',
    message: 'Check the subscription in your app store account, then try again.',
  },
  serverSellsNothing: {
    tone: 'danger',
    title: 'Crumbcoat can’t check purchases just now',
    message: 'Your app store has kept yours, so try again later. You won’t pay again.',
  },
};

export function UpgradeButtons({ billing }: { billing: Billing }): ReactElement {
  const isOnline = useAppSelector(selectIsOnline);
  const { setback, isPaid, pending, start, finish } = useUpgrade(billing);
  const notice = setback && <Notice {...SETBACKS[setback]} />;

  if (isPaid) {
    return (
      <>
        {notice}
        <Button label="Finish upgrading" busy={pending !== null} onPress={finish} />
      </>
    );
  }
  if (!isOnline) {
    return (
      <>
        <Notice tone="neutral" icon={CloudOff} title="You’re offline. Connect to upgrade." />
        <Button disabled label="Upgrade" onPress={() => start('purchase')} />
      </>
    );
  }
  return (
    <>
      {notice ?? (
        <Text variant="secondary" className="text-center">
          You’ll see the price before you pay.
        </Text>
      )}
      <Button
        label="Upgrade"
        busy={pending === 'purchase'}
        disabled={pending === 'restore'}
        onPress={() => start('purchase')}
      />
      <TextButton
        label={pending === 'restore' ? 'Restoring…' : 'Restore purchase'}
        disabled={pending !== null}
        onPress={() => start('restore')}
        className="-my-1.5"
      />
    </>
  );
}
