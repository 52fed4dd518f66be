import { wrap, type Line, type TextStyle } from '../text/lines';
import { firstWithin } from './blocks';
import { indentFor, tie, type Align, type Block, type Mark } from './marks';

const lineMark = ({ glyphs, width }: Line, style: TextStyle, x: number, y: number): Mark => ({
  kind: 'text',
  x,
  y,
  width,
  height: style.leading,
  glyphs,
  style,
});

/** Wrapped text. A page break never strands the first or last line of a paragraph. */
export const text =
  (content: string, style: TextStyle, align: Align = 'left'): Block =>
  (width, typesetter) => {
    const { leading, paragraphGap = 0 } = style;
    const marks: Mark[] = [];
    let y = 0;
    let gap = 0;
    for (const lines of content.trim() ? wrap(content, style, width, typesetter) : []) {
      y += gap;
      gap = lines.length > 1 ? paragraphGap : 0;
      if (lines.length > 1) {
        marks.push(tie(y, 2 * leading), tie(y + (lines.length - 2) * leading, 2 * leading));
      }
      for (const line of lines) {
        const x = indentFor(align, width - line.width);
        if (line.glyphs.length > 0) marks.push(lineMark(line, style, x, y));
        y += leading;
      }
    }
    return { height: y, marks };
  };

const HEADING_SCALES = [1, 0.85, 0.72];

/** Large type that steps down in size when it would run past two lines. */
export const heading = (content: string, style: TextStyle, align?: Align): Block =>
  firstWithin(
    2 * style.leading,
    HEADING_SCALES.map(scale =>
      text(content, { ...style, size: style.size * scale, leading: style.leading * scale }, align),
    ),
  );

/** One line, such as an amount, that shrinks to fit where other text would wrap. */
export const unbroken =
  (content: string, style: TextStyle, align: Align): Block =>
  (width, typesetter) => {
    const line = wrap(content, style, Infinity, typesetter)[0]?.[0];
    if (!line?.width) return { height: style.leading, marks: [] };
    const scale = Math.min(1, width / line.width);
    const fitted = { ...line, width: line.width * scale };
    const x = indentFor(align, width - fitted.width);
    return {
      height: style.leading,
      marks: [lineMark(fitted, { ...style, size: style.size * scale }, x, 0)],
    };
  };
