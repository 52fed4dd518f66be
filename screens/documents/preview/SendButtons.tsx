import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import type { Customer } from '../../../shared/records/customer';
import type { SendingApp } from './useSendDocument';

const APPS = [
  { app: 'whatsapp', label: 'WhatsApp', icon: MessageCircle },
  { app: 'email', label: 'Email', icon: Mail },
] as const;

interface SendButtonsProps {
  customer: Customer | undefined;
  sending: SendingApp | null;
  onSend: (app: SendingApp) => unknown;
}

export function SendButtons({ customer, sending, onSend }: SendButtonsProps): ReactElement {
  const likeliest = customer?.email && !customer.phone ? 'email' : 'whatsapp';
  return (
    <ButtonRow>
      {APPS.map(({ app, ...button }) => (
        <Button
          key={app}
          {...button}
          variant={app === likeliest ? 'primary' : 'outline'}
          busy={app === sending}
          className="min-w-32"
          onPress={() => onSend(app)}
        />
      ))}
    </ButtonRow>
  );
}
