import { EntityManager } from 'typeorm';
import { runCommand } from '../src/operator/commands';
import type { TestServer } from './harness';

/** Copies every table. The function that it returns restores them and starts a new epoch. */
export async function backUp(server: TestServer) {
  const manager = server.app.get(EntityManager);
  const tables = await server.tables();
  const lists = tables.map(
    table => `(SELECT json_agg(stored)::text FROM ${table} stored) AS ${table}`,
  );
  const [rows] = await manager.query(`SELECT ${lists.join()}`);

  return async () => {
    await manager.transaction(async transaction => {
      await transaction.query(tables.map(table => `DELETE FROM ${table}`).join(';'));
      for (const table of tables.filter(name => rows[name])) {
        const saved = `json_populate_recordset(NULL::${table}, $1)`;
        await transaction.query(`INSERT INTO ${table} SELECT * FROM ${saved}`, [rows[table]]);
      }
    });
    await runCommand(manager, ['new-epoch']);
  };
}
