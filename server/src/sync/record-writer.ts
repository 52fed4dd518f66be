import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import type { PushReply } from '../../../shared/contract';
import {
  type AnyRecord,
  type Changes,
  TABLE_NAMES,
  type TableName,
} from '../../../shared/records/tables';
import { type Change, groupChanges } from '../../../shared/sync/changes';
import { judge, LOCKED_REASON } from '../../../shared/sync/judge';
import { accountDeleted, lockAccount } from '../account/lock-account';
import { ApiError } from '../common/api-error';
import { type PreparedStatement, runPrepared } from '../database/direct-queries';
import { describeTable } from './record-table';
import { storedVersionsStatement, upsertStatement } from './statements';

type WriteResult = Pick<PushReply, 'current' | 'rejected'>;

interface TableWriter {
  table: TableName;
  upsert: PreparedStatement;
  storedVersions: PreparedStatement;
}

interface Batch extends TableWriter {
  businessId: string;
  records: AnyRecord[];
}

/** A stored version that stayed, because the one offered lost to it or tried to break its lock. */
type Kept = Change & { isLocked: boolean };

/** Whether it takes more than `updatedAt`, which the database compares, to say which version wins. */
const needsJudging = (table: TableName): boolean => table === 'documents';

async function readStored(manager: EntityManager, batch: Batch): Promise<AnyRecord[]> {
  if (batch.records.length === 0) return [];
  const values = [batch.businessId, batch.records.map(record => record.id)];
  const [row] = await runPrepared<{ records: AnyRecord[] }>(manager, batch.storedVersions, values);
  if (!row) throw new ApiError('too_large', 'These records are large. Send fewer at a time.');
  return row.records;
}

/** Gives the records that were not written. */
async function upsert(manager: EntityManager, batch: Batch): Promise<AnyRecord[]> {
  const texts = batch.records.map(record => JSON.stringify(record));
  const values = [
    batch.businessId,
    `[${texts.join()}]`,
    texts.map(text => Buffer.byteLength(text)),
  ];
  const [row] = await runPrepared<{ onlyIdsWritten: string[] | null }>(
    manager,
    batch.upsert,
    values,
  );
  if (!row) throw accountDeleted();
  if (!row.onlyIdsWritten) return [];
  const written = new Set(row.onlyIdsWritten);
  return batch.records.filter(record => !written.has(record.id));
}

async function writeLatest(manager: EntityManager, batch: Batch): Promise<Kept[]> {
  const losers = await upsert(manager, batch);
  const stored = await readStored(manager, { ...batch, records: losers });
  return stored.map(record => ({ table: batch.table, record, isLocked: false }));
}

async function writeJudged(manager: EntityManager, batch: Batch): Promise<Kept[]> {
  await lockAccount(manager, batch.businessId);
  const stored = new Map((await readStored(manager, batch)).map(record => [record.id, record]));
  const winners: AnyRecord[] = [];
  const kept: Kept[] = [];
  for (const offered of batch.records) {
    const record = stored.get(offered.id);
    const verdict = judge(offered, record);
    if (!record || verdict === 'wins') winners.push(offered);
    else kept.push({ table: batch.table, record, isLocked: verdict === 'locked' });
  }
  await upsert(manager, { ...batch, records: winners });
  return kept;
}

async function writeAll(manager: EntityManager, batches: Batch[]): Promise<WriteResult> {
  const kept: Kept[] = [];
  for (const batch of batches) {
    const write = needsJudging(batch.table) ? writeJudged : writeLatest;
    kept.push(...(await write(manager, batch)));
  }
  const rejected = kept
    .filter(({ isLocked }) => isLocked)
    .map(({ table, record }) => ({ table, id: record.id, reason: LOCKED_REASON }));
  return { current: groupChanges(kept), rejected };
}

/** The one way to save records, so that each gets a sequence number and reaches every phone. */
@Injectable()
export class RecordWriter {
  private readonly writers: TableWriter[];

  constructor(dataSource: DataSource) {
    this.writers = TABLE_NAMES.map(table => {
      const described = describeTable(dataSource, table);
      return {
        table,
        upsert: upsertStatement(described, needsJudging(table) ? 'any' : 'earlier'),
        storedVersions: storedVersionsStatement(described),
      };
    });
  }

  /**
   * Saves all of the changes or none, inside the manager's transaction if it has one. The records
   * must have come through their schemas, with no id repeated.
   */
  write(manager: EntityManager, businessId: string, changes: Changes): Promise<WriteResult> {
    const batches = this.writers.flatMap(writer => {
      const records = changes[writer.table];
      return records?.length ? [{ ...writer, businessId, records }] : [];
    });
    const isOneStatement = batches.length <= 1 && !batches.some(({ table }) => needsJudging(table));
    return isOneStatement
      ? writeAll(manager, batches)
      : manager.transaction(transaction => writeAll(transaction, batches));
  }
}
