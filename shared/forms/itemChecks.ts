import { z } from 'zod';
import * as field from '../records/fields';
import type { Unit } from '../records/pantry';
import { typedText, type Typed } from './typed';

/** Checks that need the rest of the pantry. Each gives why the value is refused, or null. */
export interface ItemChecks {
  name: (name: string) => string | null;
  unit: (unit: Unit) => string | null;
}

export const refusing =
  <Value>(refusalOf: (value: Value) => string | null) =>
  (value: Value, context: z.RefinementCtx): void => {
    const refusal = refusalOf(value);
    if (refusal) context.addIssue(refusal);
  };

export const itemName = (checks: ItemChecks): Typed<string> =>
  typedText(field.name.superRefine(refusing(checks.name)));
