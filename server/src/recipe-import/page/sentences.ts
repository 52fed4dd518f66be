import { anyOf, countWords, pattern, withoutBrackets } from '../words';

const VERB =
  anyOf(`add allow arrange assemble bake beat blend blitz boil break bring check chill chop
  coat combine continue cook cool(?!_whip) cover crack crush cut decorate dip discard dissolve
  distribute divide do don['’]t drain enjoy fill flip fold form freeze fry garnish get grate grease
  grind heat insert keep knead lay leave let line make mash measure melt microwave mix pipe place pop pour
  pre-?heat prepare press prick process put reduce refrigerate remove repeat return rinse rub scatter
  scrape separate serve set shape sieve sift simmer soak soften spoon start stir store strain take
  tip toss transfer try turn use wait wash weigh whip whisk whizz work wrap
  brush dust flatten frost peel reserve rest roll slice spread sprinkle toast
  cream_(?:butter|sugar|eggs|margarine|shortening)`);
const VERB_OR_FOOD = anyOf(`brown butter cream drizzle drop flour ice juice oil sandwich scoop spray
  squeeze top warm zest`);
const OBJECT = anyOf(
  'the an? in into with together each on onto over out it them all and_line and_flour',
);
const OPENER =
  anyOf(`(?:for|to)(?!_\\w+:) in_an? in_the once when while after before meanwhile if using with_an? on_an?
  this these that it its they there here i we you my hi hello hey thanks thank what how why`);

const ANY_VERB = '(?!for |to |all |of |from )[a-z]+(?: and [a-z]+)?';

const INSTRUCTION = pattern`^(?:(?:then|now|next|first|just|\w+ly),? )?(?:${VERB}(?![\w-]| of\b)|${VERB_OR_FOOD} ${OBJECT}\b|${ANY_VERB} the )`;
const CHAT = pattern`^${OPENER}(?![\w-])`;
const TIMED = /^[^,]* for (?:about )?[\d -]{1,8}(?:sec|min|hour|hr)/;
const CLAUSE =
  /\b(?:is|are|was|were|will|should|can be|may be|has|have|goes|keeps|until|when|then|i|we|you|my|our|minutes|mins)\b/;

export const isInstruction = (spelled: string): boolean =>
  INSTRUCTION.test(withoutBrackets(spelled));

/** A step or a piece of chatter, as opposed to an entry in a list. */
export function isSentence(spelled: string): boolean {
  const text = withoutBrackets(spelled);
  const [opening = ''] = text.split(/[,;]| (?:for|to|if|or|such as|-) /, 1);
  return (
    INSTRUCTION.test(text) ||
    CHAT.test(text) ||
    TIMED.test(text) ||
    CLAUSE.test(opening) ||
    countWords(opening) > 9
  );
}
