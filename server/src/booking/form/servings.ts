import { fold } from '../../../../shared/text';

const BETWEEN = /between (\d+) and/;
const HEDGES = /about|around|approx(imately|\.)?|roughly|maybe|at least|^up to|or so|ish/g;
const HEADS = /people|persons?|guests|adults|children|kids|servings?|serves|portions|slices|for/g;
const COUNT_OR_RANGE = /^~? *(\d{1,5})(?: *(?:\p{Pd}|to|or) *(\d{1,5}))?[ +?.-]*$/u;

/** The number to bake for: the top of a range, or null for an answer such as "2 tiers". */
export function readServings(typed: string): number | null {
  const bare = fold(typed).replace(BETWEEN, '$1 to').replace(HEDGES, '').replace(HEADS, '').trim();
  const [, from = 0, to = 0] = COUNT_OR_RANGE.exec(bare) ?? [];
  return Math.max(Number(from), Number(to)) || null;
}
