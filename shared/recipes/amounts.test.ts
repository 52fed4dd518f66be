import type { Unit } from '../records/pantry';
import { formatLineAmount } from './amounts';

test.each<[string, Unit, string, string]>([
  ['225', 'g', '2.78', '626 g'],
  ['112.5', 'g', '1', '112.5 g'],
  ['5', 'g', '0.5', '2.5 g'],
  ['0.75', 'kg', '0.5', '375 g'],
  ['2', 'tsp', '3', '2 tbsp'],
  ['3', 'tsp', '1', '3 tsp'],
  ['2', 'tsp', '2.78', '5½ tsp'],
  ['0.66666667', 'cup', '3', '2 cups'],
  ['0.66666667', 'cup', '1.5', '1 cup'],
  ['0.66666667', 'cup', '0.5', '⅓ cup'],
  ['0.75', 'cup', '0.5', '6 tbsp'],
  ['3', 'each', '1.5', '4½'],
  ['0.0625', 'tsp', '1', 'a pinch'],
  ['0', 'g', '3', 'as needed'],
])('%s %s at × %s reads %s', (qty, unit, scale, shown) => {
  expect(formatLineAmount({ qty, unit }, 'en-GB', scale)).toBe(shown);
});
