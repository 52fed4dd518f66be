import { anyOf, countWords, pattern, withoutBrackets } from '../words';

const LONGEST_NAME_WORDS = 9;

const VERB = anyOf(`add allow arrange assemble bake beat blend blitz boil break bring brush check
  chill chop coat combine continue cook cool(?!_whip) cover crack cream_(?:butter|sugar|eggs) crush
  cut decorate dip discard dissolve distribute divide do don['’]t drain dust enjoy fill flatten flip
  fold form freeze(?!_dried) frost fry garnish(?!:) get grate grease grind heat insert keep knead
  lay leave let line make mash measure melt microwave mix peel pipe place pop pour pre-?heat prepare
  press prick process put reduce refrigerate remove repeat reserve rest return rinse roll rub
  scatter scrape separate serve set shape sieve sift simmer slice soak soften spoon spread sprinkle
  start stir store strain take tip toast toss transfer try turn use wait wash weigh whip whisk whizz
  work wrap`);
const VERB_OR_FOOD = anyOf(`brown butter cream drizzle drop flour ice juice oil sandwich scoop spray
  squeeze top warm zest`);
const OBJECT = anyOf(`the an? in into with together each on onto over out it them all and_line
  and_flour_(?:an?|the)`);

const COMMAND = [
  `${VERB}(?![\\w-]| of\\b)`,
  `${VERB_OR_FOOD} ${OBJECT}(?![\\w-])`,
  // Nearly any first word before "the" is a verb.
  '(?!for |to |all |of |from )[a-z]+(?: and [a-z]+)? the ',
].join('|');
const INSTRUCTION = pattern`^(?:(?:then|now|next|first|just|\w+ly),? )?(?:${COMMAND})`;

const OPENER = anyOf(`(?:for|to)(?!_\\w+:) in_an? in_the once when while after before meanwhile if
  using with_an? on_an? this these that it its they there here i we you my hi hello hey thanks thank
  what how why`);
const CHAT = pattern`^${OPENER}(?![\w-])`;
const LATER_COMMAND = pattern`[,.] ${VERB} (?:the|it|them) `;
const TIMED = /^[^,]* for (?:about )?[\d -]{1,8}(?:sec|min|hour|hr)/;
const CLAUSE = pattern`\b${anyOf(`is are was were will should can_be may_be has have goes keeps
  until when then i we you my our minutes mins`)}\b`;

export const isInstruction = (spelled: string): boolean =>
  INSTRUCTION.test(withoutBrackets(spelled));

/** A step or a piece of chatter, as opposed to an entry in a list. */
export function isSentence(spelled: string): boolean {
  const text = withoutBrackets(spelled);
  if ([INSTRUCTION, LATER_COMMAND, CHAT, TIMED].some(sign => sign.test(text))) return true;
  const [opening = ''] = text.split(/[,;]| (?:for|to|if|or|such as|-) /, 1);
  return CLAUSE.test(opening) || countWords(opening) > LONGEST_NAME_WORDS;
}
