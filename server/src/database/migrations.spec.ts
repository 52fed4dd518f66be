import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { DataSource } from 'typeorm';
import { checkPush } from '../../../shared/sync/checkPush';
import { TestServer } from '../../test/harness';
import { Phone } from '../../test/phone';
import { dataSourceOptions } from './data-source-options';
import { withMigratedDatabase } from './migrated-database';

const FIXTURES = join(__dirname, '../../test/fixtures');
const releases = readdirSync(FIXTURES).flatMap(file => /^(.*)\.sql$/.exec(file)?.[1] ?? []);
const read = (file: string) => readFileSync(join(FIXTURES, file), 'utf8');

let server: TestServer;
beforeEach(() => {
  server = new TestServer();
  return server.create();
});
afterEach(() => server.remove());

async function expectEntitiesToMatch(dataSource: DataSource) {
  const { upQueries } = await dataSource.driver.createSchemaBuilder().log();
  expect(upQueries.map(({ query }) => query)).toEqual([]);
}

it('run once when instances start together, and make what the entities describe', async () => {
  const { databaseUrl } = server;
  await Promise.all([1, 2, 3].map(() => withMigratedDatabase(databaseUrl)));
  const { migrations = [] } = dataSourceOptions(databaseUrl);
  expect(await server.sql('SELECT FROM migrations')).toHaveLength(Object.keys(migrations).length);
  await withMigratedDatabase(databaseUrl, manager => expectEntitiesToMatch(manager.dataSource));
});

it.each(releases)('open the database of release %s (npm run fixture -w server)', async release => {
  await server.sql(read(`${release}.sql`));
  await server.start();
  await expectEntitiesToMatch(server.app.get(DataSource));

  const { account, tokens, records } = JSON.parse(read(`${release}.json`));
  const phone = new Phone(server, account, tokens);
  await phone.refresh();
  const pulled = await phone.pullAll();
  expect(pulled).toMatchObject(records);
  expect(checkPush(pulled, account.businessId)).toEqual({ accepted: pulled, rejected: [] });
});
