import { SignedOutError } from '../../services/api';
import { DAY_MS, MINUTE_MS } from '../../shared/time/days';
import { saveToDisk } from '../../store/persistence/saveToDisk';
import type { Happening, Happenings } from './world';

const CLOCK_ERRORS_MS = [50_000, 10 * MINUTE_MS, 5 * 365 * DAY_MS];

/** Starts a round and stops somewhere in the middle of it. */
export const syncPartly: Happening = async ({ dice }, device) => {
  await device.beginSync();
  for (let legs = dice.between(0, 5); legs > 0; legs--) {
    await device.line.carry(dice.pick(device.line.calls));
  }
};

/** What goes wrong. Each seed draws some of these. */
export const FAULTS = {
  async 'goes offline or comes back'(_, device) {
    device.isOnline = !device.isOnline;
    await device.line.cut();
  },

  async 'loses a request or its answer'(world, device) {
    await syncPartly(world, device);
    await device.line.cut();
  },

  async 'gives up on a request that may still arrive'(world, device) {
    await syncPartly(world, device);
    await device.line.timeOut();
  },

  async 'is killed between two storage writes'({ dice }, device) {
    device.writesToLive = dice.between(-1, dice.oneIn(2) ? 4 : 20);
    if (dice.oneIn(2)) await device.syncToEnd();
  },

  'fills or frees its disk'({ dice }, device) {
    device.isDiskFull = !device.isDiskFull && dice.oneIn(2);
  },

  'has its clock changed'(world, device) {
    const most = world.dice.pick(CLOCK_ERRORS_MS)!;
    device.clockErrorMs = world.dice.between(-most, most);
    world.clocksWereRight = false;
  },

  async 'is signed out by the server'(world, device) {
    await syncPartly(world, device);
    await device.line.cut(new SignedOutError());
  },

  'sees the trial end, or an upgrade': ({ backend, dice }) =>
    dice.oneIn(3) ? backend.endTrial() : backend.subscribe(),

  async 'sees the server backed up or restored'({ backend, dice, restores }) {
    if (restores.length === 0 || dice.oneIn(3)) restores.push(await backend.backUp());
    else await dice.pick(restores)!();
  },

  /** One value at a time: a change is kept twice, in the queue and in its chunk, and no more. */
  'has a stored value damaged'({ dice }, device) {
    const { values } = device.storage;
    const { session, sync } = device.state;
    if (!session.account || sync.bookmark.isRepairing || [...values.values()].includes('{"'))
      return;
    if (!device.store.dispatch(saveToDisk())) return;
    values.set(dice.pick([...values.keys()])!, '{"');
    device.restart();
  },
} satisfies Happenings;

/** Together these can destroy both copies of a record, which nothing could survive. */
export const FATAL_PAIR: (keyof typeof FAULTS)[] = [
  'sees the server backed up or restored',
  'has a stored value damaged',
];
