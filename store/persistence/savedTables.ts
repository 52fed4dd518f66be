import { TABLE_NAMES, type TableName } from '../../shared/records/tables';
import { buildTables, EMPTY_TABLE, type Chunk, type Stored, type Tables } from '../tables/table';
import type { Shelf } from './shelf';

const chunkKey = (table: TableName, index: number): string => `${table}/${index}`;

/** The tables as they stand on the disk, one value for each chunk. */
export class SavedTables {
  private readonly onDisk = new Map<string, Chunk<Stored>>();

  constructor(private readonly shelf: Shelf) {}

  /** An unreadable chunk loads as empty, and is overwritten by the next save. */
  load(): { tables: Tables; isWhole: boolean } {
    let isWhole = true;
    const tables = buildTables(table =>
      EMPTY_TABLE.map((_, index) => {
        const key = chunkKey(table, index);
        const records = this.shelf.read<Stored[]>(key) ?? [];
        const chunk = new Map<string, Stored>();
        if (Array.isArray(records)) {
          records.forEach(record => chunk.set(record.id, record));
          this.onDisk.set(key, chunk);
        } else {
          isWhole = false;
        }
        return chunk;
      }),
    );
    return { tables, isWhole };
  }

  save(tables: Tables): void {
    for (const table of TABLE_NAMES) {
      tables[table].forEach((chunk: Chunk<Stored>, index) => {
        const key = chunkKey(table, index);
        if (chunk === this.onDisk.get(key)) return;
        this.shelf.write(key, Array.from(chunk.values()));
        this.onDisk.set(key, chunk);
      });
    }
  }

  erase(): void {
    for (const table of TABLE_NAMES) {
      EMPTY_TABLE.forEach((_, index) => this.shelf.remove(chunkKey(table, index)));
    }
  }
}
