import type { RecordOf, TableName } from '../../shared/records/tables';
import { selectLive } from '../../store/tables/views';
import type { Action } from '../../store/writing/defineAction';
import type { Device } from './device';
import type { Happening, World } from './world';

export function pickLive<Table extends TableName>(
  { dice }: World,
  device: Device,
  table: Table,
  suits: (record: RecordOf<Table>) => boolean = () => true,
) {
  const records = selectLive(device.state, table).filter(suits);
  return dice.pick(records.sort((a, b) => (a.id < b.id ? -1 : 1)));
}

/** Acts on one of the records that the device shows. Now and then the baker taps Undo. */
export const onA =
  <Table extends TableName>(
    table: Table,
    action: (record: RecordOf<Table>, world: World) => Action<unknown>,
    suits?: (record: RecordOf<Table>) => boolean,
  ): Happening =>
  async (world, device) => {
    const record = pickLive(world, device, table, suits);
    const saved = record && world.attempt(device, action(record, world));
    if (!saved || !world.dice.oneIn(6)) return;
    if (world.dice.oneIn(2)) await device.syncToEnd();
    world.attempt(device, saved.undo);
  };
