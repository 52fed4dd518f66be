import { standardSpelling } from '../line/spelling';
import { clip } from '../words';

export interface Line {
  /** As pasted, with its spaces tidied. */
  pasted: string;
  /** Without its bullet, number or markup. */
  text: string;
  /** The start of `text` in standard spelling, which is all that the rules look at. */
  spelled: string;
  marker: 'bullet' | 'number' | 'heading' | 'none';
}

export const READ_LENGTH = 240;
const LINE_BREAK = /[\n\r\v\f\u0085\u2028\u2029]|(?<=\s)(?=[•▢☐])/;
const INVISIBLE = /(?!\t)[\p{Cc}\p{Cs}\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/gu;
const CHAT_STAMP =
  /^(?:\[[\d/.:, apm-]{5,28}\]|[\d/.]{6,10},? [\d:]{4,8}(?: ?[ap]m)? -) [^:]{1,40}: ?/i;
const HEADING = /^#{1,6} |^={2,6}|^(\*\*?|__)[^\s\d*_][^*_]*\1:?$/;
const BULLET =
  /^(?:[-*+>•·‣⁃–—▪-◿☐-☒✓✔→]|\p{So}|\p{Sk}|\p{Co}|\uFE0F|\u200D|\[[ x]?\]|o(?= \d)| )+/iu;
const NUMBER = /^(?:step \d{1,2}\b[.:)]?|\(?\d{1,2}[.)](?= |[a-z]{3}|$)|\d\uFE0F?\u20E3) ?/i;
const LINK = /\[([^[\]]{1,200})\]\([^()\s]{1,300}\)/g;
const DECORATION =
  /[*_`]+|={2,}|(?![®™©])\p{Extended_Pictographic}|\p{Emoji_Modifier}|\uFE0F|\u200D/gu;
const PLAIN_TEXT = /^(?!step |o )[a-z\d]+(?: [a-z\d]+)*$/i;
const CODE_FENCE_OR_PERCENTAGE = /^\s*(?:```\w*|[\d.]+%)\s*$/;

const tidySpaces = (text: string): string => text.replace(/\s{2,}|[^\S ]/g, ' ').trim();

/** The paste's non-blank rows. Tabs are kept, since they may separate a table's cells. */
export function splitRows(paste: string): string[] {
  return paste
    .normalize('NFC')
    .split(LINE_BREAK)
    .filter(row => /[\p{L}\p{N}]/u.test(row) && !CODE_FENCE_OR_PERCENTAGE.test(row))
    .map(row => row.replace(INVISIBLE, ''));
}

function markerOf(text: string): Line['marker'] {
  if (HEADING.test(text)) return 'heading';
  if (NUMBER.test(text)) return 'number';
  return BULLET.test(text) ? 'bullet' : 'none';
}

export function spell(text: string): string {
  return standardSpelling(clip(text, READ_LENGTH));
}

export function withoutMarkup(text: string): string {
  if (PLAIN_TEXT.test(text)) return text;
  const unmarked = tidySpaces(text).replace(/^#+ /, '').replace(BULLET, '').replace(NUMBER, '');
  return tidySpaces(unmarked.replace(LINK, '$1').replace(DECORATION, ''));
}

export function toLine(row: string): Line {
  const pasted = tidySpaces(row).replace(CHAT_STAMP, '');
  const text = withoutMarkup(pasted);
  return {
    pasted,
    text,
    spelled: spell(text),
    marker: text === pasted ? 'none' : markerOf(pasted),
  };
}

export function join(first: Line, second: Line, separator: string): Line {
  return {
    pasted: `${first.pasted} ${second.pasted}`,
    text: `${first.text} ${second.text}`,
    spelled: clip(`${first.spelled.replace(/:$/, '')}${separator}${second.spelled}`, READ_LENGTH),
    marker: first.marker,
  };
}
