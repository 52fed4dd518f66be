const LINE_BREAK = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;
const NO_BREAK_SPACE = /[\u2007\u202F]/g;
const OTHER_SPACE = /[\t\u1680\u2000-\u200A\u205F\u3000]/g;
// The zero-width joiner stays for now, because it holds the parts of one emoji together.
const INVISIBLE = /(?!\u200D)[\p{Cc}\p{Cf}\p{Cs}]/gu;
const JOINER_OR_SELECTOR = /\p{Default_Ignorable_Code_Point}/gu;

const FLAG = /[\u{1F1E6}-\u{1F1FF}]{1,2}/u;
const CHARACTER =
  /[\u{1F1E6}-\u{1F1FF}]{2}|[^](?:\p{M}|\p{Emoji_Modifier}|\u200D\p{Extended_Pictographic}?){0,8}/gu;
const PICTOGRAPH = /\p{Extended_Pictographic}|\p{Emoji_Modifier}/u;

/** The lines that were typed, without the controls and odd spaces that pasting brings along. */
export const typedLines = (text: string): string[] =>
  text
    .normalize('NFC')
    .trim()
    .split(LINE_BREAK)
    .map(line =>
      line
        .replace(NO_BREAK_SPACE, '\u00A0')
        .replace(OTHER_SPACE, ' ')
        .replace(INVISIBLE, '')
        .trimEnd(),
    );

/** What a reader sees as single characters: a letter with its accents, or one whole emoji. */
export const charactersOf = (text: string): string[] => text.match(CHARACTER) ?? [];

export const withoutJoiners = (character: string): string =>
  character.replace(JOINER_OR_SELECTOR, '');

export const isEmoji = (character: string): boolean =>
  PICTOGRAPH.test(character) || FLAG.test(character);

export const lettersOf = (word: string): string => word.replace(/\P{L}/gu, '');

/** Decorated letters and keycaps, as pasted from social media, read as their plain forms. */
export const plainFormOf = (character: string): string =>
  character.normalize('NFKC').replace('\u20E3', '');
