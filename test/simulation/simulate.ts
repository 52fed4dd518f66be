import { HOUR_MS, MINUTE_MS, toInstant } from '../../shared/time/days';
import { saveToDisk } from '../../store/persistence/saveToDisk';
import { selectStage } from '../../store/selectors/account';
import type { Backend } from '../support/backend';
import { checkDevice, checkSettled } from './checks';
import { Dice } from './dice';
import { FATAL_PAIR, FAULTS, syncPartly } from './faults';
import { untilIdle } from './line';
import { MOVES } from './moves';
import { World, type Happenings } from './world';

const STEPS = 120;

/** What the app does by itself. */
const CHORES: Happenings = {
  syncs: (_, device) => device.syncToEnd(),
  'syncs partly': syncPartly,
  'waits for the network': ({ dice }, { line }) => line.carry(dice.pick(line.calls)),
  'saves its tables': (_, device) => device.store.dispatch(saveToDisk()),
};

/** Leaving some topics and faults out of each run lets the others collide more often. */
function drawScript(dice: Dice): { moves: Happenings; faults: Happenings } {
  const topics = [dice.pick(MOVES), ...MOVES.filter(() => dice.oneIn(3))];
  const spared = dice.pick(FATAL_PAIR);
  const faults = Object.entries(FAULTS).filter(([name]) => name !== spared && !dice.oneIn(3));
  return { moves: Object.assign({}, ...topics), faults: Object.fromEntries(faults) };
}

async function step(world: World, script: ReturnType<typeof drawScript>) {
  const { dice, backend } = world;
  const device = dice.pick(world.devices)!;
  const moves = selectStage(device.state) === 'open' ? script.moves : CHORES;
  const kind = dice.pick([moves, moves, moves, CHORES, script.faults])!;
  const [name, happen] = dice.pick(Object.entries(kind)) ?? ['rests', () => {}];

  // No request stays on its way for hours.
  const isQuiet = world.devices.every(({ line }) => line.calls.length === 0);
  backend.pass(dice.between(1, isQuiet && dice.oneIn(10) ? 3 * HOUR_MS : 2_000));
  world.story.push(`${toInstant(backend.clock.now())} ${device.name} ${name}`);
  await happen(world, device);
  await untilIdle();
  if (device.isKilled) {
    world.story.push('    killed');
    device.restart();
  }
  checkDevice(world, device);
}

/** Ends every fault. Two turns each: one to send what it has, one to hear from the others. */
async function settle({ backend, devices }: World) {
  await backend.subscribe();
  for (const device of devices) {
    Object.assign(device, { isOnline: true, isDiskFull: false, writesToLive: Infinity });
    await device.line.carryAll();
  }
  backend.pass(MINUTE_MS);
  for (const device of [...devices, ...devices]) await device.syncToEnd();
  // The checks then read what is on each disk.
  devices.forEach(device => device.restart());
}

export class BrokenPromise extends Error {
  constructor(
    seed: number,
    cause: unknown,
    readonly story: string[],
  ) {
    super(`Seed ${seed}. ${(cause as Error).message}`, { cause });
  }
}

/** Plays one seed, and throws if a promise is broken. `tamper` lets a test break a rule first. */
export async function simulate(seed: number, backend: Backend, tamper?: (world: World) => void) {
  const dice = new Dice(seed);
  const world = await World.open(backend, dice);
  const script = drawScript(dice);
  tamper?.(world);
  try {
    for (let steps = 0; steps < STEPS; steps++) await step(world, script);
    await settle(world);
    await checkSettled(world);
  } catch (error) {
    throw new BrokenPromise(seed, error, world.story);
  }
  return world;
}
