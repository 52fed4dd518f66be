import { useState, type ReactElement } from 'react';
import { TextField } from '../../../components/fields/TextField';
import { ListRow } from '../../../components/lists/ListRow';
import { useMoney } from '../../../hooks/useMoney';
import { useAppSelector } from '../../../hooks/useStore';
import type { MoneyStyle } from '../../../shared/money/money';
import { asPantryItem } from '../../../shared/pantry/items';
import { formatPackPrice } from '../../../shared/pantry/prices';
import type { PlannedLine } from '../../../shared/recipes/plan';
import { matchedTo, unmatched } from '../../../shared/recipes/review';
import { selectMoneyStyle } from '../../../store/selectors/account';
import { ItemTile } from '../../pantry/ItemTile';
import { IngredientPicker } from './IngredientPicker';
import { NearMatches } from './NearMatches';
import type { LineDraft } from './useLineDraft';

function describeMatch({ stocked, isNew }: PlannedLine, style: MoneyStyle): string {
  if (isNew) return 'New to your pantry';
  if (!stocked) return 'Tap to choose from your pantry';
  return stocked.needsPrice ? 'No price yet' : formatPackPrice(asPantryItem(stocked), style);
}

/** The line's ingredient with its live cost, and the ways to change it. */
export function LineIngredient({ draft }: { draft: LineDraft }): ReactElement {
  const { line, values, errors, change, rematch } = draft;
  const { entry, ingredient, stocked, cost } = line;
  const money = useMoney();
  const style = useAppSelector(selectMoneyStyle);
  const [isPicking, setIsPicking] = useState(false);
  const addWithRecipe = (name: string): void =>
    rematch(unmatched({ ...entry, name: name || entry.name }));

  return (
    <>
      <ListRow
        leading={<ItemTile item={ingredient} />}
        title={ingredient.name}
        subtitle={describeMatch(line, style)}
        value={cost && !errors.qty ? money(cost) : undefined}
        chevron
        onPress={() => setIsPicking(true)}
      />
      {!entry.ingredientId && !stocked && (
        <NearMatches name={entry.name} onPick={near => rematch(matchedTo(entry, near))} />
      )}
      {!entry.ingredientId && line.problem !== 'undecided' && (
        <TextField
          label="Name in your pantry"
          value={values.name}
          error={errors.name}
          onChange={name => change({ name })}
        />
      )}
      <IngredientPicker
        title="Change ingredient"
        isOpen={isPicking}
        value={stocked?.id}
        onPick={picked => rematch(matchedTo(entry, picked))}
        onName={entry.pasted ? addWithRecipe : undefined}
        onClose={() => setIsPicking(false)}
      />
    </>
  );
}
