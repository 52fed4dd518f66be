import type { ReactElement } from 'react';
import { IconTile } from '../../../components/graphics/IconTile';
import { ListRow } from '../../../components/lists/ListRow';
import { useAppSelector } from '../../../hooks/useStore';
import type { TimeSession } from '../../../shared/records/time';
import { dayOf } from '../../../shared/time/days';
import { needsConfirming, SESSION_NAMES } from '../../../shared/time/sessions';
import { formatClock, formatMinutes, formatNearDay } from '../../../shared/time/wording';
import { selectLocale, selectToday } from '../../../store/selectors/phone';
import { SESSION_LOOKS } from '../sessionLooks';
import { useOrderTitle } from '../useOrderTitle';

interface SessionRowProps {
  /** One that has ended. */
  session: TimeSession;
  /** For an order's own list: the day takes the place of its title. */
  hidesOrder?: boolean;
  onPress: (session: TimeSession) => void;
}

export function SessionRow({ session, hidesOrder, onPress }: SessionRowProps): ReactElement {
  const { type, startedAt, endedAt, byHand } = session;
  const today = useAppSelector(selectToday);
  const locale = useAppSelector(selectLocale);
  const order = useOrderTitle(session.orderId);
  const { activity } = SESSION_NAMES[type];
  const hours =
    endedAt && !byHand
      ? `${formatClock(startedAt, locale)}–${formatClock(endedAt, locale)}`
      : 'added by hand';
  return (
    <ListRow
      leading={<IconTile {...SESSION_LOOKS[type]} />}
      title={hidesOrder ? activity : order}
      subtitle={`${hidesOrder ? formatNearDay(dayOf(startedAt), today) : activity} · ${hours}`}
      value={formatMinutes(session.minutes)}
      chip={needsConfirming(session) ? { label: 'Confirm time', tone: 'warning' } : null}
      onPress={() => onPress(session)}
    />
  );
}
