import { dec, round, type Decimal, type Numeric } from '../numbers/decimal';
import type { DecimalText } from '../records/fields';

export interface Tin {
  shape: 'round' | 'square';
  /** Across a round tin, or along one side of a square one. */
  inches: number;
}

const CM_PER_INCH = 2.54;
const SCALE_PLACES = 2;
const SMALLEST_SCALE = '0.01';

/** Rounded as it is shown, so that the order costs what "× 2.78" says. */
const asScale = (ratio: Decimal): DecimalText =>
  round(ratio, SCALE_PLACES).clamp(SMALLEST_SCALE, Infinity).toFixed();

const areaOf = ({ shape, inches }: Tin): Decimal =>
  dec(inches)
    .pow(2)
    .times(shape === 'round' ? Math.PI / 4 : 1);

/** "8 in · 20 cm". */
export const formatTinSize = ({ inches }: Tin): string =>
  `${inches} in · ${Math.round(inches * CM_PER_INCH)} cm`;

/** For a cake of the same depth. */
export const scaleForTin = (recipeTin: Tin, orderTin: Tin): DecimalText =>
  asScale(areaOf(orderTin).div(areaOf(recipeTin)));

export const scaleForServings = (servings: Numeric, yieldServings: number): DecimalText =>
  asScale(dec(servings).div(yieldServings));

export const servingsAt = (scale: Numeric, yieldServings: number): number =>
  round(dec(scale).times(yieldServings), 0).toNumber();

/** How many the recipes serve between them, if that is fewer than the order is for. */
export function servingsIfShort(
  lines: readonly { scale: Numeric; yieldServings: number }[],
  wanted: number,
): number | null {
  const served = lines.reduce(
    (all, { scale, yieldServings }) => all + servingsAt(scale, yieldServings),
    0,
  );
  const isScaledForIt = lines.some(({ scale, yieldServings }) =>
    dec(scale).gte(scaleForServings(wanted, yieldServings)),
  );
  return lines.length > 0 && served < wanted && !isScaledForIt ? served : null;
}
