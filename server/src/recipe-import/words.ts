/** A pattern for any one of these space-separated words. An underscore stands for a space. */
export function anyOf(words: string): string {
  return `(?:${words.trim().split(/\s+/).join('|').replaceAll('_', ' ')})`;
}

/** A regular expression written as a template, so that it can be built from word lists. */
export function pattern(parts: TemplateStringsArray, ...lists: string[]): RegExp {
  return new RegExp(String.raw(parts, ...lists));
}

export function everyMatch(expression: RegExp): RegExp {
  return new RegExp(expression, 'g');
}

export function ignoringCase(expression: RegExp): RegExp {
  return new RegExp(expression, 'i');
}

const INNERMOST_BRACKETS = / ?\([^()]*\)/g;

export function withoutBrackets(text: string): string {
  if (!text.includes('(')) return text;
  return text.replace(INNERMOST_BRACKETS, '').replace(INNERMOST_BRACKETS, '').trim();
}

/** Two English letters, as in "oj" or "b.p.", or any letter of another alphabet. */
export function hasWord(spelled: string): boolean {
  return /[a-z]\.?[a-z]|[^\P{L}a-z]/u.test(spelled);
}

export function countWords(text: string): number {
  return text.split(' ').length;
}

export function lastWord(text: string): string {
  return text.slice(text.lastIndexOf(' ') + 1);
}

/** Shortens text without leaving half an emoji at its end. */
export function clip(text: string, length: number): string {
  return text.length <= length ? text : text.slice(0, length).replace(/[\uD800-\uDBFF]$/, '');
}
