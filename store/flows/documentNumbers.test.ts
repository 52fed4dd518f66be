import {
  listedOn,
  makeDraft,
  openBakeryWithEnquiries,
  sendDocument,
  syncBoth,
} from '../../test/support/paperwork';
import { aDocument } from '../../test/support/records';
import { discardDraft } from '../actions/documents';
import { selectSharesNumber } from '../selectors/documents';

test('two devices take the next numbers online, and different ones offline', async () => {
  const { phone, addPhone, server, order, other } = await openBakeryWithEnquiries();
  server.seed({ documents: [aDocument({ kind: 'invoice', number: 'INV-0041' })] });
  const tablet = await addPhone();
  const issueOnBoth = async () =>
    (
      await Promise.all([
        sendDocument(phone, order.id, 'invoice'),
        sendDocument(tablet, other.id, 'invoice'),
      ])
    ).map(({ number }) => number);

  expect(await issueOnBoth()).toEqual(['INV-0042', 'INV-0043']);
  await syncBoth(phone, tablet);
  phone.isOnline = tablet.isOnline = false;
  expect(await issueOnBoth()).toEqual(['INV-0044-A', 'INV-0044-B']);

  await syncBoth(phone, tablet);
  expect(listedOn(tablet, order.id)).toEqual(['INV-0042 replaced', 'INV-0044-A unpaid']);
  expect(listedOn(phone, other.id)).toEqual(['INV-0043 replaced', 'INV-0044-B unpaid']);
  expect((await makeDraft(phone, order.id, 'quote')).number).toBe('Q-0001');
});

test('an only phone needs no letter offline, and never reuses a discarded number', async () => {
  const { phone, order } = await openBakeryWithEnquiries();
  phone.isOnline = false;
  phone.act(discardDraft((await makeDraft(phone, order.id, 'quote')).id));
  await makeDraft(phone, order.id, 'quote');
  expect(listedOn(phone, order.id)).toEqual(['Q-0002 draft']);
});

test('a server that does not answer counts as being offline', async () => {
  const { phone, order } = await openBakeryWithEnquiries();
  phone.isOnline = false;
  phone.services.connectivity.isOnline = () => true;
  expect((await makeDraft(phone, order.id, 'quote')).number).toBe('Q-0001');
});

test('asking twice at once makes one draft', async () => {
  const { phone, order } = await openBakeryWithEnquiries();
  const [first, second] = await Promise.all([1, 2].map(() => makeDraft(phone, order.id, 'quote')));
  expect(second).toEqual(first);
  expect(listedOn(phone, order.id)).toEqual(['Q-0001 draft']);
});

test('drafts made for one order on two phones read as one, and go together', async () => {
  const { phone, addPhone, order } = await openBakeryWithEnquiries();
  const tablet = await addPhone();
  await makeDraft(phone, order.id, 'quote');
  phone.wait(1_000);
  await makeDraft(tablet, order.id, 'quote');
  await syncBoth(phone, tablet);
  expect(listedOn(phone, order.id)).toEqual(['Q-0001 draft']);

  await sendDocument(tablet, order.id, 'quote');
  await syncBoth(tablet, phone);
  expect(listedOn(phone, order.id)).toEqual(['Q-0001 awaiting']);
});

test('documents that share a number are both kept and flagged, until one is sent anew', async () => {
  const { phone, addPhone, order, other } = await openBakeryWithEnquiries();
  phone.isOnline = false;
  const tablet = await addPhone();
  const twins = [
    await sendDocument(phone, order.id, 'invoice'),
    await sendDocument(tablet, other.id, 'invoice'),
  ];
  const flags = () => twins.map(({ id }) => selectSharesNumber(phone.state, id));
  await syncBoth(phone, tablet);
  expect(twins.map(({ number }) => number)).toEqual(['INV-0001', 'INV-0001']);
  expect(flags()).toEqual([true, true]);

  await sendDocument(phone, order.id, 'invoice');
  expect(flags()).toEqual([false, false]);
});
