import BookOpen from 'lucide-react-native/icons/book-open';
import Cake from 'lucide-react-native/icons/cake';
import Globe from 'lucide-react-native/icons/globe';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/graphics/Icon';
import { Card } from '../../../components/surfaces/Card';
import { Text } from '../../../components/text/Text';
import { useCount } from './useCount';

export function BakeryContents({ caption }: { caption: string }): ReactElement {
  const lines = [
    { icon: Cake, text: `${useCount('orders')}, with all quotes, invoices, payments and photos` },
    { icon: Users, text: useCount('customers') },
    { icon: BookOpen, text: `${useCount('recipes')} and your pantry` },
    { icon: Globe, text: 'Your profile, logo and booking form' },
  ];
  return (
    <Card className="gap-2.5">
      <Text variant="overline">{caption}</Text>
      {lines.map(({ icon, text }) => (
        <View key={text} className="flex-row gap-3">
          <Icon icon={icon} colour="muted" />
          <Text className="flex-1">{text}</Text>
        </View>
      ))}
    </Card>
  );
}
