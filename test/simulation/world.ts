import { TABLE_NAMES, type AnyRecord } from '../../shared/records/tables';
import { listChanges, type Change } from '../../shared/sync/changes';
import { differenceOf } from '../../store/tables/table';
import { selectRecord } from '../../store/tables/views';
import type { Action } from '../../store/writing/defineAction';
import type { Backend } from '../support/backend';
import type { Connection } from '../support/connection';
import { memoryFiles } from '../support/standIns';
import { smallBakery, type Bakery } from './bakery';
import { Device } from './device';
import type { Dice } from './dice';
import { Ledger } from './ledger';

/** One bakery on three devices, with the ledger of all that they have saved. */
export class World {
  readonly ledger = new Ledger();
  readonly devices: Device[];
  readonly bakery: Bakery;
  /** What happened, for reading after a failure. */
  readonly story: string[] = [];
  readonly restores: (() => unknown)[] = [];
  clocksWereRight = true;

  private constructor(
    readonly backend: Backend,
    readonly dice: Dice,
    /** Reads the server with no network in between. */
    readonly inspector: Connection,
  ) {
    this.bakery = smallBakery(inspector.account.businessId, dice);
    this.devices = ['phone', 'tablet', 'spare'].map(name => new Device(name, backend, dice));
  }

  static async open(backend: Backend, dice: Dice) {
    const world = new World(backend, dice, await backend.connect(memoryFiles()));
    const { records } = world.bakery;
    await backend.subscribe();
    await world.inspector.sync.push({ changes: records });
    listChanges(records).forEach(change => world.ledger.noteSaved('server', change));
    for (const device of world.devices) await device.syncToEnd();
    return world;
  }

  /** Runs one of the baker's actions and, if the app says that it saved, writes that down. */
  attempt<Value>(device: Device, action: Action<Value>) {
    this.backend.pass(50);
    const before = device.state;
    const outcome = device.store.dispatch(action);
    if (!outcome.ok) {
      this.story.push(`    refused: ${outcome.message}`);
      return undefined;
    }
    for (const table of TABLE_NAMES) {
      const { arrived } = differenceOf<AnyRecord>(before.tables[table], device.state.tables[table]);
      for (const record of arrived) {
        this.noteSaved(device, { table, record }, selectRecord(before, table, record.id));
      }
    }
    return outcome;
  }

  noteSaved(device: Device, change: Change, replaced?: AnyRecord) {
    this.story.push(`    saved ${change.table}/${change.record.id} at ${change.record.updatedAt}`);
    this.ledger.noteSaved(device.name, change, replaced);
  }

  async recordsOnServer() {
    const records: Change[] = [];
    for (let since = 0, more = true; more;) {
      const page = await this.inspector.sync.pull({ since });
      records.push(...listChanges(page.changes));
      ({ cursor: since, more } = page);
    }
    return records;
  }
}

/** Something that happens to one device, or is done on it. */
export type Happening = (world: World, device: Device) => unknown;
export type Happenings = Record<string, Happening>;
