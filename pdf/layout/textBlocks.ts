import { wrap, type Line, type TextStyle } from '../text/lines';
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
    const { leading } = style;
    const marks: Mark[] = [];
    let y = 0;
    for (const lines of content.trim() ? wrap(content, style, width, typesetter) : []) {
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
