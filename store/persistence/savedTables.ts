import { TABLE_NAMES, type AnyRecord, type TableName } from '../../shared/records/tables';
import type { Change } from '../../shared/sync/changes';
import { recordListSchema } from '../../shared/sync/replies';
import { EMPTY_TABLE, lazyTables, type Chunk, type Stored, type Tables } from '../tables/table';
import { UNREADABLE, type Shelf } from './shelf';

const chunkKey = (table: TableName, index: number): string => `${table}/${index}`;

/** Deleted records too. */
export const listRecords = (tables: Tables): Change[] =>
  TABLE_NAMES.flatMap(table =>
    tables[table].flatMap((chunk: Chunk<AnyRecord>) => chunk.map(record => ({ table, record }))),
  );

/** The tables as they stand on the disk, one value for each chunk. */
export class SavedTables {
  /** Of the tables read so far. */
  isWhole = true;
  private readonly onDisk = new Map<string, Chunk<Stored>>();
  private lastSaved: Tables | null = null;

  constructor(private readonly shelf: Shelf) {}

  /** An unreadable chunk loads as empty, and is overwritten by the next save. */
  load(): Tables {
    return lazyTables(table =>
      EMPTY_TABLE.map((_, index) => {
        const key = chunkKey(table, index);
        const chunk = this.shelf.read(key, recordListSchema) ?? [];
        if (chunk === UNREADABLE) {
          this.isWhole = false;
          return [];
        }
        this.onDisk.set(key, chunk);
        return chunk;
      }),
    );
  }

  save(tables: Tables): void {
    const changed = TABLE_NAMES.filter(table => tables[table] !== this.lastSaved?.[table]);
    for (const table of changed) {
      tables[table].forEach((chunk: Chunk<Stored>, index) => {
        const key = chunkKey(table, index);
        if (chunk === this.onDisk.get(key)) return;
        this.shelf.write(key, chunk);
        this.onDisk.set(key, chunk);
      });
    }
    this.lastSaved = tables;
  }

  erase(): void {
    for (const table of TABLE_NAMES) {
      EMPTY_TABLE.forEach((_, index) => this.shelf.remove(chunkKey(table, index)));
    }
  }
}
