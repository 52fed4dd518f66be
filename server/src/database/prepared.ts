import type { PoolClient, QueryResultRow } from 'pg';
import type { EntityManager } from 'typeorm';

export interface PreparedStatement {
  name: string;
  text: string;
}

/**
 * Runs a statement that PostgreSQL plans once for each connection. TypeORM plans every query
 * afresh, which for sync's statements takes longer than running them.
 */
export async function runPrepared<Row extends QueryResultRow>(
  manager: EntityManager,
  statement: PreparedStatement,
  values: unknown[],
): Promise<Row[]> {
  const runner = manager.queryRunner ?? manager.dataSource.createQueryRunner();
  try {
    const client = (await runner.connect()) as PoolClient;
    return (await client.query<Row>({ ...statement, values })).rows;
  } finally {
    if (runner !== manager.queryRunner) await runner.release();
  }
}
