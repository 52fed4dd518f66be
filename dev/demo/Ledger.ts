import { derivedId } from '../../shared/derivedId';
import type { PriceBook } from '../../shared/orders/materials';
import { costRecipe, type RecipeCost } from '../../shared/recipes/cost';
import type { Instant, PlainDate } from '../../shared/records/fields';
import type { Supply } from '../../shared/records/pantry';
import { RECORD_SCHEMAS } from '../../shared/records/tables';
import type { Changes, RecordInput, RecordOf, TableName } from '../../shared/records/tables';
import { addDays, atTime, dayOf, MINUTE_MS, shiftInstant } from '../../shared/time/days';

export type Fields<Table extends TableName> = Omit<RecordInput<Table>, 'id' | 'updatedAt'> & {
  id?: string;
};

/** Lets one record point at another by its short name. */
export const idOf = (table: TableName, key: string | number): string =>
  derivedId('demo', table, key);

/** Collects the demo's records, each checked by its schema and dated relative to `now`. */
export class Ledger implements PriceBook {
  readonly changes: Changes = {};

  constructor(readonly now: Instant) {}

  add<Table extends TableName>(table: Table, fields: Fields<Table>): RecordOf<Table> {
    const records = this.all(table);
    const stamped = { id: idOf(table, records.length), updatedAt: this.now, ...fields };
    const record = RECORD_SCHEMAS[table].parse(stamped) as RecordOf<Table>;
    records.push(record);
    return record;
  }

  all<Table extends TableName>(table: Table): RecordOf<Table>[] {
    return (this.changes[table] ??= []);
  }

  get<Table extends TableName>(table: Table, id: string): RecordOf<Table> {
    const record = this.all(table).find(each => each.id === id);
    if (!record) throw new Error(`The demo’s ${table} lack ${id}`);
    return record;
  }

  day(fromToday: number): PlainDate {
    return addDays(dayOf(this.now), fromToday);
  }

  at(fromToday: number, time: string): Instant {
    return atTime(this.day(fromToday), time);
  }

  /** For what has already happened, however early in the day the demo is made. */
  pastAt(fromToday: number, time: string): Instant {
    const instant = this.at(fromToday, time);
    return instant < this.now ? instant : this.now;
  }

  minutesAgo(minutes: number): Instant {
    return shiftInstant(this.now, -minutes * MINUTE_MS);
  }

  recipeCost(recipeId: string): RecipeCost {
    const lines = this.all('recipeLines').filter(line => line.recipeId === recipeId);
    return costRecipe(lines, this.get('recipes', recipeId).yieldServings, id =>
      this.get('ingredients', id),
    );
  }

  supply(supplyId: string): Supply {
    return this.get('supplies', supplyId);
  }
}
