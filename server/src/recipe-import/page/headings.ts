import { anyOf, pattern, withoutBrackets } from '../words';

export type Section = 'ingredients' | 'method' | 'equipment' | 'notes';

const LONGEST_HEADING = 70;

const heading = (wordings: string): RegExp => pattern`^${anyOf(wordings)}$`;

const NOTES = anyOf(`notes? tips? variations? substitutions? storage comments reviews faqs?
  warnings? references contribut\\w+`);
const SCALING_SWITCH = '(?:_?[\\d./]{1,3}_?x)+';

const HEADINGS: [Section, RegExp][] = [
  [
    'ingredients',
    heading(`(?:what_)?you(?:['’]ll|_will)?_need shopping_list ingredients${SCALING_SWITCH}
      (?:(?:the|recipe|main|key)_)?ingredients?(?:_list|_needed|_checklist|_for_.+)?`),
  ],
  [
    'method',
    heading(`(?:\\w+_)?(?:method|directions?|instructions?|procedures?)(?:_steps)? preparation steps
      process what_to_do how_to_make(?:_.+)? to_make`),
  ],
  ['equipment', heading('(?:\\w+_)?(?:equipment|tools|utensils)(?:_needed|_required)?')],
  [
    'notes',
    heading(`(?:[\\w'’]+_)?${NOTES}(?:(?:,|_and|_&)_[a-z_,&]+)? see_also external_links
      (?:related|more|similar)_recipes you_(?:may|might)_also_like`),
  ],
];

const PART = anyOf(`(?:cup|cheese|pan)?cakes? sponges? base crust dough batter pastry fillings?
  toppings? icing frosting buttercream ganache glaze drizzle syrup sauce custard meringue crumble
  crumbs? streusel mixture layers? coating decorations? garnish(?:es)? assembly mousse curd soak
  (?:wet|dry)(?:_mix)? optional extras ingredients variation pastry_cream starter brownies cookies
  muffins scones pie tart bread loaf pudding`);
const PART_NAME = pattern`(?:^| )${PART}(?: \d)?$`;
const FOOD_OR_PART = pattern`^(?:\w+ )?${anyOf(`caramel chocolate cream jam jelly toffee fudge
  praline marzipan marshmallow biscuits?`)}$`;
const READY_MADE = pattern`\b${anyOf(`pie_crust puff filo phyllo flaky shortcrust sourdough_starter
  apple_sauce ready bought`)}\b`;

export function sectionOpenedBy(spelled: string): Section | undefined {
  const text = spelled.replace(/^\d{1,2} (?=method|direction)/, '');
  if (text.length > LONGEST_HEADING || !/^[a-z]{2}/.test(text)) return;
  const words = withoutBrackets(text).replace(/ ?[:.-]{1,3}$/, '');
  return HEADINGS.find(([, wording]) => wording.test(words))?.[0];
}

/** "For the icing", "Icing:" and a lone "or" can only be sub-headings. */
export function introducesPart(spelled: string): boolean {
  return /^(?:for|to) [^:,.]{1,50}$|^.{1,60}:$|^(?:or|and|plus)$/.test(spelled);
}

/** "Lemon icing" may be a sub-heading, a title or an ingredient. */
export function namesPart(spelled: string): boolean {
  return PART_NAME.test(withoutBrackets(spelled)) && !READY_MADE.test(spelled);
}

/** "Caramel" may be bought, or made from the lines below it. */
export const namesFoodOrPart = (spelled: string): boolean => FOOD_OR_PART.test(spelled);
