import { RefusedError } from '../../services/api';
import { explainRejection } from '../../shared/sync/subjects';
import { HOUR_MS, MINUTE_MS } from '../../shared/time/days';
import { openTestBakery } from '../../test/support/phone';
import { aCustomer, anIngredient, anOrder } from '../../test/support/records';
import { addOrderPhotos, confirmOrder } from '../actions/orders';
import { editIngredient } from '../actions/pantry';
import { keepPhoto } from '../media';
import { selectSyncStanding } from '../selectors/sync';
import { selectLastSynced, selectPhotoName, selectRejectedSubject } from '../selectors/syncDetail';
import { dropPhoto, listWaiting, sendAgain } from './unsent';

const priya = aCustomer();
const flour = anIngredient();
const order = anOrder({ customerId: priya.id, dueAt: '2027-02-01T12:00:00.000Z' });
const openBakery = () =>
  openTestBakery({ customers: [priya], ingredients: [flour], orders: [order] });

test('what is waiting is listed by order and item, newest first', async () => {
  const { phone } = await openBakery();
  phone.act(confirmOrder(order.id));
  phone.act(editIngredient(flour.id, { packPrice: '3' }));
  expect(phone.store.dispatch(listWaiting())).toMatchObject([
    { subject: { name: 'Flour' }, parts: ['Ingredient'] },
    { subject: { name: 'Lemon drizzle' }, parts: ['Order', 'Reminder'] },
  ]);
});

test('the last sync is told by the server’s clock, however wrong the phone’s', async () => {
  const { phone } = await openBakery();
  phone.clockErrorMs = 2 * HOUR_MS;
  await phone.sync();
  const after = (milliseconds: number) => {
    phone.wait(milliseconds);
    return selectLastSynced(phone.state);
  };
  expect([0, 12 * MINUTE_MS, 24 * HOUR_MS].map(after)).toEqual([
    'Just now',
    '12 min ago',
    'Yesterday, 10:00',
  ]);
});

test('a rejected record is named, outlives a restart, and goes when it is tried again', async () => {
  const { phone, server } = await openBakery();
  const { sync } = phone.services.api;
  const rejection = { table: 'ingredients', id: flour.id, reason: 'packPrice: Too high' };
  const refusal = { ...(await sync.push({ changes: {} })), rejected: [rejection] };
  jest.spyOn(sync, 'push').mockResolvedValueOnce(refusal);
  phone.act(editIngredient(flour.id, { packPrice: '3' }));
  await phone.sync();
  phone.restart();

  expect(selectSyncStanding(phone.state)).toBe('needsFixing');
  expect(selectRejectedSubject(phone.state, rejection)).toMatchObject({ name: 'Flour' });
  expect(explainRejection(rejection)).toBe('Ingredient, pack price: Too high');

  phone.store.dispatch(sendAgain([rejection]));
  await phone.sync();
  expect(selectSyncStanding(phone.state)).toBe('synced');
  expect(server.records.ingredients).toMatchObject([{ packPrice: '3' }]);
});

test('a refused photo is tried again only when asked, and dropping it takes it off its order', async () => {
  const { phone, server } = await openBakery();
  const upload = jest
    .spyOn(phone.services.api.media, 'upload')
    .mockRejectedValue(
      new RefusedError({ statusCode: 415, code: 'unsupported_image', message: 'Not a photo' }),
    );
  const kept = await phone.store.dispatch(keepPhoto(new Uint8Array(8)));
  const url = kept.ok ? kept.url : '';
  phone.act(addOrderPhotos(order.id, [url]));
  await phone.sync();
  await phone.sync();
  expect(upload).toHaveBeenCalledTimes(1);
  expect(selectPhotoName(phone.state, url)).toBe('Photo for Lemon drizzle');

  phone.store.dispatch(sendAgain(phone.state.sync.uploads));
  await phone.sync();
  expect(upload).toHaveBeenCalledTimes(2);

  phone.store.dispatch(dropPhoto(phone.state.sync.uploads[0]!.mediaId));
  await phone.sync();
  expect(selectSyncStanding(phone.state)).toBe('synced');
  expect(server.records.orders).toMatchObject([{ referencePhotoUrls: [] }]);
});
