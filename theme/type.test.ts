import { create } from '@cantoo/fontkit';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { FONTS } from './type';

const REFERENCES = ['20-45-77', '07700-900123', 'rye-3x7k', '3x', '2 x 400g', 'INV-0042', '14:00'];

test.each(Object.values(FONTS))('%s draws numbers and links letter for letter', family => {
  const font = create(readFileSync(join(__dirname, '../assets/fonts', `${family}.ttf`)));
  const ids = glyphs => glyphs.map(({ id }) => id);

  for (const text of REFERENCES) {
    expect(ids(font.layout(text).glyphs)).toEqual(ids(font.glyphsForString(text)));
  }
});
