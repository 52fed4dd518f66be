import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/buttons/IconButton';
import { useServices } from '../../contexts/ServicesContext';
import { useToast } from '../../contexts/ToastContext';
import { useAppStore } from '../../hooks/useStore';
import { emailLink, whatsAppLink } from '../../shared/customers/contact';
import { followUpMessage } from '../../shared/documents/messages';
import { documentTitle } from '../../shared/documents/names';
import type { Chased } from '../../shared/documents/standing';
import type { DocumentView } from '../../shared/documents/view';
import { selectBusiness } from '../../store/selectors/account';
import { selectPhoneCountry } from '../../store/selectors/customers';
import { selectToday } from '../../store/selectors/phone';

interface FollowUpButtonProps {
  view: DocumentView;
  standing: Chased;
}

/** Opens the customer's chat, or an email, or else the share sheet, with the message written. */
export function FollowUpButton({ view, standing }: FollowUpButtonProps): ReactElement {
  const { device, sharing } = useServices();
  const store = useAppStore();
  const toast = useToast();
  const { content, customer } = view;

  async function followUp(): Promise<unknown> {
    const state = store.getState();
    const business = selectBusiness(state);
    const message = followUpMessage(view, standing, business, selectToday(state));
    const link =
      whatsAppLink(customer?.phone, selectPhoneCountry(state), message) ??
      emailLink(customer?.email, { subject: documentTitle(content), body: message });
    const share = (): Promise<unknown> => sharing.shareText(message);
    return link ? device.openLink(link).catch(share) : share();
  }

  return (
    <IconButton
      icon={Send}
      label={`Follow up ${content.number}`}
      onPress={() =>
        followUp().catch(() => toast('Couldn’t open the message. Try again.', { tone: 'error' }))
      }
    />
  );
}
