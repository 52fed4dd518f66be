import { DataSource, type EntityManager, MigrationExecutor } from 'typeorm';
import { OperatorError } from '../common/operator-error';
import { dataSourceOptions } from './data-source-options';

/** SQL_ASCII keeps whatever bytes it is given, so it too can hold any name. */
const USABLE_ENCODINGS = ['UTF8', 'SQL_ASCII'];

async function checkEncoding(dataSource: DataSource): Promise<void> {
  const [{ server_encoding: encoding }] =
    await dataSource.query<[{ server_encoding: string }]>('SHOW server_encoding');
  if (!USABLE_ENCODINGS.includes(encoding)) {
    throw new OperatorError(`DATABASE_URL must name a UTF8 database, and this one is ${encoding}.`);
  }
}

/** Instances that start together take turns, so each migration runs once. */
async function migrate(dataSource: DataSource): Promise<void> {
  await dataSource.transaction(async manager => {
    await manager.query(`SELECT pg_advisory_xact_lock(hashtext('crumbcoat migrations'))`);
    await new MigrationExecutor(dataSource, manager.queryRunner).executePendingMigrations();
  });
}

/** Connects, checks and migrates the database, does the work, if any, and disconnects. */
export async function withMigratedDatabase(
  url: string,
  work?: (manager: EntityManager) => Promise<void>,
): Promise<void> {
  const dataSource = new DataSource(dataSourceOptions(url));
  await dataSource.initialize().catch(({ message, code }: NodeJS.ErrnoException) => {
    throw new OperatorError(`The database at DATABASE_URL could not be opened: ${message || code}`);
  });
  try {
    await checkEncoding(dataSource);
    await migrate(dataSource);
    await work?.(dataSource.manager);
  } finally {
    await dataSource.destroy();
  }
}
