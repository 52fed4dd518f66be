import type { LucideIcon } from 'lucide-react-native';
import Cake from 'lucide-react-native/icons/cake';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Coffee from 'lucide-react-native/icons/coffee';
import Inbox from 'lucide-react-native/icons/inbox';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Plus from 'lucide-react-native/icons/plus';
import pluralize from 'pluralize';
import type { ReactElement } from 'react';
import { EmptyState } from '../../../components/feedback/EmptyState';
import type { Tone } from '../../../components/tones';
import { useNewOrder } from '../../../hooks/useNewOrder';
import { useAppSelector } from '../../../hooks/useStore';
import type { Narrowing, OrderFilter, OrderView } from '../../../shared/orders/filters';
import { selectCount, selectHasAny } from '../../../store/selectors/dashboard';
import type { ListChoices } from './useListChoices';

const ENQUIRIES: OrderView = { filter: 'enquiry' };

interface EmptyWording {
  icon: LucideIcon;
  title: string;
  hint: string;
  tone?: Tone;
}

const EMPTY: Record<OrderFilter | Narrowing, EmptyWording> = {
  all: { icon: Cake, title: 'No orders yet', hint: 'Follow each cake from enquiry to delivery.' },
  enquiry: {
    icon: Inbox,
    title: 'No enquiries',
    hint: 'Requests wait here until they are agreed.',
  },
  active: { icon: Cake, title: 'No active orders', hint: 'Confirm an enquiry and it moves here.' },
  overdue: {
    icon: CircleCheck,
    tone: 'success',
    title: 'Nothing is overdue',
    hint: 'Every order is on time.',
  },
  complete: {
    icon: PackageCheck,
    title: 'Nothing delivered yet',
    hint: 'Delivered orders are kept here by month.',
  },
  today: { icon: Coffee, title: 'Nothing due today', hint: 'No cake is waiting to go out today.' },
  tomorrow: {
    icon: Coffee,
    title: 'Nothing due tomorrow',
    hint: 'No cake is booked for tomorrow.',
  },
  new: { icon: Inbox, title: 'No new enquiries', hint: 'Nobody is waiting for a quote.' },
  owing: {
    icon: CircleCheck,
    tone: 'success',
    title: 'All paid up',
    hint: 'Nothing is left to pay on these orders.',
  },
};

export function EmptyOrders({
  view,
  setView,
}: Pick<ListChoices, 'view' | 'setView'>): ReactElement {
  const newOrder = useNewOrder();
  const hasOrders = useAppSelector(state => selectHasAny(state, 'orders'));
  const enquiries = useAppSelector(state => selectCount(state, ENQUIRIES));
  const shown = view.narrowTo ?? view.filter;
  // A new order starts as an enquiry, so this is where a baker looks for her first in vain.
  const pointsToEnquiries = shown === 'active' && enquiries > 0;
  return (
    <EmptyState
      {...EMPTY[shown === 'active' && !hasOrders ? 'all' : shown]}
      action={{ label: 'Add an order', icon: Plus, onPress: newOrder }}
      secondaryAction={
        pointsToEnquiries
          ? {
              label: `See ${pluralize('enquiry', enquiries, true)}`,
              onPress: () => setView(ENQUIRIES),
            }
          : undefined
      }
    />
  );
}
