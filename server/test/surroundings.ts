import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createDatabase, dropDatabase, withClient } from '../../dev/database';
import { Mailbox } from './mailbox';

/** What a server is given: a database, a mail server and a media folder, each made for one test file. */
export class Surroundings {
  readonly mailbox = new Mailbox();
  readonly databaseName = `crumbcoat_test_${randomUUID().slice(0, 8)}`;
  databaseUrl = '';
  mediaDir = '';

  get environment() {
    return {
      DATABASE_URL: this.databaseUrl,
      SMTP_URL: this.mailbox.url,
      MAIL_FROM: 'Crumbcoat <hello@crumbcoat.example>',
      JWT_SECRET: 'a secret that only the tests sign with',
      PUBLIC_URL: 'https://crumbcoat.example',
      MEDIA_DIR: this.mediaDir,
      PORT: '0',
    };
  }

  async create() {
    this.databaseUrl = await createDatabase(this.databaseName);
    this.mediaDir = await mkdtemp(join(tmpdir(), 'crumbcoat-media-'));
    await this.mailbox.start();
  }

  async remove() {
    await this.mailbox.stop();
    await dropDatabase(this.databaseName);
    await rm(this.mediaDir, { recursive: true, force: true });
  }

  sql(text: string, values?: unknown[]) {
    return withClient(this.databaseUrl, async client => (await client.query(text, values)).rows);
  }

  /** From the database's own list, with the table that the others refer to first. */
  async tables(): Promise<string[]> {
    const rows = await this.sql(
      `SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY tablename <> 'accounts'`,
    );
    return rows.map(row => row.tablename);
  }

  /** Every row of every table, as text. */
  async everyRow(): Promise<Record<string, string[]>> {
    const lists = (await this.tables()).map(
      table => `ARRAY(SELECT stored::text FROM ${table} stored ORDER BY 1) AS ${table}`,
    );
    return (await this.sql(`SELECT ${lists.join()}`))[0];
  }
}
