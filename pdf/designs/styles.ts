import { PALETTES } from '../../theme/colours';
import type { Align, Block } from '../layout/marks';
import { text } from '../layout/textBlocks';
import type { TextStyle } from '../text/lines';

/** Paper is white whatever the phone's colour scheme. */
export const COLOURS = PALETTES.light;

const { ink, muted, brand } = COLOURS;

export const TYPE = {
  title: { family: 'serif', size: 30, leading: 32, colour: brand },
  total: { family: 'serif', size: 21, leading: 26, colour: brand },
  name: { family: 'serif', size: 19, leading: 23, colour: ink },
  item: { family: 'serif', size: 14.5, leading: 19, colour: ink },
  strong: { family: 'strong', size: 11.5, leading: 15.5, colour: ink },
  figure: { family: 'strong', size: 11, leading: 15.5, colour: ink },
  body: { family: 'plain', size: 11, leading: 15.5, colour: ink },
  description: { family: 'plain', size: 10.5, leading: 15, colour: muted },
  detail: { family: 'plain', size: 10, leading: 14, colour: muted },
  terms: { family: 'plain', size: 10, leading: 16, colour: muted, paragraphGap: 5 },
  footer: { family: 'plain', size: 8.5, leading: 12, colour: muted },
  caption: { family: 'strong', size: 8, leading: 12, colour: muted, tracking: 0.06 },
} satisfies Record<string, TextStyle>;

export const inColour = (style: TextStyle, colour: string): TextStyle => ({ ...style, colour });

export const caption = (label: string, align: Align = 'left', colour = muted): Block =>
  text(label.toUpperCase(), inColour(TYPE.caption, colour), align);
