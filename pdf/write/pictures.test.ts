import { PDFDocument } from '@cantoo/pdf-lib';
import sharp from 'sharp';
import { draw, quoteContent } from '../../test/support/documents';
import { readFont } from '../../test/support/standIns';
import { readPdf } from '../../test/support/readPdf';
import { drawDocument } from '../drawDocument';
import { uprightMatrix } from './jpeg';
import { embedPictures } from './pictures';

const illustrated = quoteContent({ business: { logoUrl: 'logo' }, order: { photoUrl: 'photo' } });

const speckled = (width: number, height: number) =>
  sharp(
    Uint8Array.from({ length: width * height * 3 }, (_, index) => 100 + ((index * index) % 41)),
    { raw: { width, height, channels: 3 } },
  );

test('a JPEG logo replaces the monogram, and with a PNG photo the file stays small', async () => {
  const logo = await speckled(512, 512).jpeg().toBuffer();
  const photo = await speckled(30, 90).png().toBuffer();
  const { bytes, missingImages } = await draw(illustrated, { logo, photo });
  expect(missingImages).toEqual([]);
  expect(Buffer.from(bytes).includes(logo)).toBe(true);
  expect((await readPdf(bytes)).text).toMatch(/^Wren & Whisk/);
  expect(bytes.length).toBeLessThan(150_000);
});

test('an opaque PNG goes in as it was packed', async () => {
  const photo = await speckled(30, 90).png().toBuffer();
  const start = photo.indexOf('IDAT') + 4;
  const packed = photo.subarray(start, start + photo.readUInt32BE(start - 8));
  expect(Buffer.from((await draw(illustrated, { photo })).bytes).includes(packed)).toBe(true);
});

test.each([
  ['absent', async () => null],
  ['unreachable', () => Promise.reject(new Error('Offline'))],
  ['empty', async () => new Uint8Array()],
  ['in another format', () => speckled(8, 8).webp().toBuffer()],
  ['half a JPEG', async () => (await speckled(200, 200).jpeg().toBuffer()).subarray(0, 2000)],
  ['half a PNG', async () => (await speckled(200, 200).png().toBuffer()).subarray(0, 200)],
])('a picture that is %s is reported and left out', async (_, readImage) => {
  const drawn = await drawDocument(illustrated, { readFont, readImage });
  expect(drawn.missingImages).toEqual(['logo', 'photo']);
  expect(drawn.bytes).toEqual((await draw(quoteContent())).bytes);
});

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'a photo with EXIF orientation %i is turned upright',
  async orientation => {
    const whiteAtTopLeft = await sharp({
      create: { width: 8, height: 8, channels: 3, background: 'white' },
    })
      .extend({ right: 24, bottom: 8, background: 'black' })
      .withMetadata({ orientation })
      .jpeg()
      .toBuffer();
    const upright = await sharp(whiteAtTopLeft)
      .autoOrient()
      .greyscale()
      .raw()
      .toBuffer({ resolveWithObject: true });
    const { width, height } = upright.info;

    const { pictures } = await embedPictures(
      await PDFDocument.create(),
      async () => whiteAtTopLeft,
      {
        logo: null,
        photo: 'photo',
      },
    );
    expect([pictures.photo!.width, pictures.photo!.height]).toEqual([width, height]);

    const [, , c, d, e, f] = uprightMatrix(pictures.photo!.orientation);
    const corner = { column: (c + e) * (width - 1), row: (1 - d - f) * (height - 1) };
    expect(upright.data[corner.row * width + corner.column]).toBeGreaterThan(200);
  },
);
