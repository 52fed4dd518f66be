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
import { forEachRow } from '../database/direct-queries';
import type { PageWriter } from './page-writer';
import { describeTable } from './record-table';
import { RecordWriter } from './record-writer';
import { type PageRow, pageStatement } from './statements';

type PageEnd = Pick<PullReply, 'cursor' | 'head'>;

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

  async pull(caller: Caller, request: PullRequest, writer: PageWriter): Promise<void> {
    const { cursor, head } = await this.readPage(caller, request, writer);
    writer.end({ cursor, head, more: cursor < head, ...(await this.finish(caller)) });
  }

  private async readPage(
    { account, head, epoch }: Caller,
    request: PullRequest,
    writer: PageWriter,
  ): Promise<PageEnd> {
    if (request.epoch && request.epoch !== epoch) return { cursor: 0, head };
    if (request.since >= head) return { cursor: head, head };

    let end: PageEnd | undefined;
    const query = { text: this.page, values: [account.businessId, request.since] };
    await forEachRow<PageRow>(this.manager, query, ({ kind, json }) => {
      if (kind === 'end') end = JSON.parse(json) as PageEnd;
      else writer.add(kind, json);
    });
    if (!end) throw accountDeleted();
    return end;
  }

  private async finish({ account, epoch, deviceId, lastSyncIsStale }: Caller): Promise<SyncReply> {
    if (lastSyncIsStale) {
      await this.manager.update(DeviceEntity, { id: deviceId }, { lastSyncedAt: () => 'now()' });
    }
    return { account, epoch, serverTime: new Date().toISOString() };
  }
}
