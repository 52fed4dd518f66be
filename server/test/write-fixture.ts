import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { version } from '../package.json';
import { signIn } from './phone';
import { everyKindOfRecord } from './samples';
import { buildRelease, ServerProcess } from './server-process';
import { Surroundings } from './surroundings';

/** Saves a small database of this release, with what a phone that used it would hold. */
async function writeFixture(surroundings: Surroundings, server: ServerProcess) {
  const phone = await signIn(server, 'baker@example.com');
  await phone.push(everyKindOfRecord(phone.account.businessId));
  await phone.takeNumber('quote', { atLeast: 12 });
  const held = { account: phone.account, tokens: phone.tokens, records: await phone.pullAll() };

  const flags = ['--column-inserts', '--no-owner', '--no-privileges', '--encoding=UTF8'];
  const dump = execFileSync('pg_dump', [...flags, surroundings.databaseUrl], { encoding: 'utf8' });
  const name = join(__dirname, 'fixtures', version);
  writeFileSync(
    `${name}.sql`,
    dump.replace(/^((--|\\|SET |SELECT pg_catalog\.set_config).*)?\n/gm, ''),
  );
  writeFileSync(`${name}.json`, JSON.stringify(held));
}

async function main() {
  const surroundings = new Surroundings();
  const server = new ServerProcess(surroundings);
  await buildRelease();
  await surroundings.create();
  try {
    await server.start();
    await writeFixture(surroundings, server);
  } finally {
    await server.stop();
    await surroundings.remove();
  }
}

void main();
