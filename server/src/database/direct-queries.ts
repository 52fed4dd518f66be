import { once } from 'node:events';
import { type PoolClient, Query, type QueryResultRow } from 'pg';
import type { EntityManager } from 'typeorm';

export interface PreparedStatement {
  name: string;
  text: string;
}

/** Lends the driver's own connection, which is the manager's transaction if it has one. */
async function withDriver<Result>(
  manager: EntityManager,
  work: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  const runner = manager.queryRunner ?? manager.dataSource.createQueryRunner();
  try {
    return await work((await runner.connect()) as PoolClient);
  } finally {
    if (runner !== manager.queryRunner) await runner.release();
  }
}

/**
 * Runs a statement that PostgreSQL plans once for each connection. TypeORM plans every query
 * afresh, which for sync's statements takes longer than running them.
 */
export const runPrepared = <Row extends QueryResultRow>(
  manager: EntityManager,
  statement: PreparedStatement,
  values: unknown[],
): Promise<Row[]> =>
  withDriver(manager, async client => (await client.query<Row>({ ...statement, values })).rows);

/** Hands over each row as it arrives. Unlike a cursor, it never waits for a slow reader. */
export async function forEachRow<Row extends QueryResultRow>(
  manager: EntityManager,
  query: { text: string; values: unknown[] },
  take: (row: Row) => void,
): Promise<void> {
  await withDriver(manager, client =>
    once(client.query(new Query<Row>(query)).on('row', take), 'end'),
  );
}
