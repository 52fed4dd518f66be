import { COMMON_INGREDIENTS } from '../../../../shared/pantry/commonIngredients';
import { fold } from '../../../../shared/text';

const OTHER_FOODS = `agar agave amaretto anise applesauce arrowroot avocado bacon beer beetroot
  berry blackberry blackcurrant bourbon bran bread breadcrumb butterscotch cacao candy caraway
  cashew cereal champagne cheddar chestnut chilli chive choc cider cognac cointreau cookie coriander
  corn cornflake courgette crust cumin custard damson fig flax flower garlic ghee gooseberry grape
  grapefruit ham herb jelly kirsch kiwi ladyfinger lavender leche liqueur macadamia mace malt mango
  marg marmalade mayonnaise melon mincemeat mint mustard nectarine nutella oatmeal olive onion oreo
  paprika parmesan parsley pastry peach peanut pear pectin pepper petal pineapple plum potato prune
  rhubarb rosemary saffron sherry spray starter stevia stout suet sweetener tahini tapioca tea thyme
  toffee tofu tomato vinegar vodka wafer wash wheat whiskey whisky wine yogurt coloring flavoring
  gelatin zucchini biscoff stork`;
const TOO_GENERAL = ['halves', 'pieces', 'sheets', 'melts', 'meal', 'spread'];

const stem = (word: string): string => word.replace(/(?:ies|es|ie|[esy])$/, '');
const wordsOf = (text: string): string[] => fold(text).match(/[a-z]{3,}/g) ?? [];

const FOODS = new Set(
  COMMON_INGREDIENTS.flatMap(item => [item.name, ...item.otherNames])
    .flatMap(name => wordsOf(name).slice(-1))
    .filter(word => !TOO_GENERAL.includes(word))
    .concat(wordsOf(OTHER_FOODS))
    .map(stem),
);

/** Settles doubtful lines only. A line with a weight needs no known food in it. */
export function mentionsFood(text: string): boolean {
  return wordsOf(text).some(word => FOODS.has(stem(word)));
}
