import { DefaultNamingStrategy, type Table } from 'typeorm';

/** Names columns in snake_case, and keys and indexes as PostgreSQL itself would. */
export class SnakeCaseNaming extends DefaultNamingStrategy {
  override columnName(propertyName: string): string {
    return propertyName.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
  }

  override primaryKeyName(table: Table | string): string {
    return this.nameFor(table, [], 'pkey');
  }

  override uniqueConstraintName(table: Table | string, columns: string[]): string {
    return this.nameFor(table, columns, 'key');
  }

  override foreignKeyName(table: Table | string, columns: string[]): string {
    return this.nameFor(table, columns, 'fkey');
  }

  override indexName(table: Table | string, columns: string[]): string {
    return this.nameFor(table, columns, 'idx');
  }

  private nameFor(table: Table | string, columns: string[], suffix: string): string {
    return [this.getTableName(table), ...columns, suffix].join('_');
  }
}
