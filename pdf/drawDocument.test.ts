/** @jest-environment-options {"customExportConditions": ["react-native"]} */
import { runInNewContext } from 'node:vm';
import sharp from 'sharp';
import { draw, invoiceContent, quoteContent } from '../test/support/documents';
import { readPdf } from '../test/support/readPdf';
import { travelTo } from '../test/support/timeZone';

const MISSING_FROM_HERMES = ['WebAssembly', 'SharedArrayBuffer', 'Atomics', 'FinalizationRegistry'];
const ADDED_ON_A_PHONE = [
  'global',
  'setTimeout',
  'clearTimeout',
  'TextEncoder',
  'atob',
  'btoa',
  'structuredClone',
];

class Utf8OnlyDecoder extends TextDecoder {
  constructor(label = 'utf-8', options?: TextDecoderOptions) {
    if (!/^utf-?8$/i.test(label)) throw new RangeError(`Unknown encoding: ${label}`);
    super(label, options);
  }
}

async function withPhoneGlobals<Result>(run: () => Promise<Result>) {
  const language: string[] = runInNewContext('Object.getOwnPropertyNames(globalThis)');
  const kept = [
    ...language.filter(name => !MISSING_FROM_HERMES.includes(name)),
    ...ADDED_ON_A_PHONE,
  ];
  const original = Object.getOwnPropertyDescriptors(globalThis);
  for (const name of Object.keys(original)) {
    if (!kept.includes(name)) Reflect.deleteProperty(globalThis, name);
  }
  globalThis.TextDecoder = Utf8OnlyDecoder;
  try {
    return await run();
  } finally {
    Object.defineProperties(globalThis, original);
  }
}

test('with only the globals of Hermes and Expo, the file is the same as on Node', async () => {
  const swatch = () =>
    sharp({ create: { width: 8, height: 8, channels: 4, background: '#7B2D5B80' } });
  const images = { logo: await swatch().png().toBuffer(), photo: await swatch().jpeg().toBuffer() };
  const content = invoiceContent({
    business: { logoUrl: 'logo' },
    customer: { name: 'Łucja и Ελένη 🎂' },
    order: { photoUrl: 'photo' },
    paypalLink: 'https://paypal.me/żurek',
  });

  jest.resetModules();
  const { onPhone, buffer } = await withPhoneGlobals(async () => ({
    onPhone: await draw(content, images),
    buffer: typeof Buffer,
  }));
  jest.resetModules();

  expect(buffer).toBe('undefined');
  expect(onPhone.missingImages).toEqual([]);
  expect((await readPdf(onPhone.bytes)).text).toContain('Łucja и Ελένη');
  expect(onPhone).toEqual(await draw(content, images));
});

test('the same content gives the same bytes in any zone, whatever was drawn before', async () => {
  const content = quoteContent({ terms: 'Zoe’s office: 1⁄2 off' });
  jest.resetModules();
  travelTo('Pacific/Kiritimati');
  const first = await draw(content);

  jest.resetModules();
  travelTo('Pacific/Pago_Pago');
  await draw(invoiceContent({ terms: 'Żöë’s oﬃce ﬂour: ½\u00A0off' }));
  expect(await draw(content)).toEqual(first);
});
