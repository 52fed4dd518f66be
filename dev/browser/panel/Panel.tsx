import CakeSlice from 'lucide-react-native/icons/cake-slice';
import Globe from 'lucide-react-native/icons/globe';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import mark from '../mark.svg';
import { MailCard } from './MailCard';
import { NotificationsCard } from './NotificationsCard';
import { SharedCard } from './SharedCard';
import { MAIN_BUTTON, QUIET_BUTTON } from './styles';
import { SwitchesCard } from './SwitchesCard';
import { usePhone } from './usePhone';

/** The other name for this computer is another origin, and so has storage of its own. */
const OTHER_PHONE = `//${location.hostname === 'localhost' ? '127.0.0.1' : 'localhost'}:${location.port}`;

export function Panel({ onReturnToApp }: { onReturnToApp?: () => void }): ReactElement {
  const { account } = usePhone();
  return (
    <div className="flex flex-col gap-4 font-regular text-body text-ink">
      <header className="flex items-center gap-3 pr-12">
        <img src={mark} alt="" className="h-12 w-12" />
        <div>
          <h1 className="font-serif text-figure">Crumbcoat</h1>
          <p className="text-secondary text-muted">The real app and server, on a pretend phone</p>
        </div>
      </header>
      <nav className="flex flex-wrap gap-2 [dialog_&>*]:grow">
        <a href="/?demo" className={MAIN_BUTTON}>
          <CakeSlice size={18} /> Open the demo bakery
        </a>
        {account && (
          <a href={account.bookingUrl} target="_blank" className={QUIET_BUTTON}>
            <Globe size={18} /> Booking form
          </a>
        )}
        <a href={OTHER_PHONE} target="_blank" className={QUIET_BUTTON}>
          <Smartphone size={18} /> Second phone
        </a>
      </nav>
      <div className="grid grid-cols-[repeat(auto-fit,minmax(min(300px,100%),1fr))] items-start gap-4">
        <div className="flex flex-col gap-4">
          <MailCard />
          <SharedCard />
          <NotificationsCard onTapped={onReturnToApp} />
        </div>
        <SwitchesCard />
      </div>
    </div>
  );
}
