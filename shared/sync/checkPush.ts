import { z } from 'zod';
import type { Rejection } from '../contract';
import { shortText } from '../records/fields';
import { RECORD_SCHEMAS, TABLE_NAMES, type Changes } from '../records/tables';
import { groupChanges, keyOf, type Change } from './changes';
import { judge } from './judge';

interface CheckedPush {
  /** With defaults filled in, and one version of each record. */
  accepted: Changes;
  rejected: Rejection[];
}

const withAnyId = z.object({ id: shortText }).catch({ id: '' });

/** Checks each pushed record by itself, so that a bad one blocks nothing. */
export function checkPush(changes: Record<string, unknown>, businessId: string): CheckedPush {
  const accepted = new Map<string, Change>();
  const rejected: Rejection[] = [];

  for (const [table, records] of Object.entries(changes)) {
    if (!Array.isArray(records)) {
      rejected.push({ table, id: '', reason: 'Expected a list of records' });
      continue;
    }
    for (const pushed of records) {
      const result = checkRecord(table, pushed, businessId);
      if ('reason' in result) {
        rejected.push({ table, id: withAnyId.parse(pushed).id, reason: result.reason });
        continue;
      }
      const key = keyOf(result);
      if (judge(result.record, accepted.get(key)?.record) === 'wins') accepted.set(key, result);
    }
  }
  return { accepted: groupChanges(accepted.values()), rejected };
}

function checkRecord(
  name: string,
  pushed: unknown,
  businessId: string,
): Change | { reason: string } {
  const table = TABLE_NAMES.find(known => known === name);
  if (!table) return { reason: 'Unknown table' };
  if (typeof pushed !== 'object' || Array.isArray(pushed)) return { reason: 'Expected a record' };

  const { data: record, error } = RECORD_SCHEMAS[table].safeParse({ ...pushed, businessId });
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
