import isEqual from 'fast-deep-equal';
import type { Changes } from '../../shared/records/tables';
import { groupChanges, keyOf, type Change } from '../../shared/sync/changes';
import { finishLoading } from '../../store/persistence/finishLoading';
import { listRecords } from '../../store/persistence/savedTables';
import { selectSharesNumber } from '../../store/selectors/documents';
import { selectOrder } from '../../store/selectors/orders';
import { selectStock } from '../../store/selectors/stock';
import { selectUnsentCount } from '../../store/selectors/sync';
import { selectLive, selectRecord } from '../../store/tables/views';
import { USED } from './bakery';
import type { Device } from './device';
import { saysTheSame } from './ledger';
import { expectedStock, live } from './stock';
import type { World } from './world';

function check(holds: unknown, promise: string, detail: string): asserts holds {
  if (!holds) throw new Error(`${promise}: ${detail}`);
}

/** What must hold on a device at every moment. */
export function checkDevice({ ledger }: World, device: Device) {
  // The app does this a moment after it starts, and only then knows of a damaged table.
  device.store.dispatch(finishLoading());
  const { name, state } = device;
  if (!state.session.account || state.sync.bookmark.isRepairing) return;
  checkNumbers(device);
  for (const { savedOn, document } of ledger.sentDocuments) {
    const shown = selectRecord(state, 'documents', document.id);
    if (savedOn !== name && shown?.status !== 'sent') continue;
    check(shown && saysTheSame(shown, document), 'A sent document never changes', document.id);
  }
  for (const [key, history] of ledger.histories) {
    const own = history.find(({ savedOn }) => savedOn === name);
    if (!own) continue;
    const shown = selectRecord(state, own.table, own.record.id);
    const version = history.findLast(
      ({ record, replacedOn }) => shown && !replacedOn.includes(name) && saysTheSame(record, shown),
    );
    check(version, 'Nothing saved is lost', `${key} on ${name}`);
  }
}

/** What must hold once the faults have ended and every device has synced. */
export async function checkSettled(world: World) {
  const onServer = await world.recordsOnServer();
  const records = groupChanges(onServer);
  checkAgainstLedger(world, onServer);
  world.devices.forEach(checkDrained);
  await checkPhotos(world, records);
  for (const device of world.devices) {
    checkConverged(device, onServer);
    checkDevice(world, device);
    checkStock(world, device, records);
  }
}

function checkAgainstLedger({ ledger, clocksWereRight }: World, onServer: Change[]) {
  const kept = new Map(onServer.map(change => [keyOf(change), change.record]));
  for (const key of kept.keys()) check(ledger.histories.has(key), 'Nothing is doubled', key);
  for (const [debt, payments] of ledger.settlements) {
    check(payments.size === 1, 'Nothing is doubled', `the payment of ${debt}`);
  }
  for (const [key, history] of ledger.histories) {
    const record = kept.get(key);
    check(record, 'Nothing saved is lost', key);
    const matches = history.filter(version => saysTheSame(version.record, record));
    check(
      matches.some(({ replacedOn }) => replacedOn.length === 0),
      'Nothing saved is lost',
      `an edit of ${key}`,
    );

    const sent = ledger.sentDocuments.find(({ document }) => document.id === record.id);
    if (sent) check(saysTheSame(sent.document, record), 'A sent document never changes', key);
    else if (clocksWereRight) check(matches.includes(history.at(-1)!), 'The later edit wins', key);
  }
}

async function checkPhotos({ inspector }: World, { orders = [] }: Changes) {
  for (const url of orders.flatMap(order => order.referencePhotoUrls)) {
    await inspector.media
      .download(url.replace('/media/', ''))
      .catch(error => check(false, 'No photo is lost', `${url}: ${error.message}`));
  }
}

function checkDrained({ name, state, storage }: Device) {
  const entries = [...storage.values.keys()].filter(key => key.includes('/queue/'));
  const isDrained = selectUnsentCount(state) + entries.length === 0;
  check(isDrained, 'The queue drains', `${name} has ${JSON.stringify(state.sync)}`);
}

function checkConverged({ name, state }: Device, onServer: Change[]) {
  for (const change of onServer) {
    const shown = selectRecord(state, change.table, change.record.id);
    check(isEqual(shown, change.record), 'Devices agree', `${keyOf(change)} on ${name}`);
  }
  check(listRecords(state.tables).length === onServer.length, 'Devices agree', `${name} has more`);
}

function checkStock({ bakery }: World, { name, state }: Device, records: Changes) {
  for (const item of ['flour', 'box'] as const) {
    const shown = selectStock(state, bakery[item].id).toNumber();
    const expected = expectedStock(bakery[item], USED[item], records);
    check(
      shown === expected,
      'Stock adds up',
      `${name} shows ${shown} of ${item}, not ${expected}`,
    );
  }
  for (const { id } of bakery.orders) {
    const isDelivered = live(records.deliveries).some(({ orderId }) => orderId === id);
    const showsDelivered = selectOrder(state, id)?.status === 'delivered';
    check(showsDelivered === isDelivered, 'A delivery outranks a stale edit', `${id} on ${name}`);
  }
}

/** Of each order's sent documents of a kind, only the newest still asks anything of a customer. */
function checkNumbers({ name, state }: Device) {
  const sent = selectLive(state, 'documents')
    .filter(({ status }) => status === 'sent')
    .sort((a, b) => (a.issuedAt + a.id < b.issuedAt + b.id ? -1 : 1));
  const newest = [...new Map(sent.map(one => [one.orderId + one.kind, one])).values()];
  for (const { id, number } of newest) {
    if (!newest.some(other => other.id !== id && other.number === number)) continue;
    check(selectSharesNumber(state, id), 'A shared number is flagged', `${number} on ${name}`);
  }
}
