import { demoPicture } from '../../dev/demo/stockDemo';
import { expect, test } from './support/fixtures';
import { seedEnquiry } from './support/orders';
import type { Phone } from './support/Phone';
import { openSettings } from './support/steps';

const DELETED = 'Your data has been deleted';

/** How much the phone's storage, folder, keychain and notifications hold. */
async function heldOn(phone: Phone) {
  const held = await phone.page.evaluate(async () => {
    const answer = <Result>(request: IDBRequest<Result>) =>
      new Promise<Result>(resolve => (request.onsuccess = () => resolve(request.result)));
    const count = async (name: string, store: string) => {
      const database = await answer(indexedDB.open(name));
      const keys = await answer(database.transaction(store).objectStore(store).getAllKeys());
      return keys.filter(key => typeof key === 'string').length;
    };
    const tokens = localStorage.getItem('tokens') ? 1 : 0;
    return [await count('storage', 'values'), await count('files', 'files'), tokens];
  });
  return [...held, (await phone.state()).scheduled.length];
}

async function deleteEverything(phone: Phone) {
  await phone.tap('I understand this can’t be undone');
  await phone.tap('Delete everything');
  await phone.dialog.tap('Delete for good');
}

test('everything can be exported offline after the trial', async ({ baker }) => {
  await seedEnquiry(baker, { notes: '=1+1\nCrème' });
  await baker.endTrialIn(-1);
  const phone = await baker.openPhone();
  await phone.set({ offline: true });
  await openSettings(phone, 'Export my data');
  const exported = async (control: string, name: RegExp) => {
    await expect(phone.control('Export everything')).toBeEnabled();
    await phone.tap(control);
    return (await phone.sharedFile(name)).bytes.toString();
  };

  expect(await exported('Orders', /orders-.*\.csv$/)).toMatch(
    /^\uFEFFDue date,.*\r\n.*Priya Raman,Lemon drizzle,Enquiry,GBP,60,.*"'=1\+1\nCrème"/,
  );
  expect(await exported('Payments', /payments-.*\.csv$/)).toMatch(/^\uFEFFDate,.*\r\n$/);
  expect(await exported('Customers', /customers-.*\.csv$/)).toContain('Priya Raman,07700 900123');
  expect(JSON.parse(await exported('Export everything', /\.json$/))).toMatchObject({
    account: { email: baker.account.email },
    orders: [{ title: 'Lemon drizzle', notes: '=1+1\nCrème' }],
  });
});

test('deleting needs a connection and two yeses, and clears both phones', async ({ baker }) => {
  await seedEnquiry(baker, { status: 'confirmed' });
  await baker.updateBusiness({ logoUrl: await baker.seedPhoto(await demoPicture('logo')) });
  await baker.endTrialIn(-1);
  const [phone, tablet] = [await baker.openPhone(), await baker.openPhone()];
  for (const device of [phone, tablet]) {
    await device.tap('Business');
    await expect.poll(() => heldOn(device)).not.toContain(0);
    await device.set({ offline: true });
  }

  await openSettings(phone, 'Delete my data');
  await expect(phone.text(/Connect to delete/)).toBeVisible();
  await expect(phone.control('Export a copy first')).toBeVisible();
  await phone.set({ offline: false });
  await expect(phone.control('Delete everything')).toBeDisabled();
  await deleteEverything(phone);
  await expect(phone.text(DELETED)).toBeVisible();
  await expect(baker.onServer('orders')).rejects.toMatchObject({
    reply: { code: 'account_deleted' },
  });

  await tablet.set({ offline: false });
  await expect(tablet.text(DELETED)).toBeVisible();
  for (const device of [phone, tablet])
    await expect.poll(() => heldOn(device)).toEqual([0, 0, 0, 0]);
});

test('a deletion whose answer is lost still clears the phone', async ({ baker }) => {
  const phone = await baker.openPhone();
  await phone.page.route('**/me', async route => {
    await route.fetch();
    await route.abort();
  });
  await openSettings(phone, 'Delete my data');
  await deleteEverything(phone);
  await expect(phone.text(DELETED)).toBeVisible();
});
