import {
  escapeRegex,
  extractMeasurements,
  unitsOfMeasure,
  type UnitOfMeasure,
} from 'parse-ingredient';
import type { Unit } from '../../../../shared/records/pantry';
import { remember } from '../../../../shared/remember';
import { pattern } from '../words';

export interface Amount {
  qty: number;
  unit: Unit;
}

/** An amount and where it stands in its line. */
export interface Measure extends Amount {
  start: number;
  end: number;
}

/** British pints, quarts and gallons are a fifth bigger than American ones. */
export type Region = 'uk' | 'us';

interface KnownUnit {
  worth: [qty: number, unit: Unit];
  britishMl?: number;
  /** Those that parse-ingredient lacks. */
  spellings?: string;
}

/** Keyed by parse-ingredient's name for each unit. */
const KNOWN_UNITS: Record<string, KnownUnit> = {
  gram: { worth: [1, 'g'], spellings: 'gr gr. grs gm gms gramme grammes' },
  kilogram: { worth: [1, 'kg'], spellings: 'kgs kilo kilos kilogramme kilogrammes' },
  ounce: { worth: [1, 'oz'], spellings: 'ozs' },
  pound: { worth: [1, 'lb'] },
  stick: { worth: [4, 'oz'] },
  milliliter: { worth: [1, 'ml'], spellings: 'mls cc millilitre millilitres' },
  centiliter: { worth: [10, 'ml'], spellings: 'cl centilitre centilitres' },
  deciliter: { worth: [100, 'ml'], spellings: 'decilitre decilitres' },
  liter: { worth: [1, 'l'], spellings: 'ltr litre litres' },
  teaspoon: { worth: [1, 'tsp'], spellings: 'ts tsps tspn teasp teaspon teaspons teaspoonfuls' },
  dessertspoon: { worth: [2, 'tsp'], spellings: 'dsp dstspn dessertspoonful' },
  tablespoon: {
    worth: [1, 'tbsp'],
    spellings: 'tb tbs tbs. tbl tbl. tbls tblsp tbsps tbspn tablespoonfuls',
  },
  'fluid ounce': { worth: [1, 'floz'] },
  cup: { worth: [1, 'cup'], spellings: 'cupful cupfuls' },
  pint: { worth: [16, 'floz'], britishMl: 568 },
  quart: { worth: [32, 'floz'], britishMl: 1136 },
  gallon: { worth: [128, 'floz'], britishMl: 4546 },
  pinch: { worth: [1 / 16, 'tsp'] },
  dash: { worth: [1 / 8, 'tsp'] },
  drop: { worth: [0.05, 'ml'] },
  dozen: { worth: [12, 'each'], spellings: 'doz' },
  each: { worth: [1, 'each'], spellings: 'ea ea. pc pcs' },
};

function definition(id: string, spellings?: string): UnitOfMeasure {
  const builtIn = unitsOfMeasure[id] ?? { short: id, plural: `${id}s`, alternates: [] };
  return {
    ...builtIn,
    alternates: [...(builtIn.alternates ?? []), ...(spellings?.split(' ') ?? [])],
  };
}

const DEFINITIONS = Object.fromEntries(
  Object.entries(KNOWN_UNITS).map(([id, { spellings }]) => [id, definition(id, spellings)]),
);

/** Every spelling of every unit, as a pattern. */
export const UNIT = `(?:${Object.entries(DEFINITIONS)
  .flatMap(([id, { short, plural, alternates = [] }]) => [id, short, plural, ...alternates])
  .map(escapeRegex)
  .join('|')})`;

const NUMBER_AND_UNIT = `\\d[ -]{0,3}${UNIT}\\b\\.?`;
// Scanning is slow, so it stops after the last measure, or the sixth.
const WORTH_SCANNING = pattern`^(?:.*?${NUMBER_AND_UNIT}){1,6}`;
const SOLD_IN_STICKS = /butter|marg|oleo|shortening|crisco/;
// No amount is this long, and parse-ingredient's time grows with the square of such a run.
const ENDLESS_NUMBER = /[\p{N} .,_/+e-]{24}/u;
const LEADING_COUNT =
  /^(?:\d+ \d+\/\d+|\d*[./]?\d+)(?:(?: ?- ?| to | or )\d+(?: \d\/\d|[./]\d+)?)?/;
const NOT_A_COUNT =
  /^(?:[^\s(]|[ -](?:%|°|x \d+(?:[ -]?in\b|[ -]?inch| ?cm|")|(?:percent|inch(?:es)?|in|cm|mm)\b))/;

/** Every number with a unit, in our units. A range reads as its upper end, so costs aren't low. */
export type FindMeasures = (line: string) => Measure[];

export function measureFinder(region: Region): FindMeasures {
  const scan = remember((text: string) =>
    extractMeasurements(text, { additionalUOMs: DEFINITIONS, round: false }),
  );
  return line => {
    const text = WORTH_SCANNING.exec(line)?.[0];
    if (!text || ENDLESS_NUMBER.test(text)) return [];
    return scan(text).flatMap(found => {
      const known = KNOWN_UNITS[found.unitOfMeasureID];
      if (!known || (found.unitOfMeasureID === 'stick' && !SOLD_IN_STICKS.test(line))) return [];
      const [size, unit]: KnownUnit['worth'] =
        region === 'uk' && known.britishMl ? [known.britishMl, 'ml'] : known.worth;
      const qty = Math.max(found.quantity, found.quantity2 ?? 0) * size;
      return [{ qty, unit, start: found.startIndex, end: found.endIndex }];
    });
  };
}

/** The number that starts "2-3 eggs", but not "70% chocolate" or "9-inch pastry case". */
export function findCount(text: string, findMeasures: FindMeasures): Measure | undefined {
  const number = LEADING_COUNT.exec(text)?.[0];
  if (!number || number.startsWith('00') || NOT_A_COUNT.test(text.slice(number.length))) return;
  const qty = findMeasures(`${number} each`)[0]?.qty;
  return qty ? { qty, unit: 'each', start: 0, end: number.length } : undefined;
}
