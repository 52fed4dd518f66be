import { useServices } from '../../../contexts/ServicesContext';
import { useToast } from '../../../contexts/ToastContext';
import { useAppSelector } from '../../../hooks/useStore';
import { selectAccount, selectBusiness } from '../../../store/selectors/account';

export interface BookingLink {
  url: string;
  copy: () => unknown;
  share: () => unknown;
  open: () => unknown;
}

export function useBookingLink(): BookingLink {
  const { clipboard, connectivity, device, sharing } = useServices();
  const toast = useToast();
  const { name } = useAppSelector(selectBusiness);
  const url = useAppSelector(selectAccount)?.bookingUrl ?? '';
  const couldNot = (verb: string) => (): void =>
    toast(`Couldn’t ${verb} the link. Please try again.`, { tone: 'error' });

  return {
    url,
    copy: () => clipboard.write(url).then(() => toast('Link copied'), couldNot('copy')),
    share: () => sharing.shareText(`Order a cake from ${name}: ${url}`).catch(couldNot('share')),
    open: () =>
      connectivity.isOnline()
        ? device.openLink(url).catch(couldNot('open'))
        : toast('Opening your form needs a connection.', { tone: 'warning' }),
  };
}
