import { randomUUID } from 'node:crypto';
import { escapeExpression } from 'handlebars';
import { LIMITS } from '../../../shared/limits';
import { PALETTES } from '../../../theme/colours';
import { ANSWERS, BookingForm, type Photos } from '../../test/bookings';
import { useServer } from '../../test/harness';
import { aJpeg, aPicture } from '../../test/samples';

const MARKUP = '"><script>alert(1)</script></textarea>{{x}}';
const HEIC = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic');

const server = useServer();
let form: BookingForm;
beforeAll(async () => {
  form = await BookingForm.open(server);
});

const errorsOn = (page: string) =>
  Object.fromEntries([...page.matchAll(/id="(\w+)-error">([^<]+)/g)].map(match => match.slice(1)));

describe('the form', () => {
  it('has a link preview, and may load nothing from another host', async () => {
    const { text, headers } = await form.get().expect(200);
    expect(text).toContain('<meta property="og:title" content="Order a cake from Rye &amp; Rose">');
    expect(headers['content-security-policy']).toMatch(/^default-src 'none'/);
    expect(headers['content-security-policy']).not.toMatch(/unsafe|https?:|\*/);
    expect(headers['set-cookie']).toBeUndefined();
  });

  it('is in the app’s colours, light and dark', async () => {
    const { text } = await server.http.get('/b/assets/theme.css');
    const [light, dark] = text
      .split('@media')
      .map(rules =>
        Object.fromEntries(
          [...rules.matchAll(/--([\w-]+): (#\w+)/g)].map(([, name, value]) => [
            name!.replace(/-(\w)/, (_dash, letter) => letter.toUpperCase()),
            value!.toUpperCase(),
          ]),
        ),
      );
    expect(dark).toHaveProperty('brandTint');
    expect(PALETTES).toMatchObject({ light, dark });
  });

  it('opens from a link typed in capitals or copied with its full stop', async () => {
    await server.http.get(`${form.path.toUpperCase()}.`).expect(200, /Send enquiry/);
    await server.http.get('/b/nobody').expect(404, /We can’t find that page/);
  });

  it('makes only the current logo public', async () => {
    const own = await BookingForm.open(server);
    const [first, second] = [randomUUID(), randomUUID()];
    await own.setUp({ logoUrl: `/media/${first}` });
    expect((await own.get()).text).not.toContain('/logo');

    await own.phone.upload(await aJpeg(), first);
    await own.phone.upload(await aPicture().png().toBuffer(), second);
    await own.get().expect(/<img class="logo"/);
    await own.get(`/logo?v=${second}`).expect(200).expect('Content-Type', 'image/jpeg');
    await own.setUp({ logoUrl: `/media/${second}` });
    await own.get('/logo').expect(200).expect('Content-Type', 'image/png');
    await own.setUp({ logoUrl: null });
    await own.get('/logo').expect(404);
  });

  it.each([
    ['turned off', (own: BookingForm) => own.setUp({ bookingEnabled: false })],
    ['not set up', (own: BookingForm) => own.setUp({ name: '' })],
    ['past its trial', (own: BookingForm) => server.endTrial(own.phone)],
  ])('takes no bookings when %s', async (_case, close) => {
    const own = await BookingForm.open(server);
    await close(own);
    expect((await own.get().expect(200, /Not taking bookings/)).text).not.toContain('<form');
    await own.send().expect(403, /Not taking bookings.*wasn’t sent/s);
    expect(await own.orders()).toEqual([]);
  });
});

describe('a refused form', () => {
  afterEach(async () => expect(await form.orders()).toEqual([]));

  it('says what is wrong beside each field', async () => {
    const wrong = { name: ' ', contact: 'lucja@example', eventDate: '2999-02-30' };
    const { text } = await form.send(wrong).expect(400);
    expect(errorsOn(text)).toEqual({
      name: 'Enter your name.',
      contact: 'Enter a full email address or phone number.',
      eventDate: 'Choose the date of your event.',
    });
    expect(text).not.toContain('attach your photos again');
  });

  it('gives back markup and very long answers whole, as text', async () => {
    const own = await BookingForm.open(server, { name: MARKUP });
    const long = MARKUP.repeat(1_000);
    const names = Object.keys(ANSWERS);
    const { text } = await own
      .send(Object.fromEntries(names.map(name => [name, long])), { '<script>.jpg': HEIC })
      .expect(400);
    expect(text).not.toContain('<script>');
    expect(text.split(escapeExpression(long))).toHaveLength(names.length + 1);
    expect(errorsOn(text)).toMatchObject({
      name: 'Use at most 200 characters.',
      designNotes: 'Use at most 5,000 characters.',
    });
  });

  it.each<[string, (jpeg: Buffer) => Photos]>([
    ['Choose at most 3 photos.', jpeg => ({ a: jpeg, b: jpeg, c: jpeg, d: jpeg })],
    [
      'We couldn’t use “big.jpg”. Choose a photo of at most 5 MB.',
      jpeg => ({ 'big.jpg': Buffer.concat([jpeg], LIMITS.photoBytes * 1.2), 'fine.jpg': jpeg }),
    ],
    [
      'We couldn’t use “gâteau.jpg”. Choose a JPEG or PNG photo.',
      () => ({ 'gâteau.jpg': Buffer.from('text') }),
    ],
    ['We couldn’t use “IMG_1.HEIC”. Choose a JPEG or PNG photo.', () => ({ 'IMG_1.HEIC': HEIC })],
  ])('keeps what was typed after the photos, and says: %s', async (message, photosOf) => {
    const { text } = await form.send({}, photosOf(await aJpeg())).expect(400);
    expect(errorsOn(text)).toEqual({ photos: message });
    expect(text).toContain('Please attach your photos again.');
    for (const answer of Object.values(ANSWERS))
      expect(text).toMatch(new RegExp(`(value="|>)${answer}["<]`));
  });
});
