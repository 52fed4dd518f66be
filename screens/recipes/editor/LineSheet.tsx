import type { ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import { AmountField } from '../../../components/fields/AmountField';
import { FieldError } from '../../../components/fields/Field';
import { FieldRow } from '../../../components/fields/FieldRow';
import { SelectField } from '../../../components/fields/SelectField';
import { Sheet } from '../../../components/overlays/Sheet';
import { describeProblem, type LineEntry } from '../../../shared/recipes/plan';
import type { Unit } from '../../../shared/records/pantry';
import { CupWeightField } from './CupWeightField';
import { LineIngredient } from './LineIngredient';
import { useLineDraft } from './useLineDraft';

const LINE_UNITS: { value: Unit; label: string }[] = [
  { value: 'g', label: 'Grams' },
  { value: 'ml', label: 'Millilitres' },
  { value: 'each', label: 'Pieces' },
  { value: 'tsp', label: 'Teaspoons' },
  { value: 'tbsp', label: 'Tablespoons' },
  { value: 'cup', label: 'US cups' },
  { value: 'kg', label: 'Kilograms' },
  { value: 'l', label: 'Litres' },
  { value: 'oz', label: 'Ounces' },
  { value: 'lb', label: 'Pounds' },
  { value: 'floz', label: 'US fluid ounces' },
];

interface LineSheetProps {
  entry: LineEntry;
  isAdding: boolean;
  /** The recipe's lines, with this one in its place. */
  placed: (entry: LineEntry) => LineEntry[];
  onDone: (entries: LineEntry[]) => void;
  onClose: () => void;
}

export function LineSheet({
  entry,
  isAdding,
  placed,
  onDone,
  onClose,
}: LineSheetProps): ReactElement {
  const draft = useLineDraft(entry, placed);
  const { values, errors, line, change } = draft;
  const problem = describeProblem(line);

  function finish(): void {
    if (!draft.isValid) return;
    onDone(placed(line.entry));
    onClose();
  }

  return (
    <Sheet
      title={isAdding ? 'How much?' : 'Edit line'}
      subtitle={entry.pasted ? `“${entry.pasted}”` : undefined}
      dirty={draft.isDirty}
      onClose={onClose}
      footer={
        <Button
          label={isAdding ? 'Add to recipe' : 'Done'}
          disabled={!draft.isValid}
          onPress={finish}
        />
      }
    >
      <LineIngredient draft={draft} />
      <FieldRow>
        <AmountField
          label="Amount"
          kind="fraction"
          placeholder="As needed"
          autoFocus={isAdding}
          selectTextOnFocus
          value={values.qty}
          error={errors.qty}
          onChange={qty => change({ qty })}
          onSubmit={finish}
        />
        <SelectField
          label="Unit"
          options={LINE_UNITS}
          value={values.unit}
          onChange={unit => change({ unit })}
        />
      </FieldRow>
      {problem ? <FieldError message={problem} /> : null}
      <CupWeightField draft={draft} />
    </Sheet>
  );
}
