import { mergeUint8Arrays, type PDFDocument, type PDFImage } from '@cantoo/pdf-lib';

const SIGNATURE_BYTES = 8;
/** A chunk's length, name and checksum. */
const CHUNK_OVERHEAD = 12;
const RGB_COLOUR_TYPE = 2;

interface Chunk {
  name: string;
  data: Uint8Array;
}

const numberAt = (bytes: Uint8Array, at: number): number =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength).getUint32(at);

/** Throws for a file that is cut short or is no PNG. */
function chunksOf(bytes: Uint8Array): Chunk[] {
  const chunks: Chunk[] = [];
  let at = SIGNATURE_BYTES;
  while (chunks.at(-1)?.name !== 'IEND') {
    const length = numberAt(bytes, at);
    const name = String.fromCharCode(...bytes.subarray(at + 4, at + 8));
    chunks.push({ name, data: bytes.subarray(at + 8, at + 8 + length) });
    at += length + CHUNK_OVERHEAD;
  }
  return chunks;
}

/**
 * pdf-lib unpacks and repacks every pixel, which takes seconds for a screenshot. A PDF can hold an
 * opaque RGB picture just as PNG packed it, so only the other kinds go that way.
 */
export async function embedPng(
  pdf: PDFDocument,
  bytes: Uint8Array,
): Promise<Pick<PDFImage, 'ref' | 'width' | 'height'>> {
  const chunks = chunksOf(bytes);
  const named = (name: string): Uint8Array[] =>
    chunks.filter(chunk => chunk.name === name).map(chunk => chunk.data);
  const [header = new Uint8Array()] = named('IHDR');
  const [bitDepth, colourType, , , interlaced] = header.subarray(8);
  if (bitDepth !== 8 || colourType !== RGB_COLOUR_TYPE || interlaced || named('tRNS').length > 0) {
    return pdf.embedPng(bytes);
  }

  const width = numberAt(header, 0);
  const height = numberAt(header, 4);
  const stream = pdf.context.stream(mergeUint8Arrays(named('IDAT')), {
    Type: 'XObject',
    Subtype: 'Image',
    Width: width,
    Height: height,
    ColorSpace: 'DeviceRGB',
    BitsPerComponent: bitDepth,
    Filter: 'FlateDecode',
    DecodeParms: { Predictor: 15, Colors: 3, Columns: width },
  });
  return { ref: pdf.context.register(stream), width, height };
}
