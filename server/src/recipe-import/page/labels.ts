import { anyOf, pattern, withoutBrackets } from '../words';

export type Section = 'ingredients' | 'method' | 'equipment' | 'notes';

const HEADINGS: [Section, RegExp][] = [
  [
    'ingredients',
    /^(?:(?:the|recipe|main|key) )?ingredients?(?: list| needed| checklist| for .{1,40}|(?: ?[\d./]{1,3} ?x)+)?$|^(?:what )?you(?:['’]ll| will)? need$|^shopping list$/,
  ],
  [
    'method',
    /^(?:\w+ )?(?:method|directions?|instructions?|procedures?)$|^(?:preparation|steps|process|what to do|how to make(?: .{1,40})?|to make)$/,
  ],
  ['equipment', /^(?:\w+ )?(?:equipment|tools|utensils)(?: needed| required)?$/],
  [
    'notes',
    /^(?:[\w'’]+ )?(?:notes?|tips?|variations?|substitutions?|storage|comments|reviews|faqs?|warnings?|references|contribut\w+)(?:(?:,| and| &) [a-z ,&]{1,30})?$|^(?:see also|external links|(?:related|more|similar) recipes|you (?:may|might) also like)$/,
  ],
];

const TIMING = anyOf(`prep(?:aration|are)? cook(?:ing)? bak(?:e|ing) total active wait(?:ing)?
  rest(?:ing)? chill(?:ing)? cool(?:ing)? ris(?:e|ing) additional hands-on`);
const FACT_NAME =
  anyOf(`serves servings? serving_size yields? makes portions? quantity difficulty course
  cuisine category keywords? author source tags? rating oven temperature time cost ready_in notes?
  comments? tips? equipment`);
const NOT_FOOD = anyOf(`mins? minutes? hrs? hours? h secs? seconds? days? weeks? months? years?
  degrees? f servings? portions? people persons? votes? ratings? reviews? comments? stars? shares?
  likes? photos? ingredients? steps? from_\\d+ out_of [a-z]+_20\\d\\d`);
const FACTS = [
  pattern`^${TIMING}(?: time\b|:? \d)`,
  pattern`^${FACT_NAME}(?: ?:| (?:- |about )?\d)`,
  pattern`^\d[\d ./-]{0,8}${NOT_FOOD}\b`,
  /^(?:\d{3} [cf]\b|\d+ ?[°º˚]|gas (?:mark )?\d)/,
  /^(?:https?:|www\.|#\w|(?:recipe |adapted |posted )?(?:by|from) \D)/,
  // A scaling switch, "1x 2x 3x", and the last row of a table.
  /^(?:[\d./]{1,3} x ?){2,}$/,
  /(?:^|[\d)g] )total(?: weight)?$/,
];
const PAGE_CONTROL = pattern`^${anyOf(`advertisement ad print pin_(?:it|recipe) save share jump_to
  skip_to cook_mode prevent_your keep_(?:the_)?screen us_customary metric imperial units scale
  convert original_recipe nutrition(?:al)? per_serving amount_per add_(?:all_)?to shop_\\w+ subscribe
  sign_up`)}\b`;

const NUTRIENT =
  anyOf(`k?cals? calories energy kj (?:total_|saturated_|trans_|\\w*unsaturated_)?fats?
  (?:of_which_)?(?:saturates|sugars) (?:total_|net_)?carb(?:ohydrate)?s? total_sugars protein
  (?:dietary_)?fib(?:re|er) sodium cholesterol potassium calcium iron vitamin_\\w+`);
const NUTRITION = pattern`^(?:${NUTRIENT}:? ?\d|\d[\d.]{0,6} ?(?:m?g )?${NUTRIENT}(?:$|[,;:]| per\b| \d))`;

const KIT = anyOf(`pans? tins? trays? bowls? dish(?:es)? moulds? molds? mixer whisk spatula oven
  springform skillet saucepan processor blender rack cutters? ramekins? thermometer sieve nozzles? knife
  rolling_pin (?:baking|cookie)_sheets? (?:baking|parchment|greaseproof|waxed)_paper parchment foil
  (?:paper|cupcake|muffin)_(?:cases|liners) piping_bags? cake_(?:boards?|drums?) dowels?`);
const EQUIPMENT = pattern`(?:^| )${KIT}$`;

const PART = anyOf(`(?:cup|cheese|pan)?cakes? sponges? base crust dough batter pastry fillings?
  toppings? icing frosting buttercream ganache glaze drizzle syrup sauce custard meringue crumble
  streusel mixture layers? coating decorations? garnish(?:es)? assembly mousse curd soak dry wet
  optional extras brownies cookies muffins scones pie tart bread loaf pudding starter crumbs? ingredients variation (?:wet|dry)_mix pastry_cream`);
const PART_NAME = pattern`(?:^| )${PART}(?: \d)?$`;
const READY_MADE = anyOf(
  'pie_crust puff filo phyllo flaky shortcrust sourdough_starter ready bought',
);
const BOUGHT_PART = pattern`\b${READY_MADE}\b`;
const INTRODUCES_PART = /^(?:for|to) [^:,.]{1,50}$|^.{1,60}:$/;

export function sectionOpenedBy(spelled: string): Section | undefined {
  if (spelled.length < 3 || spelled.length > 70) return;
  const words = withoutBrackets(spelled).replace(/ ?[:.…-]{1,3}$/, '');
  return HEADINGS.find(([, heading]) => heading.test(words))?.[0];
}

/** A time, a yield, a rating, a credit or one of the page's buttons. */
export const isFact = (spelled: string): boolean =>
  FACTS.some(fact => fact.test(spelled)) || PAGE_CONTROL.test(spelled);

export const isNutrient = (spelled: string): boolean => NUTRITION.test(spelled);

export const isEquipment = (name: string): boolean => EQUIPMENT.test(name);

/** "For the icing" and "Icing:" can only be sub-headings. */
export const introducesPart = (spelled: string): boolean => INTRODUCES_PART.test(spelled);

/** "Lemon icing" may be a sub-heading, a title or an ingredient. */
export const namesPart = (spelled: string): boolean =>
  PART_NAME.test(withoutBrackets(spelled)) && !BOUGHT_PART.test(spelled);
