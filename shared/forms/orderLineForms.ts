import type { z } from 'zod';
import { scaleForServings, scaleForTin, type Tin } from '../orders/scaling';
import * as field from '../records/fields';
import type { DecimalText } from '../records/fields';
import { typedDecimal, typedQuantity } from './typed';

export interface ScaleValues {
  by: 'number' | 'servings' | 'tin';
  batches: string;
  servings: string;
  recipeTin: Tin;
  orderTin: Tin;
}

/** Only the way of scaling that is chosen has to be filled in. */
export function readScale(
  values: ScaleValues,
  yieldServings: number,
  locale: string,
): z.ZodSafeParseResult<DecimalText> {
  switch (values.by) {
    case 'number':
      return typedDecimal(locale, field.positiveDecimal).safeParse(values.batches);
    case 'servings':
      return typedQuantity(locale)
        .transform(servings => scaleForServings(servings, yieldServings))
        .safeParse(values.servings);
    case 'tin':
      return { success: true, data: scaleForTin(values.recipeTin, values.orderTin) };
  }
}
