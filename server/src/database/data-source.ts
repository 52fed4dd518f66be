import { DataSource } from 'typeorm';
import { readDatabaseUrl } from '../settings/settings';
import { dataSourceOptions } from './data-source-options';

/** Read by TypeORM's command line, to write a migration. */
export const dataSource = new DataSource(dataSourceOptions(readDatabaseUrl(process.env)));
