import type { Writable } from 'node:stream';
import type { PullReply } from '../../../shared/contract';
import type { TableName } from '../../../shared/records/tables';

const PIECE_LENGTH = 64 * 1024;

/**
 * Sends a PullReply in pieces, so that its start is compressed and on its way while PostgreSQL is
 * still writing the rest. The records' JSON is passed on unparsed.
 */
export class PageWriter {
  private unsent = '{"changes":{';
  private table: TableName | null = null;

  constructor(private readonly reply: Writable) {}

  /** Each table's records must come together. */
  add(table: TableName, json: string): void {
    this.unsent += table === this.table ? ',' : `${this.table ? '],' : ''}"${table}":[`;
    this.unsent += json;
    this.table = table;
    if (this.unsent.length < PIECE_LENGTH) return;
    this.reply.write(this.unsent);
    this.unsent = '';
  }

  end(rest: Omit<PullReply, 'changes'>): void {
    this.reply.end(`${this.unsent}${this.table ? ']' : ''}},${JSON.stringify(rest).slice(1)}`);
  }
}
