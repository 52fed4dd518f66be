import { RefusedError, UnreachableError } from '../../services/api';
import { addCustomers, damage, fillDisk } from '../../test/support/faults';
import { openTestBakery } from '../../test/support/phone';
import { A_PHOTO } from '../../test/support/photo';
import { anOrder } from '../../test/support/records';
import { addOrderPhotos } from '../actions/orders';
import { sendAgain } from '../flows/unsent';
import { keepPhoto } from '../media';
import { selectSyncStanding } from '../selectors/sync';

const order = anOrder();

async function addPhoto(phone) {
  const { url } = await phone.store.dispatch(keepPhoto(A_PHOTO));
  phone.act(addOrderPhotos(order.id, [url]));
  return url.replace('/media/', '');
}

async function openWithPhoto() {
  const bakery = await openTestBakery({ orders: [order] });
  const { media } = bakery.phone.services.api;
  const { upload } = media;
  return {
    ...bakery,
    upload,
    uploads: jest.spyOn(media, 'upload'),
    first: await addPhoto(bakery.phone),
  };
}

test('a failed upload stays queued through a restart', async () => {
  const { phone, server, uploads, first } = await openWithPhoto();
  uploads.mockRejectedValueOnce(new UnreachableError());
  await phone.sync();
  expect([selectSyncStanding(phone.state), server.photos.size]).toEqual(['unreachable', 0]);
  phone.restart();
  await phone.sync();
  expect([selectSyncStanding(phone.state), server.photos.get(first)]).toEqual(['synced', A_PHOTO]);
});

test('a photo that always fails holds up no other', async () => {
  const { phone, server, upload, uploads, first } = await openWithPhoto();
  const second = await addPhoto(phone);
  uploads.mockImplementation((id, file) =>
    id === first ? Promise.reject(new UnreachableError()) : upload(id, file),
  );
  await phone.sync();
  await phone.sync();
  expect([...server.photos.keys()]).toEqual([second]);
  expect(phone.state.sync.uploads).toEqual([{ mediaId: first, refusal: null }]);
});

test('a photo that the server refuses is kept, with the reason, until the baker retries', async () => {
  const { phone, server, uploads, first } = await openWithPhoto();
  const message = 'Choose a JPEG or PNG.';
  uploads.mockRejectedValueOnce(
    new RefusedError({ statusCode: 415, code: 'unsupported_image', message }),
  );
  await phone.sync();
  await phone.sync();
  expect(phone.state.sync.uploads).toEqual([{ mediaId: first, refusal: message }]);
  phone.store.dispatch(sendAgain(phone.state.sync.uploads));
  await phone.sync();
  expect(server.photos.has(first)).toBe(true);
});

test('what is saved during one upload goes before the next', async () => {
  const { phone, server, uploads } = await openWithPhoto();
  await addPhoto(phone);
  uploads
    .mockImplementationOnce(async () => void phone.act(addCustomers('Ada')))
    .mockRejectedValueOnce(new UnreachableError());
  await phone.sync();
  expect(server.records.customers).toMatchObject([{ name: 'Ada' }]);
});

test('a full disk refuses a photo', async () => {
  const { phone } = await openTestBakery();
  fillDisk(phone);
  expect(await phone.store.dispatch(keepPhoto(A_PHOTO))).toMatchObject({ reason: 'diskFull' });
});

test('after a restore, only the photos that the backup lacked are uploaded again', async () => {
  const { phone, addPhone, server, uploads, first } = await openWithPhoto();
  await phone.sync();
  const restore = server.backUp();
  const second = await addPhoto(phone);
  await phone.sync();
  const tablet = await addPhone();
  restore();
  uploads.mockClear();
  await tablet.sync();
  await phone.sync();
  expect([...server.photos.keys()]).toEqual([first, second]);
  expect(uploads).toHaveBeenCalledTimes(1);
  expect([phone, tablet].map(({ state }) => selectSyncStanding(state))).toEqual([
    'synced',
    'synced',
  ]);
});

test('an unreadable list of uploads strands no photo, even once it is overwritten', async () => {
  const { phone, server, first } = await openWithPhoto();
  damage(phone, '/uploads');
  const second = await addPhoto(phone);
  phone.restart();
  await phone.sync();
  expect(new Set(server.photos.keys())).toEqual(new Set([first, second]));
});
