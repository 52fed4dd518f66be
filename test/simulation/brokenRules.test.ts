import { ChangeQueue } from '../../store/persistence/changeQueue';
import { memoryBackend } from '../support/backend';
import type { Device } from './device';
import { simulate } from './simulate';
import type { World } from './world';

const MOST_SEEDS = 300;

afterEach(() => jest.restoreAllMocks());

/** Breaks a rule from outside the app, and plays seeds until the simulation notices. */
async function playBroken(tamper: (world: World) => void) {
  for (let seed = 1; seed <= MOST_SEEDS; seed++) {
    await simulate(seed, memoryBackend(), tamper);
    jest.restoreAllMocks();
  }
}

const replacing = (path: string, name: string, broken: (...args: never[]) => unknown) => () =>
  jest.spyOn(jest.requireActual(`../../${path}`), name).mockImplementation(broken);

const onEachDevice = (tamper: (device: Device) => void) => (world: World) =>
  world.devices.forEach(tamper);

test.each([
  [
    'the queue is kept only in memory',
    'Nothing saved is lost',
    onEachDevice(({ storage }) => {
      const set = storage.set.bind(storage);
      storage.set = (key, value) => set(key, key.includes('/queue/') ? '{}' : value);
    }),
  ],
  [
    'an answer also clears what was saved while its push was on its way',
    'Nothing saved is lost',
    () => {
      const { markAnswered } = ChangeQueue.prototype;
      jest.spyOn(ChangeQueue.prototype, 'markAnswered').mockImplementation(function (
        this: ChangeQueue,
      ) {
        markAnswered.call(this, [...this]);
      });
    },
  ],
  [
    'an edit takes a slow clock’s word for its stamp',
    'Nothing saved is lost',
    replacing('shared/time/days', 'laterThan', (_, now) => now),
  ],
  [
    'a restore goes unnoticed',
    'Nothing saved is lost',
    (world: World) => {
      replacing('store/sync/epoch', 'followEpoch', () => false)();
      for (const { sync } of world.devices.map(({ services }) => services.api)) {
        const { pull } = sync;
        sync.pull = ({ since }) => pull({ since });
      }
    },
  ],
  [
    'the last write wins for sent documents too',
    'A sent document never changes',
    replacing('shared/sync/judge', 'judge', (pushed, stored) =>
      !stored || pushed.updatedAt > stored.updatedAt ? 'wins' : 'loses',
    ),
  ],
  [
    '“Mark paid” takes a random id',
    'Nothing is doubled',
    ({ dice }: World) => replacing('shared/derivedId', 'derivedId', dice.id)(),
  ],
  [
    'a shared number is not flagged',
    'A shared number is flagged',
    replacing('shared/documents/paperwork', 'holdsItsNumber', () => false),
  ],
  [
    'photos are not put back after a restore',
    'No photo is lost',
    replacing('store/media', 'heldPhotoIds', async () => []),
  ],
  // Last, because the stock selector remembers what it worked out under the broken rule.
  [
    'the latest delivery counts, not the earliest',
    'Stock adds up',
    replacing('shared/orders/status', 'countedDelivery', deliveries =>
      deliveries
        .filter(({ deletedAt }) => !deletedAt)
        .sort((a, b) => b.deliveredAt.localeCompare(a.deliveredAt))
        .at(0),
    ),
  ],
])('the simulation fails when %s', (_, promise, tamper) =>
  expect(playBroken(tamper)).rejects.toThrow(promise),
);
