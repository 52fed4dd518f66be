import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { IconButton } from '../../../components/buttons/IconButton';
import { FieldError } from '../../../components/fields/Field';
import { useIsNarrow } from '../../../components/layout/useIsNarrow';
import { ListRow } from '../../../components/lists/ListRow';
import { Chip, type ChipProps } from '../../../components/surfaces/Chip';
import { Text } from '../../../components/text/Text';
import { useMoney } from '../../../hooks/useMoney';
import { useAppSelector } from '../../../hooks/useStore';
import { formatAmount } from '../../../shared/pantry/amounts';
import { formatLineAmount } from '../../../shared/recipes/amounts';
import { cupWeightToAdd, describeProblem, type PlannedLine } from '../../../shared/recipes/plan';
import type { Ingredient } from '../../../shared/records/pantry';
import { selectLocale } from '../../../store/selectors/phone';
import { selectRecipePantry } from '../../../store/selectors/recipes';
import { NEEDS_PRICE } from '../../pantry/itemChips';
import { ItemTile } from '../../pantry/ItemTile';
import { IngredientChoices } from './IngredientChoices';

interface IngredientLineProps {
  line: PlannedLine;
  onEdit: () => void;
  onDecide: (ingredient: Ingredient) => void;
  onRemove: () => void;
}

function chipFor({ entry, stocked, isNew }: PlannedLine): ChipProps | null {
  if (isNew) return { label: 'New · needs price', tone: 'info' };
  if (stocked?.deletedAt) return { label: 'Archived' };
  if (stocked?.needsPrice) return NEEDS_PRICE;
  return stocked && entry.pasted ? { label: 'In your pantry', tone: 'success' } : null;
}

export function IngredientLine({
  line,
  onEdit,
  onDecide,
  onRemove,
}: IngredientLineProps): ReactElement {
  const { entry, ingredient, cost } = line;
  const addedCupWeight = cupWeightToAdd(line);
  const money = useMoney();
  const isNarrow = useIsNarrow();
  const locale = useAppSelector(selectLocale);
  const pantry = useAppSelector(selectRecipePantry);
  const problem = describeProblem(line);
  const chip = chipFor(line);
  const choices = entry.undecided.flatMap(id => pantry.find(id) ?? []);

  return (
    <View>
      <ListRow
        leading={!isNarrow && <ItemTile item={ingredient} size="small" />}
        title={ingredient.name}
        value={formatLineAmount(entry, locale)}
        onPress={onEdit}
        below={
          <View className="-mt-1 gap-1">
            {entry.pasted ? (
              <Text variant="secondary" numberOfLines={3}>
                “{entry.pasted}”
              </Text>
            ) : null}
            {(chip || cost) && (
              <View className="flex-row flex-wrap items-center justify-between gap-1">
                {chip && <Chip {...chip} />}
                {cost && <Text variant="secondary">{money(cost)}</Text>}
              </View>
            )}
            {addedCupWeight ? (
              <Text variant="secondary" colour="info">
                A cup will be saved as {formatAmount(addedCupWeight, 'g', locale)}
              </Text>
            ) : null}
          </View>
        }
        trailing={
          <IconButton
            icon={X}
            label={`Remove ${ingredient.name}`}
            variant="quiet"
            onPress={onRemove}
            className="-ml-2 -mr-3"
          />
        }
      />
      {problem ? (
        <View className="-mt-1 gap-2 pb-3">
          <FieldError message={problem} />
          {line.problem === 'undecided' ? (
            <IngredientChoices choices={choices} onPick={onDecide} />
          ) : (
            <Button
              label="Fix the amount"
              spokenLabel={`Fix the amount of ${ingredient.name}`}
              variant="soft"
              size="small"
              onPress={onEdit}
              className="self-start"
            />
          )}
        </View>
      ) : null}
    </View>
  );
}
