import { extractRecipe } from '../extract-recipe';

const read = (line: string) =>
  extractRecipe(line).lines.map(({ qty, unit, name }) => [qty, unit, name]);

type Case = [line: string, qty: number | null, unit: string | null, name: string];

const CASES: Record<string, Case[]> = {
  numbers: [
    ['2/3 cup buttermilk', 0.6667, 'cup', 'buttermilk'],
    ['1½ tsp baking powder', 1.5, 'tsp', 'baking powder'],
    ['275g golden caster sugar', 275, 'g', 'golden caster sugar'],
    ['2-1/4 cups spelt flour', 2.25, 'cup', 'spelt flour'],
    ['One and a half cups of oats', 1.5, 'cup', 'oats'],
    ['half a teaspoon of mace', 0.5, 'tsp', 'mace'],
    ['a dozen eggs', 12, 'each', 'eggs'],
    ['0,75 l oat milk', 0.75, 'l', 'oat milk'],
    ['1,250 kg sugarpaste', 1.25, 'kg', 'sugarpaste'],
    ['1,250 g sugarpaste', 1250, 'g', 'sugarpaste'],
    ['1 250 g sugarpaste', 1250, 'g', 'sugarpaste'],
    ['100g 70% dark chocolate', 100, 'g', '70% dark chocolate'],
  ],
  ranges: [
    ['3–4 tbsp kirsch', 4, 'tbsp', 'kirsch'],
    ['about 40g to 60g cocoa', 60, 'g', 'cocoa'],
    ['5 or 6 plums, stoned', 6, 'each', 'plums'],
  ],
  'two units': [
    ['225g/8oz marzipan', 225, 'g', 'marzipan'],
    ['1¾ cups (7.7 oz / 220 g) cake flour', 220, 'g', 'cake flour'],
    ['¼ pint (150 ml) stout', 150, 'ml', 'stout'],
    ['3 (150g) eggs', 3, 'each', 'eggs'],
  ],
  sums: [
    ['1 cup plus 2 tbsp cornmeal', 1.125, 'cup', 'cornmeal'],
    ['½ cup + 1 tbsp (135ml) cider', 0.5625, 'cup', 'cider'],
    ['1 cup minus 2 tbsp rye flour', 0.875, 'cup', 'rye flour'],
    ['1 cup (120g) plus 2 tbsp (15g) flour', 135, 'g', 'flour'],
    ['1 cup (120g) plus 2 tbsp flour', 1.125, 'cup', 'flour'],
    ['1 cup plus 2 tbsp (140g) flour', 140, 'g', 'flour'],
    ['2lb 4oz damsons', 2.25, 'lb', 'damsons'],
    ['1 stick plus 3 tbsp butter', 5.5, 'oz', 'butter'],
  ],
  packs: [
    ['2 x 400g tins black cherries', 800, 'g', 'black cherries'],
    ['4 (3 ounce) boxes lime jelly', 12, 'oz', 'lime jelly'],
    ['2 tins caramel (397g each)', 794, 'g', 'caramel'],
    ['2 punnets raspberries (about 300g)', 300, 'g', 'raspberries'],
    ['Three ¼-ounce sachets yeast', 0.75, 'oz', 'yeast'],
    ['a 250g tub of mascarpone', 250, 'g', 'mascarpone'],
  ],
  'other units': [
    ['1½ sticks salted butter', 6, 'oz', 'salted butter'],
    ['3 sticks rhubarb', 3, 'each', 'rhubarb'],
    ['1 pint single cream', 568, 'ml', 'single cream'],
    ['2 pints heavy cream', 32, 'floz', 'heavy cream'],
    ['½ quart eggnog', 16, 'floz', 'eggnog'],
    ['a good pinch of saffron', 0.0625, 'tsp', 'saffron'],
    ['10 drops rose water', 0.5, 'ml', 'rose water'],
    ['2 heaped T malt', 2, 'tbsp', 'malt'],
    ['2 t malt', 2, 'tsp', 'malt'],
  ],
  'name first': [
    ['Flour: 250g', 250, 'g', 'flour'],
    ['Butter, unsalted - 2 x 250g', 500, 'g', 'unsalted butter'],
    ['Egg yolks (6)', 6, 'each', 'egg yolks'],
  ],
  names: [
    ['Finely grated zest and juice of 3 limes', 3, 'each', 'limes'],
    ['80g roughly chopped pecans, plus extra', 80, 'g', 'pecans'],
    ['80g finely ground almonds', 80, 'g', 'ground almonds'],
    ['80g sliced almonds', 80, 'g', 'sliced almonds'],
    ['4 ripe, juicy peaches', 4, 'each', 'ripe juicy peaches'],
    ['90g caster or demerara sugar', 90, 'g', 'caster sugar'],
    ['2 tbsp lime or yuzu juice', 2, 'tbsp', 'lime or yuzu juice'],
    ['Topping: 40g flaked almonds', 40, 'g', 'flaked almonds'],
  ],
  'no amount': [
    ['Cornflour, for rolling out', null, null, 'cornflour'],
    ['A handful of pistachios', null, null, 'pistachios'],
    ['99999999999999 g flour', null, null, 'flour'],
  ],
};

describe.each(Object.entries(CASES))('an ingredient line: %s', (_, cases) => {
  it.each(cases)('%s', (line, ...reading) => {
    expect(read(line)).toEqual([reading]);
  });
});

it('finds every ingredient on a line that has several', () => {
  expect(read('4 eggs + 2 egg yolks')).toEqual([
    [4, 'each', 'eggs'],
    [2, 'each', 'egg yolks'],
  ]);
  expect(read('¼ tsp each mace and ground cloves')).toEqual([
    [0.25, 'tsp', 'mace'],
    [0.25, 'tsp', 'ground cloves'],
  ]);
  expect(read('3 pears, 1 of them sliced')).toEqual([[3, 'each', 'pears']]);
});
