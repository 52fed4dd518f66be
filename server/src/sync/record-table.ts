import type { DataSource } from 'typeorm';
import { RECORD_SCHEMAS, type TableName } from '../../../shared/records/tables';
import { RECORD_ENTITIES } from './record-entities';

/** Each name is already quoted for SQL. */
export interface RecordField {
  property: string;
  column: string;
  type: string;
}

export interface RecordTable {
  kind: TableName;
  sqlName: string;
  /** The fields of the kind's schema, in its order. */
  fields: RecordField[];
}

export function describeTable(dataSource: DataSource, kind: TableName): RecordTable {
  const entity = dataSource.getMetadata(RECORD_ENTITIES[kind]);
  const fields = Object.keys(RECORD_SCHEMAS[kind].shape).map(property => {
    const column = entity.findColumnWithPropertyName(property);
    if (typeof column?.type !== 'string') {
      throw new Error(`${entity.name} needs a typed column for ${property}`);
    }
    return {
      property: `"${property}"`,
      column: `"${column.databaseName}"`,
      type: column.isArray ? `${column.type}[]` : column.type,
    };
  });
  return { kind, sqlName: `"${entity.tableName}"`, fields };
}
