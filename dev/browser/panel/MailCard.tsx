import MailIcon from 'lucide-react-native/icons/mail';
import { useEffect, useState, type ReactElement } from 'react';
import { formatTime } from '../../../shared/time/wording';
import { INBOX_PATH } from '../../addresses';
import { readInbox, type Mail } from '../../inbox';
import { PanelCard, PanelRow } from './PanelCard';
import { ROW_ACTION } from './styles';

const LOOK_EVERY_MS = 1_000;

function useInbox(): Mail[] {
  const [mails, setMails] = useState<Mail[]>([]);
  useEffect(() => {
    const look = (): void => void readInbox(INBOX_PATH).then(setMails, () => setMails([]));
    const timer = setInterval(look, LOOK_EVERY_MS);
    look();
    return () => clearInterval(timer);
  }, []);
  return mails;
}

export function MailCard(): ReactElement {
  return (
    <PanelCard
      icon={MailIcon}
      title="Latest mail"
      whenEmpty="Sign in with any address, and its code arrives here."
      scrolls
    >
      {useInbox().map(({ id, subject, to, time }) => (
        <PanelRow key={id} title={subject} detail={`${formatTime(time)} · ${to[0]?.address}`}>
          <a href={`${INBOX_PATH}/email/${id}/html`} target="_blank" className={ROW_ACTION}>
            Read
          </a>
        </PanelRow>
      ))}
    </PanelCard>
  );
}
