import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { LIMITS } from '../../../shared/limits';
import { useServer } from '../../test/harness';
import type { Phone } from '../../test/phone';
import { aJpeg, aPicture } from '../../test/samples';

const server = useServer();
let phone: Phone;
beforeAll(async () => {
  phone = await server.signIn();
});

async function store(bytes: Buffer, id = randomUUID()) {
  await phone.upload(bytes, id).expect(201, { url: `/media/${id}` });
  const { body, type } = await phone.get(`/media/${id}`).expect(200);
  return { type, ...(await sharp(body).metadata()) };
}

const aJpegOfSize = async (bytes: number) => Buffer.concat([await aJpeg()], bytes);

async function aJpegClaiming(width: number, height: number, progressive = false) {
  const jpeg = await aPicture().jpeg({ progressive }).toBuffer();
  const frame = jpeg.indexOf(progressive ? 'ffc2' : 'ffc0', 0, 'hex');
  jpeg.writeUInt16BE(height, frame + 5);
  jpeg.writeUInt16BE(width, frame + 7);
  return jpeg;
}

it('stores a camera’s photo upright, smaller, and without where it was taken', async () => {
  const taken = await aPicture(4_000, 3_000)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 22/1 52/1' } })
    .jpeg()
    .toBuffer();
  const stored = await store(taken);
  expect(stored).toMatchObject({ type: 'image/jpeg', width: 1_200, height: 1_600 });
  expect(stored.exif).toBeUndefined();
});

it('goes by the bytes, not the name, and keeps a logo’s transparency and size', async () => {
  const logo = await aPicture(512, 512).ensureAlpha(0.5).png().toBuffer();
  expect(await store(logo)).toMatchObject({ type: 'image/png', hasAlpha: true, width: 512 });
});

it('keeps the first photo sent under an id', async () => {
  const id = randomUUID();
  const jpeg = await aJpeg();
  const [first] = await Promise.all([store(jpeg, id), store(jpeg, id)]);
  expect(await store(await aPicture(9, 9).png().toBuffer(), id)).toEqual(first);
});

it('picks an id for a photo sent without one', async () => {
  const sending = phone.call('post', '/media').attach('file', await aJpeg(), 'cake.jpg');
  await phone.get((await sending.expect(201)).body.url).expect(200);
});

it('takes a photo of exactly the limit', async () => {
  await phone.upload(await aJpegOfSize(LIMITS.photoBytes)).expect(201);
});

it('takes a 50-megapixel phone photo', async () => {
  const taken = await aPicture(8_160, 6_144).jpeg({ optimiseCoding: false }).toBuffer();
  expect(await store(taken)).toMatchObject({ width: 1_600 });
});

it.each([
  ['text named .jpg', async () => Buffer.from('a cake'), 415, 'Choose a JPEG or PNG photo.'],
  ['another format', () => aPicture().webp().toBuffer(), 415, 'Choose a JPEG or PNG photo.'],
  [
    'half a photo',
    async () => (await aPicture(900, 900).jpeg().toBuffer()).subarray(0, 2_000),
    415,
    'That photo is damaged and couldn’t be opened.',
  ],
  [
    'one byte too many',
    () => aJpegOfSize(LIMITS.photoBytes + 1),
    413,
    'Choose a photo of at most 5 MB.',
  ],
  [
    'too many pixels',
    () => aJpegClaiming(20_000, 20_000),
    413,
    'Choose a photo of at most 120 megapixels.',
  ],
  [
    'too many progressive pixels',
    () => aJpegClaiming(6_000, 6_000, true),
    413,
    'Choose a photo of at most 26 megapixels.',
  ],
  [
    'too many 16-bit pixels',
    () => aPicture(4_400, 3_000).toColourspace('grey16').png({ compressionLevel: 1 }).toBuffer(),
    413,
    'Choose a photo of at most 13 megapixels.',
  ],
  [
    'too long a side',
    () => aPicture(20_001, 1).png().toBuffer(),
    413,
    'Choose a photo of at most 20,000 pixels along each side.',
  ],
])('refuses %s', async (_case, make, status, message) => {
  const id = randomUUID();
  expect((await phone.upload(await make(), id).expect(status)).body.message).toBe(message);
  await phone.get(`/media/${id}`).expect(404);
});

it('takes only a UUID for an id', async () => {
  await phone.upload(await aJpeg(), '../logo').expect(400);
  await phone.get('/media/..%2Flogo').expect(400);
});
