import { Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import type { PullReply, PullRequest, PushReply, SyncReply } from '../../../shared/contract';
import { TABLE_NAMES } from '../../../shared/records/tables';
import { checkPush } from '../../../shared/sync/checkPush';
import { isClockAhead } from '../../../shared/sync/clockAhead';
import { accountDeleted } from '../account/lock-account';
import type { Caller } from '../auth/caller';
import { DeviceEntity } from '../auth/entities/device.entity';
import { ApiError } from '../common/api-error';
import { describeTable } from './record-table';
import { RecordWriter } from './record-writer';
import { pageStatement } from './statements';

interface Page {
  changesJson: string;
  cursor: number;
  head: number;
}

@Injectable()
export class SyncService {
  private readonly page: string;

  constructor(
    private readonly manager: EntityManager,
    private readonly records: RecordWriter,
  ) {
    this.page = pageStatement(TABLE_NAMES.map(table => describeTable(manager.dataSource, table)));
  }

  async push(caller: Caller, changes: Record<string, unknown>): Promise<PushReply> {
    const { businessId } = caller.account;
    const { accepted, rejected } = checkPush(changes, businessId);
    const serverTime = new Date().toISOString();
    if (isClockAhead(accepted, serverTime)) {
      throw new ApiError('clock_ahead', 'This device’s clock is ahead.', { serverTime });
    }
    const written = await this.records.write(this.manager, businessId, accepted);
    return {
      current: written.current,
      rejected: [...rejected, ...written.rejected],
      ...(await this.finish(caller)),
    };
  }

  /** A PullReply as JSON text. PostgreSQL writes the records' part, which is passed on unparsed. */
  async pull(caller: Caller, request: PullRequest): Promise<string> {
    const { changesJson, cursor, head } = await this.readPage(caller, request);
    const rest: Omit<PullReply, 'changes'> = {
      cursor,
      head,
      more: cursor < head,
      ...(await this.finish(caller)),
    };
    return `{"changes":${changesJson},${JSON.stringify(rest).slice(1)}`;
  }

  private async readPage({ account, head, epoch }: Caller, request: PullRequest): Promise<Page> {
    if (request.epoch && request.epoch !== epoch) return { changesJson: '{}', cursor: 0, head };
    if (request.since >= head) return { changesJson: '{}', cursor: head, head };

    const values = [account.businessId, request.since];
    const [row] = await this.manager.query<Record<keyof Page, string>[]>(this.page, values);
    if (!row) throw accountDeleted();
    return { changesJson: row.changesJson, cursor: Number(row.cursor), head: Number(row.head) };
  }

  private async finish({ account, epoch, deviceId, lastSyncIsStale }: Caller): Promise<SyncReply> {
    if (lastSyncIsStale) {
      await this.manager.update(DeviceEntity, { id: deviceId }, { lastSyncedAt: () => 'now()' });
    }
    return { account, epoch, serverTime: new Date().toISOString() };
  }
}
