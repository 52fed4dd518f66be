import type { FontFile } from '../../services/files';
import type { DocumentSources } from '../types';
import { charactersOf, isEmoji, lettersOf, plainFormOf, withoutJoiners } from './characters';
import { covers, openFace, shape, type Face, type SetGlyph } from './face';

const FALLBACK = 'NotoSans-Regular';
const FONTS_BY_PREFERENCE = {
  serif: ['Fraunces-Bold', 'PlusJakartaSans-SemiBold', FALLBACK],
  strong: ['PlusJakartaSans-SemiBold', FALLBACK],
  plain: ['PlusJakartaSans-Regular', FALLBACK],
} as const satisfies Record<string, FontFile[]>;

export type Family = keyof typeof FONTS_BY_PREFERENCE;

const PRINTABLE_ASCII = /^[ -~]+$/;
const PLACEHOLDER = '\uFFFD';

interface Run {
  face: Face;
  text: string;
}

function firstDrawable(faces: Face[], spellings: string[]): Run | undefined {
  for (const text of spellings) {
    const face = faces.find(candidate => covers(candidate, text));
    if (face) return { face, text };
  }
  return undefined;
}

/** Turns words into glyphs, taking each character from the first font that has it. */
export class Typesetter {
  readonly undrawable = new Set<string>();
  /** Whether any character had to be respelled or left out. */
  lacksGlyphs = false;
  private readonly words = new Map<string, SetGlyph[]>();

  constructor(private readonly faces: Face[]) {}

  set(word: string, family: Family): SetGlyph[] {
    const key = `${family} ${word}`;
    const glyphs =
      this.words.get(key) ?? this.runsOf(word, family).flatMap(run => shape(run.face, run.text));
    this.words.set(key, glyphs);
    return glyphs;
  }

  private runsOf(word: string, family: Family): Run[] {
    const faces = FONTS_BY_PREFERENCE[family].flatMap(file =>
      this.faces.filter(face => face.file === file),
    );
    if (faces[0] && PRINTABLE_ASCII.test(word)) return [{ face: faces[0], text: word }];

    // A Latin font's lone π or Ω must not turn up in the middle of a Greek word.
    const wordFace = firstDrawable(faces, [lettersOf(word)])?.face;
    if (wordFace) faces.unshift(wordFace);

    const runs: Run[] = [];
    for (const character of charactersOf(word)) {
      const run = this.runFor(character, faces);
      const last = runs.at(-1);
      if (run && last?.face === run.face) last.text += run.text;
      else if (run?.text) runs.push(run);
    }
    return runs;
  }

  private runFor(character: string, faces: Face[]): Run | undefined {
    const text = withoutJoiners(character);
    const exact = firstDrawable(faces, [text]);
    if (exact) return exact;
    this.lacksGlyphs = true;

    const plain = firstDrawable(faces, [plainFormOf(text)]);
    if (plain) return plain;
    this.undrawable.add(character);
    // A sentence reads well without its emoji, but a missing letter must leave a visible gap.
    return isEmoji(character) ? undefined : firstDrawable(faces, [PLACEHOLDER]);
  }
}

/** Kept from one document to the next, since reading their kerning is a third of the work. */
let mainFaces: Face[] | undefined;

/** Runs a layout, and again with the large fallback font only if the text turns out to need it. */
export async function withTypesetter<Result>(
  readFont: DocumentSources['readFont'],
  layOut: (typesetter: Typesetter) => Result,
): Promise<{ result: Result; undrawable: string[] }> {
  const open = async (file: FontFile): Promise<Face> => openFace(file, await readFont(file));
  mainFaces ??= await Promise.all(Object.values(FONTS_BY_PREFERENCE).map(([file]) => open(file)));

  let typesetter = new Typesetter(mainFaces);
  let result = layOut(typesetter);
  if (typesetter.lacksGlyphs) {
    typesetter = new Typesetter([...mainFaces, await open(FALLBACK)]);
    result = layOut(typesetter);
  }
  return { result, undrawable: [...typesetter.undrawable] };
}

/** The fallback comes in one weight, so among heavier type its outlines are thickened. */
export const needsThickening = (face: Face, family: Family): boolean =>
  face.file === FALLBACK && family !== 'plain';
