import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import type { Action } from '../../components/action';
import { useServices } from '../../contexts/ServicesContext';
import { useToast } from '../../contexts/ToastContext';
import { useAppSelector } from '../../hooks/useStore';
import { callLink, emailLink, whatsAppLink, type Contact } from '../../shared/customers/contact';
import { selectPhoneCountry } from '../../store/selectors/customers';

const NEEDS_COUNTRY_CODE = 'WhatsApp needs the whole number, starting with + and its country code.';

/** WhatsApp, Call and Email, as far as the customer's details allow. */
export function useContactActions({ phone, email }: Contact): Required<Action>[] {
  const { device } = useServices();
  const toast = useToast();
  const country = useAppSelector(selectPhoneCountry);

  async function open(link: string | null): Promise<void> {
    if (!link) return toast(NEEDS_COUNTRY_CODE, { tone: 'warning' });
    await device
      .openLink(link)
      .catch(() => toast('This device has no app for that.', { tone: 'error' }));
  }

  const actions: Required<Action>[] = [];
  if (phone) {
    actions.push(
      { label: 'WhatsApp', icon: MessageCircle, onPress: () => open(whatsAppLink(phone, country)) },
      { label: 'Call', icon: Phone, onPress: () => open(callLink(phone, country)) },
    );
  }
  if (email) actions.push({ label: 'Email', icon: Mail, onPress: () => open(emailLink(email)) });
  return actions;
}
