import CloudOff from 'lucide-react-native/icons/cloud-off';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import { Notice } from '../../../components/feedback/Notice';
import { Switch } from '../../../components/fields/Switch';
import { InnerScreen } from '../../../components/layout/InnerScreen';
import { Card } from '../../../components/surfaces/Card';
import { useAct } from '../../../hooks/useAct';
import { useAppSelector } from '../../../hooks/useStore';
import { updateBusiness } from '../../../store/actions/business';
import { selectIsReadOnly, selectTakesBookings } from '../../../store/selectors/account';
import { TrialNotice } from '../../business/TrialNotice';
import { BookingLinkCard } from './BookingLinkCard';
import { BookingQuestions } from './BookingQuestions';
import { useBookingLink } from './useBookingLink';

export function BookingSettingsScreen(): ReactElement {
  const act = useAct();
  const link = useBookingLink();
  const isOn = useAppSelector(selectTakesBookings);
  const isReadOnly = useAppSelector(selectIsReadOnly);
  const isCutOff = useAppSelector(
    ({ phone, sync }) => !phone.isOnline || sync.problem === 'unreachable',
  );
  const turn = (bookingEnabled: boolean): unknown => act(updateBusiness({ bookingEnabled }));

  return (
    <InnerScreen
      title="Booking form"
      footer={
        isOn ? (
          <Button icon={Share} label="Share link" onPress={link.share} />
        ) : (
          <Button label="Start taking bookings" onPress={() => turn(true)} />
        )
      }
    >
      {isReadOnly && <TrialNotice />}
      {isCutOff && !isReadOnly && (
        <Notice
          tone="neutral"
          icon={CloudOff}
          title="You’re offline"
          message="Changes to your form take effect once you’re connected."
        />
      )}
      <BookingLinkCard link={link} isOn={isOn} />
      <Card padding="rows">
        <Switch
          label="Take bookings"
          hint={
            isOn ? 'Requests arrive here and by email.' : 'Your link says “Not taking bookings”.'
          }
          value={isOn}
          onChange={turn}
        />
      </Card>
      <BookingQuestions />
    </InnerScreen>
  );
}
