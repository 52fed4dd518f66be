import { createPhotoPicker, type PhotoLibrary } from './photoPicker';

const JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0);
const PNG = Uint8Array.of(0x89, 0x50, 0x4e, 0x47);
const GIF = Uint8Array.of(0x47, 0x49, 0x46, 0x38);

function choosing(pictures: Uint8Array[], overrides: Partial<PhotoLibrary> = {}) {
  const copies = new Map(pictures.map((bytes, index) => [`file:///tmp/${index}`, bytes]));
  const saveJpeg = async (uri: string) => {
    copies.set(`${uri}.jpg`, JPEG);
    return `${uri}.jpg`;
  };
  const picker = createPhotoPicker({
    isDenied: async () => false,
    choose: async () => ({ assets: [...copies.keys()].map(uri => ({ uri })) }),
    crop: saveJpeg,
    toJpeg: saveJpeg,
    read: async uri => copies.get(uri)!,
    discard: async uri => void copies.delete(uri),
    ...overrides,
  });
  return { picker, copies };
}

test.each([
  [true, JPEG],
  [false, PNG],
])('a PNG logo with crop %s gives the right bytes and leaves no copy', async (crop, bytes) => {
  const { picker, copies } = choosing([PNG]);

  expect(await picker.pickLogo({ crop })).toEqual({ outcome: 'picked', photos: [bytes] });
  expect(copies.size).toBe(0);
});

test('photos come as JPEGs, within the limit even when the picker ignores it', async () => {
  const { picker, copies } = choosing([GIF, PNG, JPEG]);

  expect(await picker.pickPhotos(2)).toEqual({ outcome: 'picked', photos: [JPEG, JPEG] });
  expect(copies.size).toBe(0);
});

test.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'denied'],
] as const)('the picker answering %j is %s', async (response, outcome) => {
  const { picker } = choosing([], { choose: async () => response });

  expect(await picker.pickPhotos(3)).toEqual({ outcome });
});

test.each([
  ['E_PICKER_CANCELLED', 'cancelled'],
  ['E_NO_LIBRARY_PERMISSION', 'denied'],
])('the cropper rejecting with %s is %s', async (code, outcome) => {
  const { picker, copies } = choosing([PNG], { crop: () => Promise.reject({ code }) });

  expect(await picker.pickLogo({ crop: true })).toEqual({ outcome });
  expect(copies.size).toBe(0);
});

test.each([
  ['a GIF', choosing([GIF]), false],
  ['an empty file', choosing([new Uint8Array()]), false],
  ['a failed picker', choosing([], { choose: async () => ({ errorCode: 'others' }) }), false],
  ['a failed cropper', choosing([PNG], { crop: () => Promise.reject(new Error('memory')) }), true],
])('%s says what to choose instead', async (_, { picker }, crop) => {
  await expect(picker.pickLogo({ crop })).rejects.toThrow('Choose a JPEG or PNG');
});
