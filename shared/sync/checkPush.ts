import { z } from 'zod';
import type { Rejection } from '../contract';
import { shortText } from '../records/fields';
import { RECORD_SCHEMAS, TABLE_NAMES, type Changes, type TableName } from '../records/tables';
import { remember } from '../remember';
import { groupChanges, type Change } from './changes';
import { judge } from './judge';

interface CheckedPush {
  /** With defaults filled in, and one version of each record. */
  accepted: Changes;
  rejected: Rejection[];
}

const withAnyId = z.object({ id: shortText }).catch({ id: '' });

const compiledSchemaOf = remember((table: TableName) =>
  z.compile(RECORD_SCHEMAS[table], { strict: true }),
);

/** Checks each pushed record by itself, so that a bad one blocks nothing. */
export function checkPush(changes: Record<string, unknown>, businessId: string): CheckedPush {
  const accepted: Change[] = [];
  const rejected: Rejection[] = [];

  for (const [table, records] of Object.entries(changes)) {
    if (!Array.isArray(records)) {
      rejected.push({ table, id: '', reason: 'Expected a list of records' });
      continue;
    }
    const latest = new Map<string, Change>();
    for (const pushed of records) {
      const result = checkRecord(table, pushed, businessId);
      if ('reason' in result) {
        rejected.push({ table, id: withAnyId.parse(pushed).id, reason: result.reason });
        continue;
      }
      const { record } = result;
      if (judge(record, latest.get(record.id)?.record) === 'wins') latest.set(record.id, result);
    }
    latest.forEach(change => accepted.push(change));
  }
  return { accepted: groupChanges(accepted), rejected };
}

function checkRecord(
  name: string,
  pushed: unknown,
  businessId: string,
): Change | { reason: string } {
  const table = TABLE_NAMES.find(known => known === name);
  if (!table) return { reason: 'Unknown table' };
  if (typeof pushed !== 'object' || Array.isArray(pushed)) return { reason: 'Expected a record' };

  const { data: record, error } = compiledSchemaOf(table).safeParse({ ...pushed, businessId });
  if (error) return { reason: describeFault(error) };
  if (table === 'businesses' && (record.id !== businessId || record.deletedAt)) {
    return { reason: 'An account has exactly one business' };
  }
  return { table, record };
}

/** The first thing wrong with a record: "packSize: Enter more than zero". */
function describeFault({ issues: [issue] }: z.ZodError): string {
  return [issue?.path.join('.'), issue?.message].filter(Boolean).join(': ');
}
