import type { RecordOf, TableName } from '../../shared/records/tables';
import { gather } from '../../shared/gather';
import { rememberPerObject } from '../../shared/remember';
import { following, type View } from './following';
import { thenById, type Compare } from './views';

export interface Groups<Row> {
  /** The same array for as long as nothing in it changes. */
  of(key: string): readonly Row[];
}

/** `recent` overrides `settled`, so that a save copies a few groups and not ten years of them. */
type Layers<Row> = Record<'settled' | 'recent', ReadonlyMap<string, Row[]>>;

const MOST_RECENT = 200;
const NONE: readonly never[] = [];

/** A table's live records by a key, such as their parent's id. A null key leaves one out. */
export function groupedBy<Name extends TableName>(
  name: Name,
  keyOf: (record: RecordOf<Name>) => string | null,
  options: { order?: Compare<RecordOf<Name>>; withDeleted?: boolean } = {},
): View<Groups<RecordOf<Name>>> {
  type Row = RecordOf<Name>;
  const compare = thenById(options.order);
  const groupOf = (record: Row): string | null =>
    record.deletedAt && !options.withDeleted ? null : keyOf(record);
  // Most groups are of orders long past and never read, so each is sorted when it first is.
  const inOrder = rememberPerObject((group: Row[]) => group.sort(compare));
  const groupsIn = (
    settled: Layers<Row>['settled'],
    recent: Layers<Row>['recent'] = new Map(),
  ): Groups<Row> & Layers<Row> => ({
    settled,
    recent,
    of(key) {
      const group = recent.get(key) ?? settled.get(key);
      return group && group.length > 1 ? inOrder(group) : (group ?? NONE);
    },
  });

  return following(name, groupsIn(new Map()), (before, difference) => {
    const { settled } = before;
    const gone = gather(difference.gone, groupOf);
    const arrived = gather(difference.arrived, groupOf);
    if (gone.size + arrived.size === 0) return before;
    if (settled.size === 0) return groupsIn(arrived);

    const recent = new Map(before.recent);
    const held = (key: string): Row[] => recent.get(key) ?? settled.get(key) ?? [];
    const dropped = new Set(difference.gone);
    const isKept = (record: Row): boolean => !dropped.has(record);
    gone.forEach((_, key) => recent.set(key, held(key).filter(isKept)));
    arrived.forEach((records, key) => recent.set(key, held(key).concat(records)));
    if (recent.size <= MOST_RECENT) return groupsIn(settled, recent);

    const all = new Map(settled);
    recent.forEach((group, key) => all.set(key, group));
    return groupsIn(all);
  });
}
