import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { dayOf } from '../../../shared/time/days';
import { formatMoment } from '../../../shared/time/wording';
import { updatePhone } from '../phoneState';
import { clock } from '../standIns/device';
import { PanelCard, PanelRow } from './PanelCard';
import { ROW_ACTION } from './styles';
import { usePhone } from './usePhone';

export function NotificationsCard({ onTapped }: { onTapped?: () => void }): ReactElement {
  const { shown, scheduled } = usePhone();
  const today = dayOf(clock.now());
  const notices = [
    ...shown.map(notice => ({ ...notice, when: 'Showing now' })),
    ...scheduled.map(notice => ({
      ...notice,
      when: formatMoment(notice.fireAt, { locale: navigator.language, today }),
    })),
  ];
  return (
    <PanelCard
      icon={Bell}
      title="Notifications"
      whenEmpty="Confirm an order, and its reminders are scheduled here."
      scrolls
    >
      {notices.map(({ id, title, body, when, subject }) => (
        <PanelRow key={id + when} title={title} detail={`${when} · ${body}`}>
          <button
            aria-label={`Tap ${title}`}
            className={ROW_ACTION}
            onClick={() => {
              updatePhone({ tapped: subject, shown: shown.filter(notice => notice.id !== id) });
              onTapped?.();
            }}
          >
            Tap
          </button>
        </PanelRow>
      ))}
    </PanelCard>
  );
}
