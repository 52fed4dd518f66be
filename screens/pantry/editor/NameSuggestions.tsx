import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { useAppSelector } from '../../../hooks/useStore';
import { nameRefusal } from '../../../shared/pantry/itemRules';
import { selectPantryItems } from '../../../store/selectors/stock';

interface NameSuggestionsProps<Item> {
  typed: string;
  suggest: (typed: string) => Item[];
  onPick: (item: Item) => void;
}

const MOST_SHOWN = 4;

/** Common items that fit the name so far, and that the pantry does not have. */
export function NameSuggestions<Item extends { name: string }>({
  typed,
  suggest,
  onPick,
}: NameSuggestionsProps<Item>): ReactElement | null {
  const pantry = useAppSelector(selectPantryItems);
  const [picked, setPicked] = useState('');
  const items = suggest(typed).filter(({ name }) => !nameRefusal(name, pantry));
  if (typed === picked || items.length === 0) return null;

  return (
    <View role="group" aria-label="Suggestions" className="flex-row flex-wrap gap-1.5">
      {items.slice(0, MOST_SHOWN).map(item => (
        <Button
          key={item.name}
          label={item.name}
          variant="soft"
          size="small"
          onPress={() => {
            setPicked(item.name);
            onPick(item);
          }}
        />
      ))}
    </View>
  );
}
