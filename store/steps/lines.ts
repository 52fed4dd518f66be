import isEqual from 'fast-deep-equal';
import { Draft, type NewRecord } from '../writing/draft';

type LineTable = 'recipeLines' | 'orderRecipes' | 'orderSupplies';

/**
 * Saves an editor's list of lines. Only what differs from the list as it was `opened` is written,
 * so that another phone's changes to the other lines stay.
 */
export function writeLines<Table extends LineTable, Entry extends { lineId: string | null }>(
  draft: Draft,
  table: Table,
  { entries, opened }: { entries: readonly Entry[]; opened: readonly Entry[] },
  toRecord: (entry: Entry, position: number) => NewRecord<Table>,
): void {
  for (const { lineId } of opened) {
    if (lineId && !entries.some(entry => entry.lineId === lineId)) draft.remove(table, lineId);
  }
  let position = -1;
  for (const entry of entries) {
    const { lineId } = entry;
    position = lineId ? draft.get(table, lineId).position : position + 1;
    if (opened.some(other => isEqual(other, entry))) continue;
    draft.create(table, { ...toRecord(entry, position), id: lineId ?? undefined });
  }
}
