import Cake from 'lucide-react-native/icons/cake';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconTile } from '../../../components/graphics/IconTile';
import { Section } from '../../../components/layout/Section';
import { Rows } from '../../../components/lists/Rows';
import { Text } from '../../../components/text/Text';
import { useMoney } from '../../../hooks/useMoney';
import type { Order } from '../../../shared/records/order';

/** What was written about the order. It can all be selected, to copy an address or a message. */
export function OrderNotes({ order }: { order: Order }): ReactElement | null {
  const money = useMoney();
  const extras = order.extras.map(({ name, amount }) => `${name} · ${money(amount)}`);
  const notes = [
    { label: 'Description', icon: Cake, text: order.description },
    {
      label: 'Deliver to',
      icon: MapPin,
      text: order.fulfilment === 'delivery' && order.deliveryAddress,
    },
    { label: 'Included in the price', icon: Tag, text: extras.join('\n') },
    { label: 'Private notes', icon: Lock, text: order.notes },
  ].filter(({ text }) => text);
  if (notes.length === 0) return null;

  return (
    <Section title="Details" className="gap-2">
      <Rows card>
        {notes.map(({ label, icon, text }) => (
          <View key={label} className="flex-row gap-3 py-3">
            <IconTile icon={icon} tone="neutral" size="small" />
            <View className="flex-1">
              <Text variant="secondary">{label}</Text>
              <Text selectable>{text}</Text>
            </View>
          </View>
        ))}
      </Rows>
    </Section>
  );
}
