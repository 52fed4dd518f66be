import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { RECORD_SCHEMAS } from '../../shared/records/tables';
import { keyOf, listChanges } from '../../shared/sync/changes';
import { namesOn } from '../../test/support/faults';
import { openTestBakery, TestClock, TestPhone } from '../../test/support/phone';
import { A_PHOTO } from '../../test/support/photo';
import { MemoryStorage } from '../../test/support/standIns';
import { selectStage } from '../selectors/account';
import { selectSyncStanding } from '../selectors/sync';
import { listRecords } from './savedTables';

const FOLDER = join(__dirname, '../../test/fixtures');

const byKey = changes => Object.fromEntries(changes.map(change => [keyOf(change), change.record]));

describe.each(readdirSync(FOLDER).filter(name => name.startsWith('store-')))('%s', name => {
  const fixture = JSON.parse(readFileSync(join(FOLDER, name), 'utf8'));
  const open = () =>
    new TestPhone(new TestClock(), new MemoryStorage(new Map(Object.entries(fixture.storage))));

  // A new field fails this. Migrate a released store; `npm run fixture` rewrites an unreleased one.
  test('opens whole, with every record in today’s shape', () => {
    const { state } = open();
    const today = listChanges(fixture.records).map(({ table, record }) => ({
      table,
      record: RECORD_SCHEMAS[table].parse(record),
    }));
    expect(byKey(listRecords(state.tables))).toEqual(byKey(today));
    expect(state).toMatchObject(fixture.state);
    expect(selectStage(state)).toBe('open');
  });

  test('sends what was waiting', async () => {
    const { server, addPhone } = await openTestBakery({ businesses: fixture.records.businesses });
    const phone = open();
    for (const file of fixture.photoFiles) await phone.files.write(file, A_PHOTO);
    phone.connection = server.connect(phone.files);
    await phone.sync();
    expect(namesOn(await addPhone())).toEqual(['Ada Unsent', 'Łucja Unsent']);
    expect([server.photos.size, selectSyncStanding(phone.state)]).toEqual([1, 'synced']);
  });
});
