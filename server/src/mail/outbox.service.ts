import { Injectable, Logger, type OnModuleDestroy } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import { DataSource, type EntityManager, Raw } from 'typeorm';
import { MINUTE_MS } from '../../../shared/time/days';
import { QueuedMailEntity } from './entities/queued-mail.entity';
import type { Mail } from './mail';
import { SmtpService } from './smtp.service';

const FIRST_RETRY_MS = 5_000;
const SLOWEST_RETRY_MS = 15 * MINUTE_MS;
/** About a week of tries. A refusal is tried again too, as it may come from a relay set up wrongly. */
const MOST_FAILURES = 700;

/** Mail that must go even if SMTP is down just now. */
@Injectable()
export class OutboxService implements OnModuleDestroy {
  private readonly logger = new Logger(OutboxService.name);
  private lastRound: Promise<void> = Promise.resolve();
  private stopping = false;

  constructor(
    private readonly dataSource: DataSource,
    private readonly smtp: SmtpService,
  ) {}

  /** The mail goes only if the caller's transaction commits. Call `sendDue` then to send it at once. */
  async queue(manager: EntityManager, businessId: string, mail: Mail): Promise<void> {
    await manager.insert(QueuedMailEntity, { businessId, mail });
  }

  /** Never rejects. Rounds run one after another, so they hold one connection between them. */
  @Interval(FIRST_RETRY_MS)
  sendDue(): Promise<void> {
    this.lastRound = this.lastRound.then(() => this.runRound());
    return this.lastRound;
  }

  async onModuleDestroy(): Promise<void> {
    this.stopping = true;
    await this.lastRound;
  }

  private async runRound(): Promise<void> {
    try {
      let found = true;
      while (found && !this.stopping) {
        found = await this.dataSource.transaction(manager => this.sendNext(manager));
      }
    } catch (error) {
      this.logger.error({ err: error }, 'The mail outbox could not be read');
    }
  }

  /** The row stays locked while it is sent, so other instances pass over it. */
  private async sendNext(manager: EntityManager): Promise<boolean> {
    const queued = await manager.findOne(QueuedMailEntity, {
      where: { sendAt: Raw(column => `${column} <= now()`) },
      order: { sendAt: 'ASC' },
      lock: { mode: 'pessimistic_write', onLocked: 'skip_locked' },
    });
    if (!queued) return false;

    const { id, mail, failures } = queued;
    const outcome = await this.smtp.send(mail);
    if (outcome === 'sent' || failures >= MOST_FAILURES) {
      await manager.delete(QueuedMailEntity, { id });
    } else {
      const waitMs = Math.min(FIRST_RETRY_MS * 2 ** failures, SLOWEST_RETRY_MS);
      const sendAt = (): string => `clock_timestamp() + interval '${waitMs} milliseconds'`;
      await manager.update(QueuedMailEntity, { id }, { failures: failures + 1, sendAt });
    }
    return true;
  }
}
