import type { ReactElement } from 'react';
import { TextButton } from '../../../components/buttons/TextButton';
import { AmountField } from '../../../components/fields/AmountField';
import { usualCupWeight } from '../../../shared/recipes/review';
import type { LineDraft } from './useLineDraft';

/** Asks for the missing cup weight, right where a line needs it. */
export function CupWeightField({ draft }: { draft: LineDraft }): ReactElement | null {
  const { line, values, errors, change } = draft;
  if (!line.asksCupWeight && !errors.gramsPerCup) return null;
  const usual = line.ingredient.gramsPerCup ?? usualCupWeight(line.ingredient.name);

  return (
    <AmountField
      label="Grams per cup"
      suffix="g"
      hint={`The weight of a level US cup. It is saved to ${line.ingredient.name} with the recipe.`}
      value={values.gramsPerCup}
      error={errors.gramsPerCup}
      onChange={gramsPerCup => change({ gramsPerCup })}
      trailing={
        usual && !values.gramsPerCup ? (
          <TextButton label={`Use ${usual} g`} onPress={() => change({ gramsPerCup: usual })} />
        ) : null
      }
    />
  );
}
