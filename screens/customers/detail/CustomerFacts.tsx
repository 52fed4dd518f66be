import type { LucideIcon } from 'lucide-react-native';
import Mail from 'lucide-react-native/icons/mail';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Phone from 'lucide-react-native/icons/phone';
import UserPen from 'lucide-react-native/icons/user-pen';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/graphics/Icon';
import { MenuRow } from '../../../components/lists/MenuRow';
import { Rows } from '../../../components/lists/Rows';
import { Chip } from '../../../components/surfaces/Chip';
import { Text } from '../../../components/text/Text';
import { useAppSelector } from '../../../hooks/useStore';
import {
  countdownTo,
  formatYearlyDate,
  milestoneOf,
  OCCASION_NAMES,
  occasionsOf,
} from '../../../shared/customers/occasions';
import type { Customer } from '../../../shared/records/customer';
import { dotted } from '../../../shared/text';
import { selectToday } from '../../../store/selectors/phone';
import { OCCASION_ICONS } from '../occasionIcons';

interface FactProps {
  icon: LucideIcon;
  label: string;
  value: string;
  chip?: string | null;
}

function Fact({ icon, label, value, chip }: FactProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3.5 py-2.5 pl-0.5">
      <Icon icon={icon} colour="muted" />
      <View className="flex-1 gap-px">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="secondary">{label}</Text>
          {chip ? <Chip label={chip} tone="brand" /> : null}
        </View>
        <Text selectable>{value}</Text>
      </View>
    </View>
  );
}

interface CustomerFactsProps {
  customer: Customer;
  onEdit: () => void;
}

export function CustomerFacts({ customer, onEdit }: CustomerFactsProps): ReactElement {
  const { phone, email, notes } = customer;
  const today = useAppSelector(selectToday);
  return (
    <Rows card>
      {!phone && !email && (
        <MenuRow
          icon={UserPen}
          title="Add a phone or email"
          subtitle="To reach them in one tap"
          onPress={onEdit}
        />
      )}
      {phone ? <Fact icon={Phone} label="Phone" value={phone} /> : null}
      {email ? <Fact icon={Mail} label="Email" value={email} /> : null}
      {occasionsOf(customer, today).map(occasion => (
        <Fact
          key={occasion.kind}
          icon={OCCASION_ICONS[occasion.kind]}
          label={OCCASION_NAMES[occasion.kind]}
          value={dotted(formatYearlyDate(occasion.date), milestoneOf(occasion))}
          chip={countdownTo(occasion, today)}
        />
      ))}
      {notes ? <Fact icon={NotebookPen} label="Notes" value={notes} /> : null}
    </Rows>
  );
}
