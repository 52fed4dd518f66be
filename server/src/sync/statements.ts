import type { TableName } from '../../../shared/records/tables';
import type { PreparedStatement } from '../database/direct-queries';
import type { RecordField, RecordTable } from './record-table';

export const PAGE_RECORDS = 5_000;
export const PAGE_BYTES = 2 * 1024 * 1024;
/**
 * How many sequence numbers a page may cover. Edits leave gaps in them. Without a bound, PostgreSQL
 * sorts all that is still to come for every page.
 */
export const PAGE_SPAN = 2 * PAGE_RECORDS;
const STORED_VERSIONS_BYTES = 32 * 1024 * 1024;

const INSTANT_FORMAT = `'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'`;

const selectField = ({ property, column, type }: RecordField): string =>
  type === 'timestamptz'
    ? `to_char(${column} AT TIME ZONE 'UTC', ${INSTANT_FORMAT}) AS ${property}`
    : `${column} AS ${property}`;

/** The business's matching records as their schema would give them, under the name `record`. */
const recordsWhere = ({ sqlName, fields }: RecordTable, condition: string): string => `(
  SELECT ${fields.map(selectField).join()} FROM ${sqlName} WHERE business_id = $1 AND ${condition}
) record`;

/**
 * Takes the business, the records as JSON and their sizes. Moving the head locks its row until the
 * commit, so sequence numbers become visible in order and a pull never steps over one.
 * Gives no row if the account is gone, and lists the ids written only if some were not.
 */
export function upsertStatement(
  table: RecordTable,
  replaces: 'earlier' | 'any',
): PreparedStatement {
  const fields = table.fields.filter(({ column }) => column !== '"business_id"');
  const columns = ['sequence', 'byte_size', ...fields.map(field => field.column)];
  return {
    name: `upsert ${table.kind}`,
    text: `
      WITH account AS (
        UPDATE accounts SET head = head + cardinality($3::integer[]) WHERE business_id = $1
        RETURNING head - cardinality($3::integer[]) AS old_head
      ), written AS (
        INSERT INTO ${table.sqlName} AS stored (business_id, ${columns.join()})
        SELECT $1, old_head + ordinality, unnest, ${fields.map(field => field.property).join()}
        FROM account, ROWS FROM (
          json_to_recordset($2) AS (${fields.map(field => `${field.property} ${field.type}`).join()}),
          unnest($3::integer[])
        ) WITH ORDINALITY pushed
        ON CONFLICT (business_id, id) DO UPDATE
        SET ${columns.map(column => `${column} = excluded.${column}`).join()}
        ${replaces === 'earlier' ? 'WHERE stored.updated_at < excluded.updated_at' : ''}
        RETURNING id
      )
      SELECT CASE WHEN (SELECT count(*) FROM written) < cardinality($3::integer[])
        THEN to_json(ARRAY(SELECT id FROM written)) END AS "onlyIdsWritten"
      FROM account`,
  };
}

/** Takes the business and some ids. Gives no row if those records are too much to hold in memory. */
export const storedVersionsStatement = (table: RecordTable): PreparedStatement => ({
  name: `stored ${table.kind}`,
  text: `
    SELECT (SELECT coalesce(json_agg(record), '[]') FROM ${recordsWhere(table, 'id = ANY($2)')}) AS records
    FROM ${table.sqlName} WHERE business_id = $1 AND id = ANY($2)
    HAVING coalesce(sum(byte_size), 0) <= ${STORED_VERSIONS_BYTES}`,
});

/** A record, or under `end` the page's `cursor` and `head`. */
export interface PageRow {
  kind: TableName | 'end';
  json: string;
}

/**
 * Takes the business and a cursor. Being one statement, it reads every table from one snapshot.
 * The tables come one after another, since no parallel worker may read `page`.
 * It is planned each time: a plan kept from earlier pulls made a large business's pages slower.
 */
export function pageStatement(tables: RecordTable[]): string {
  const spanEnd = `$2::bigint + ${PAGE_SPAN}`;
  // With each table in order, PostgreSQL merges them and stops reading when the page is full.
  const waitingIn = ({ sqlName }: RecordTable): string => `(
    SELECT sequence, byte_size FROM ${sqlName}
    WHERE business_id = $1 AND sequence > $2 AND sequence <= ${spanEnd} ORDER BY sequence
  )`;
  const pageOf = (table: RecordTable): string => `
    SELECT '${table.kind}', row_to_json(record)::text
    FROM ${recordsWhere(table, 'sequence > $2 AND sequence <= (SELECT cursor FROM page)')}`;
  return `
    WITH waiting AS (
      SELECT sequence, count(*) OVER in_order AS records, sum(byte_size) OVER in_order AS bytes
      FROM (${tables.map(waitingIn).join(' UNION ALL ')}) every_table
      WINDOW in_order AS (ORDER BY sequence ROWS UNBOUNDED PRECEDING)
    ), page AS MATERIALIZED (
      SELECT head, coalesce((
        SELECT sequence - 1 FROM waiting
        WHERE records > ${PAGE_RECORDS} OR (records > 1 AND bytes > ${PAGE_BYTES})
        ORDER BY sequence LIMIT 1
      ), least(head, ${spanEnd})) AS cursor
      FROM accounts WHERE business_id = $1
    )
    SELECT 'end' AS kind, row_to_json(page)::text AS json FROM page
    UNION ALL ${tables.map(pageOf).join(' UNION ALL ')}`;
}
