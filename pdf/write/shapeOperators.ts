import {
  appendBezierCurve,
  clip,
  closePath,
  concatTransformationMatrix,
  drawObject,
  endPath,
  fill,
  lineTo,
  moveTo,
  rgb,
  setFillingColor,
  setLineWidth,
  setStrokingColor,
  stroke,
  type PDFName,
  type PDFOperator,
  type RGB,
} from '@cantoo/pdf-lib';
import type { Area, PictureMark, ShapeMark } from '../layout/marks';
import { uprightMatrix } from './jpeg';

const BORDER_WIDTH = 0.75;
/** How far from a corner a Bézier handle sits to draw a quarter circle, as a share of the radius. */
const HANDLE = 0.4477;

export function colourOf(hex: string): RGB {
  const channel = (start: number): number => parseInt(hex.slice(start, start + 2), 16) / 255;
  return rgb(channel(1), channel(3), channel(5));
}

function outline({ x, y, width, height }: Area, wantedRadius = 0): PDFOperator[] {
  const radius = Math.min(wantedRadius, width / 2, height / 2);
  const handle = radius * HANDLE;
  const right = x + width;
  const top = y + height;
  if (radius === 0) {
    return [moveTo(x, y), lineTo(right, y), lineTo(right, top), lineTo(x, top), closePath()];
  }
  return [
    moveTo(x + radius, y),
    lineTo(right - radius, y),
    appendBezierCurve(right - handle, y, right, y + handle, right, y + radius),
    lineTo(right, top - radius),
    appendBezierCurve(right, top - handle, right - handle, top, right - radius, top),
    lineTo(x + radius, top),
    appendBezierCurve(x + handle, top, x, top - handle, x, top - radius),
    lineTo(x, y + radius),
    appendBezierCurve(x, y + handle, x + handle, y, x + radius, y),
    closePath(),
  ];
}

export function shapeOperators(mark: ShapeMark): PDFOperator[] {
  const path = outline(mark, mark.radius);
  return [
    ...(mark.fill ? [setFillingColor(colourOf(mark.fill)), ...path, fill()] : []),
    ...(mark.border
      ? [setStrokingColor(colourOf(mark.border)), setLineWidth(BORDER_WIDTH), ...path, stroke()]
      : []),
  ];
}

export const pictureOperators = (mark: PictureMark, name: PDFName): PDFOperator[] => [
  ...outline(mark, mark.radius),
  clip(),
  endPath(),
  concatTransformationMatrix(mark.width, 0, 0, mark.height, mark.x, mark.y),
  concatTransformationMatrix(...uprightMatrix(mark.picture.orientation)),
  drawObject(name),
];
