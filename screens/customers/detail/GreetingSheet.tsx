import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import { Segmented } from '../../../components/fields/Segmented';
import { TextField } from '../../../components/fields/TextField';
import { Sheet } from '../../../components/overlays/Sheet';
import { useServices } from '../../../contexts/ServicesContext';
import { useToast } from '../../../contexts/ToastContext';
import { useOneAtATime } from '../../../hooks/useOneAtATime';
import { useAppSelector } from '../../../hooks/useStore';
import {
  OCCASION_KINDS,
  OCCASION_NAMES,
  type OccasionKind,
} from '../../../shared/customers/occasions';
import { fillMessage, messageTemplate } from '../../../shared/messages';
import type { Customer } from '../../../shared/records/customer';
import { selectBusiness } from '../../../store/selectors/account';
import { OCCASION_ICONS } from '../occasionIcons';

const OCCASIONS = OCCASION_KINDS.map(kind => ({
  value: kind,
  label: OCCASION_NAMES[kind],
  icon: OCCASION_ICONS[kind],
}));

interface GreetingSheetProps {
  customer: Customer;
  kind: OccasionKind;
  onKindChange: (kind: OccasionKind) => void;
  onClose: () => void;
}

export function GreetingSheet({
  customer,
  kind,
  onKindChange,
  onClose,
}: GreetingSheetProps): ReactElement {
  const { sharing } = useServices();
  const toast = useToast();
  const business = useAppSelector(selectBusiness);
  const [edits, setEdits] = useState<Partial<Record<OccasionKind, string>>>({});
  const { run, running } = useOneAtATime<OccasionKind>();

  const usualFor = (occasion: OccasionKind): string =>
    fillMessage(messageTemplate(business, occasion), {
      name: customer.name,
      business: business.name,
    });
  const messageFor = (occasion: OccasionKind): string => edits[occasion] ?? usualFor(occasion);
  const message = messageFor(kind);

  async function share(): Promise<void> {
    const outcome = await sharing.shareText(message.trim()).catch(() => null);
    if (!outcome) toast('Couldn’t open sharing. Try again.', { tone: 'error' });
    // Unless the phone says that it went, her words stay for another try.
    if (outcome !== 'sent') return;
    toast('Greeting sent');
    onClose();
  }

  return (
    <Sheet
      title="Send greeting"
      subtitle={`To ${customer.name}`}
      dirty={OCCASION_KINDS.some(occasion => messageFor(occasion) !== usualFor(occasion))}
      onClose={onClose}
      footer={
        <Button
          label="Share greeting"
          icon={Share}
          busy={running !== null}
          disabled={message.trim() === ''}
          onPress={() => run(kind, share)}
        />
      }
    >
      <Segmented
        hideLabel
        label="Occasion"
        options={OCCASIONS}
        value={kind}
        onChange={onKindChange}
      />
      <TextField
        label="Message"
        lines={4}
        value={message}
        onChange={text => setEdits({ ...edits, [kind]: text })}
        hint="Your usual wording is in Settings."
      />
    </Sheet>
  );
}
