import { moved, tie, type Block, type Mark, type Picture, type Size, type Surface } from './marks';

/** Stands for a part that a document does not have. */
export const nothing: Block = () => ({ height: 0, marks: [] });

/** One under another. An empty block takes no gap. */
export const stack =
  (gap: number, blocks: Block[]): Block =>
  (width, typesetter) => {
    const boxes = blocks.map(block => block(width, typesetter)).filter(box => box.height > 0);
    let y = 0;
    const marks = boxes.flatMap(box => {
      const top = y;
      y += box.height + gap;
      return moved(box.marks, 0, top);
    });
    return { height: Math.max(0, y - gap), marks };
  };

/** Side by side. Columns with no width of their own share what is left. */
export const columns =
  (
    gap: number,
    cells: { block: Block; width?: number }[],
    align: 'top' | 'middle' = 'top',
  ): Block =>
  (width, typesetter) => {
    const taken = cells.reduce((sum, cell) => sum + (cell.width ?? 0) + gap, -gap);
    const share = (width - taken) / cells.filter(cell => cell.width === undefined).length;
    let x = 0;
    const boxes = cells.map(({ block, width: cellWidth = share }) => {
      const left = x;
      x += cellWidth + gap;
      return { left, ...block(cellWidth, typesetter) };
    });
    const height = Math.max(0, ...boxes.map(box => box.height));
    const marks = boxes.flatMap(box =>
      moved(box.marks, box.left, align === 'middle' ? (height - box.height) / 2 : 0),
    );
    return { height, marks };
  };

/** The first of the choices that is no taller than `height`, or else the last. */
export const firstWithin =
  (height: number, [first = nothing, ...others]: Block[]): Block =>
  (width, typesetter) => {
    const box = first(width, typesetter);
    return box.height <= height || others.length === 0
      ? box
      : firstWithin(height, others)(width, typesetter);
  };

export const padded =
  (sides: number, ends: number, block: Block): Block =>
  (width, typesetter) => {
    const box = block(width - 2 * sides, typesetter);
    if (box.height === 0) return box;
    return { height: box.height + 2 * ends, marks: moved(box.marks, sides, ends) };
  };

/** Lays a mark of the block's own size under it. */
const backed =
  (block: Block, markFor: (size: Size) => Mark): Block =>
  (width, typesetter) => {
    const { height, marks } = block(width, typesetter);
    return { height, marks: height > 0 ? [markFor({ width, height }), ...marks] : [] };
  };

export const panel = (surface: Surface, block: Block): Block =>
  backed(block, size => ({ kind: 'shape', x: 0, y: 0, ...size, ...surface }));

/** A panel at the head of the first page, whose colour runs off the edges of the paper. */
export const banner = (fill: string, margin: number, block: Block): Block =>
  backed(block, ({ width, height }) => ({
    kind: 'shape',
    x: -margin,
    y: -margin,
    width: width + 3 * margin,
    height: height + margin,
    fill,
  }));

export const linked = (url: string, block: Block): Block =>
  backed(block, size => ({ kind: 'link', x: 0, y: 0, ...size, url }));

const TALLEST_KEPT_WHOLE = 260;

/** Moves whole to the next page, unless it is so tall that this would leave a large hole. */
export const together = (block: Block): Block =>
  backed(block, ({ height }) => tie(0, height <= TALLEST_KEPT_WHOLE ? height : 0));

/** A heading that is never left at the foot of a page, nor printed over nothing. */
export const headed =
  (gap: number, heading: Block, body: Block): Block =>
  (width, typesetter) => {
    const below = body(width, typesetter);
    const firstLine = below.marks.find(mark => mark.kind === 'text');
    if (!firstLine) return nothing(width, typesetter);
    const above = heading(width, typesetter);
    const top = above.height + gap;
    return {
      height: top + below.height,
      marks: [
        tie(0, top + firstLine.y + firstLine.height),
        ...above.marks,
        ...moved(below.marks, 0, top),
      ],
    };
  };

/** Stays on the same page as whatever starts within `gap` below it. */
export const keptWithNext = (gap: number, block: Block): Block =>
  backed(block, ({ height }) => tie(0, height + gap + 1));

export const space =
  (height: number): Block =>
  () => ({ height, marks: [] });

export const rule = (fill: string, thickness = 0.75): Block => panel({ fill }, space(thickness));

export function fitWithin(size: Size, bounds: Size): Size {
  const scale = Math.min(bounds.width / size.width, bounds.height / size.height);
  return { width: size.width * scale, height: size.height * scale };
}

/** The whole picture, as large as fits: never cropped or stretched. */
export const framed =
  (picture: Picture, maxHeight: number, radius: number): Block =>
  width => {
    const size = fitWithin(picture, { width, height: maxHeight });
    return {
      height: size.height,
      marks: [{ kind: 'picture', x: 0, y: 0, ...size, picture, radius }],
    };
  };
