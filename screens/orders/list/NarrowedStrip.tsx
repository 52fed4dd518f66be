import ListFilter from 'lucide-react-native/icons/list-filter';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TextButton } from '../../../components/buttons/TextButton';
import { Icon } from '../../../components/graphics/Icon';
import { Text } from '../../../components/text/Text';
import type { Narrowing } from '../../../shared/orders/filters';
import type { ListChoices } from './useListChoices';

const NARROWINGS: Record<Narrowing, string> = {
  today: 'Only due today',
  tomorrow: 'Only due tomorrow',
  new: 'Only new enquiries',
  owing: 'Only with money to pay',
};

/** Says that the list is narrower than its filter, and widens it again. */
export function NarrowedStrip({ view, setView }: ListChoices): ReactElement | null {
  if (!view.narrowTo) return null;
  return (
    <View className="flex-row items-center gap-2.5 rounded-notice bg-brand-tint px-3.5">
      <Icon icon={ListFilter} size={18} colour="brand" />
      <Text variant="link" className="flex-1 py-2">
        {NARROWINGS[view.narrowTo]}
      </Text>
      <TextButton label="Show all" onPress={() => setView({ filter: view.filter })} />
    </View>
  );
}
