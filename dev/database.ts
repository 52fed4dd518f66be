import { existsSync, readFileSync } from 'node:fs';
import { userInfo } from 'node:os';
import { join } from 'node:path';
import { parseEnv } from 'node:util';
import { Client, escapeIdentifier } from 'pg';

const ENV_FILE = join(__dirname, '../.env');
const SOCKET_FOLDERS = ['/var/run/postgresql', '/tmp'];
const CONNECT_TIMEOUT_MS = 5_000;
const ADVICE =
  'set DATABASE_URL, in the environment or in .env, to a PostgreSQL login that may create databases, such as postgres://user:password@localhost:5432/postgres.';

/** Its message is one sentence that says what to set. */
export class DatabaseSetupError extends Error {}

function configuredUrl(): string | undefined {
  const file: { DATABASE_URL?: string } = existsSync(ENV_FILE)
    ? parseEnv(readFileSync(ENV_FILE, 'utf8'))
    : {};
  return process.env.DATABASE_URL || file.DATABASE_URL || undefined;
}

/** Homebrew trusts the current user over TCP; Debian does so only over its socket. */
function localUrls(): string[] {
  const overTcp = `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/postgres`;
  return [overTcp, ...SOCKET_FOLDERS.map(folder => `${overTcp}?host=${folder}`)];
}

export async function withClient<Result>(
  url: string,
  work: (client: Client) => Promise<Result>,
): Promise<Result> {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  try {
    await client.connect();
    return await work(client);
  } finally {
    await client.end();
  }
}

export async function findPostgres(): Promise<string> {
  const configured = configuredUrl();
  const failures: unknown[] = [];
  for (const url of configured ? [configured] : localUrls()) {
    try {
      await withClient(url, client => client.query('SELECT 1'));
      return url;
    } catch (error) {
      failures.push(error);
    }
  }
  throw setupError('PostgreSQL could not be reached', failures[0]);
}

function setupError(problem: string, cause: unknown): DatabaseSetupError {
  const detail = cause instanceof Error && cause.message ? ` (${cause.message})` : '';
  return new DatabaseSetupError(`${problem}${detail}: ${ADVICE}`);
}

/** Makes the named database unless it exists, and returns its address. */
export async function createDatabase(name: string): Promise<string> {
  const url = new URL(await findPostgres());
  await withClient(url.href, async client => {
    const existing = await client.query('SELECT FROM pg_database WHERE datname = $1', [name]);
    if (existing.rowCount) return;
    await client.query(
      `CREATE DATABASE ${escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8' LC_COLLATE 'C' LC_CTYPE 'C'`,
    );
  }).catch((error: unknown) => {
    throw setupError(`The database ${name} could not be created`, error);
  });
  url.pathname = `/${name}`;
  return url.href;
}

export async function dropDatabase(name: string): Promise<void> {
  await withClient(await findPostgres(), client =>
    client.query(`DROP DATABASE IF EXISTS ${escapeIdentifier(name)} WITH (FORCE)`),
  );
}

/** The database that DATABASE_URL names or, with none set, one of our own on the local server. */
export function developmentDatabase(name = 'crumbcoat_dev'): Promise<string> {
  return configuredUrl() ? findPostgres() : createDatabase(name);
}
