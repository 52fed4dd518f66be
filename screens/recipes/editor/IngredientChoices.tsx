import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import type { Ingredient } from '../../../shared/records/pantry';

interface IngredientChoicesProps {
  choices: readonly Ingredient[];
  onPick: (ingredient: Ingredient) => void;
}

export function IngredientChoices({
  choices,
  onPick,
}: IngredientChoicesProps): ReactElement | null {
  if (choices.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {choices.map(choice => (
        <Button
          key={choice.id}
          label={`Use ${choice.name}`}
          variant="soft"
          size="small"
          onPress={() => onPick(choice)}
          className="max-w-full"
        />
      ))}
    </View>
  );
}
