import { anyOf, pattern } from '../words';

const TIMING = anyOf(`prep(?:aration|are)? cook(?:ing)? bak(?:e|ing) total active wait(?:ing)?
  rest(?:ing)? chill(?:ing)? cool(?:ing)? ris(?:e|ing) hands-on`);
const FACT_NAME = anyOf(`serves servings? serving_size yields? makes portions? quantity difficulty
  course cuisine category keywords? author source tags? rating oven temperature (?:\\w+_)?time cost
  ready_in notes? comments? tips? equipment (?:tin|pan|cake)_sizes? date sent subject published updated`);
const NOT_FOOD = anyOf(`mins? minutes? hrs? hours? h secs? seconds? days? weeks? months? years?
  degrees? servings? portions? people persons? votes? ratings? reviews? comments? stars?(?!_anise)
  shares? likes? photos? ingredients? steps? from_\\d+ out_of [a-z]+_20\\d\\d`);
const PAGE_CONTROL = anyOf(`advertisement ad print pin_(?:it|recipe) save share jump skip_to
  (?:how.to.)?videos? watch
  cook_mode prevent_your keep_(?:the_)?screen us_customary metric imperial units scale convert
  original_recipe nutrition(?:al_info\\w*)? per_serving amount_per add_(?:all_)?to_(?:\\w+_)?list
  shop_(?!bought)\\w+ subscribe sign_up`);

const FACT = pattern`^(?:${[
  `${TIMING}:? \\d`,
  `${FACT_NAME}(?: ?:| (?:- |about )?\\d)`,
  `\\d[\\d ./-]{0,8}(?:to \\d+ )?${NOT_FOOD}(?![\\w-])`,
  `${PAGE_CONTROL}\\b`,
  '\\d{3} [cf]\\b|\\d+ ?[°º˚]|gas (?:mark )?\\d',
  'https?:|www\\.|#\\w|(?:recipe |adapted |posted )?(?:by|from) \\D',
  '(?:all (?:of )?the|(?:the )?(?:remaining|reserved)) \\D+$',
  '(?:[\\d./]{1,3} x ?){2,}$',
  '(?:\\d.* )?(?:total(?: weight)?|formula)$',
].join('|')})`;

const NUTRIENT = anyOf(`k?cals? calories energy kj (?:total_|trans_|\\w*saturated_)?fats? protein
  (?:of_which_|total_)?(?:saturates|sugars) (?:total_|net_)?carb(?:ohydrate)?s? sodium cholesterol
  (?:dietary_)?fib(?:re|er) potassium calcium iron vitamin_\\w+`);
const NUTRIENT_THEN_FIGURE = pattern`^${NUTRIENT}:? ?\d`;
const FIGURE_THEN_NUTRIENT = pattern`^\d[\d.]{0,6} (?:m?g )?${NUTRIENT}(?:$|[,;:]| per\b| \d)`;

const EQUIPMENT = pattern`(?:^| )${anyOf(`pans? tins? trays? bowls? dish(?:es)? mou?lds? mixer whisk
  spatula oven springform skillet saucepan processor blender rack cutters? ramekins? thermometer
  sieve nozzles? knife rolling_pin (?:baking|cookie)_sheets? parchment foil piping_bags? dowels?
  (?:baking|parchment|greaseproof|waxed)_paper (?:paper|cupcake|muffin)_(?:cases|liners)
  boards? drums?`)}$`;

/** A time, temperature, yield, rating, credit, total or button, or something made further up. */
export const isFact = (spelled: string): boolean => FACT.test(spelled);

export const isNutrient = (spelled: string): boolean =>
  NUTRIENT_THEN_FIGURE.test(spelled) || FIGURE_THEN_NUTRIENT.test(spelled);

export const isEquipment = (name: string): boolean => EQUIPMENT.test(name);
