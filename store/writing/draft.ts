import isEqual from 'fast-deep-equal';
import type { Instant } from '../../shared/records/fields';
import {
  RECORD_SCHEMAS,
  type RecordInput,
  type RecordOf,
  type TableName,
} from '../../shared/records/tables';
import { recordKey, type Change } from '../../shared/sync/changes';
import { judge, LOCKED_REASON } from '../../shared/sync/judge';
import { laterThan } from '../../shared/time/days';
import type { RootState } from '../state';
import { selectRecord } from '../tables/views';

/** Stops an action, which then changes nothing. The message is shown to the baker. */
export class RuleError extends Error {}

/** For the rules that answer with why something can't be done, or null. */
export function refuseIf(refusal: string | null): void {
  if (refusal) throw new RuleError(refusal);
}

export type NewRecord<Name extends TableName> = Omit<RecordInput<Name>, 'id' | 'updatedAt'> & {
  id?: string;
};

/** The records that one action changes. They are checked and stamped here, and saved together. */
export class Draft {
  private readonly changed = new Map<string, Change>();

  constructor(
    /** As it was before the action. */
    readonly state: RootState,
    /** By the phone's clock, corrected by the server's. */
    readonly now: Instant,
    readonly newId: () => string,
  ) {}

  get changes(): Change[] {
    return [...this.changed.values()];
  }

  /** As this action has left it so far. Finds a deleted record too. */
  find<Name extends TableName>(table: Name, id: string): RecordOf<Name> | undefined {
    const changed = this.changed.get(recordKey(table, id))?.record as RecordOf<Name> | undefined;
    return changed ?? selectRecord(this.state, table, id);
  }

  get<Name extends TableName>(table: Name, id: string): RecordOf<Name> {
    const record = this.find(table, id);
    if (!record)
      throw new RuleError('That hasn’t reached this phone yet. Try again once it syncs.');
    return record;
  }

  /** For an action that freezes a sum, which would be wrong for good if a record were missing. */
  requireEveryRecord(): void {
    if (this.state.sync.bookmark.isRepairing) {
      throw new RuleError('Part of your bakery is being fetched again. Try this once it syncs.');
    }
  }

  /** With the id of a record that exists, deleted or not, this replaces it. */
  create<Name extends TableName>(table: Name, fields: NewRecord<Name>): RecordOf<Name> {
    return this.put(table, fields.id ?? this.newId(), fields);
  }

  update<Name extends TableName>(
    table: Name,
    id: string,
    fields: Partial<RecordOf<Name>>,
  ): RecordOf<Name> {
    const given = Object.entries(fields).filter(([, value]) => value !== undefined);
    return this.put(table, id, { ...this.get(table, id), ...Object.fromEntries(given) });
  }

  /** Leaves a tombstone, which keeps its fields. */
  remove(table: TableName, id: string): void {
    const record = this.find(table, id);
    if (record && !record.deletedAt) this.put(table, id, { ...record, deletedAt: this.now });
  }

  private put<Name extends TableName>(table: Name, id: string, fields: object): RecordOf<Name> {
    const current = this.find(table, id);
    const saved = selectRecord(this.state, table, id);
    const updatedAt = laterThan(saved?.updatedAt, this.now);
    const businessId = this.state.session.account?.businessId;
    const { data, error } = RECORD_SCHEMAS[table].safeParse({
      ...fields,
      id,
      updatedAt,
      businessId,
    });
    if (error) throw new RuleError(`That can’t be saved. ${error.issues[0]?.message}.`);

    // Stamping a record that did not change could beat a real edit made on another phone.
    if (current && isEqual(data, { ...current, updatedAt })) return current;
    // The server can only guard a sent document that has reached it.
    if (judge(data, saved) === 'locked') throw new RuleError(`${LOCKED_REASON}.`);
    this.changed.set(recordKey(table, id), { table, record: data });
    return data as RecordOf<Name>;
  }
}
