import { runProgram } from '../common/run-program';
import { withMigratedDatabase } from '../database/migrated-database';
import { readDatabaseUrl } from '../settings/settings';
import { runCommand } from './commands';

runProgram(async () => {
  await withMigratedDatabase(readDatabaseUrl(process.env), async manager => {
    console.log(await runCommand(manager, process.argv.slice(2)));
  });
});
