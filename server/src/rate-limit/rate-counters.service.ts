import { Inject, Injectable } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import type { ThrottlerStorage } from '@nestjs/throttler';
import { InjectRepository } from '@nestjs/typeorm';
import { type EntityManager, LessThan, Raw, Repository } from 'typeorm';
import { HOUR_MS } from '../../../shared/time/days';
import { ApiError } from '../common/api-error';
import { Keyring } from '../settings/keyring';
import { RateCounterEntity } from './entities/rate-counter.entity';
import { RATE_LIMITS, type RateLimitName, type RateLimits } from './rate-limits';
import { waitMessage } from './wait-message';

/** A limit as it applies to an account or an address, or to one visitor's share of that. */
export type Allowance = [name: RateLimitName, subject: string, visitor?: string];

interface Count {
  hits: number;
  /** Until the count starts again. */
  seconds: number;
}

const COUNT_HIT = `
  INSERT INTO rate_counters AS counter (key_hash, hits, resets_at)
  VALUES ($1, 1, now() + $2 * interval '1 millisecond')
  ON CONFLICT (key_hash) DO UPDATE SET
    hits = CASE WHEN counter.resets_at > now() THEN counter.hits + 1 ELSE 1 END,
    resets_at = CASE WHEN counter.resets_at > now() THEN counter.resets_at ELSE excluded.resets_at END
  RETURNING hits, ceil(extract(epoch FROM resets_at - now()))::integer AS seconds`;

/** Counts in PostgreSQL, so that a limit holds across instances and restarts. */
@Injectable()
export class RateCountersService implements ThrottlerStorage {
  constructor(
    @InjectRepository(RateCounterEntity) private readonly counters: Repository<RateCounterEntity>,
    @Inject(RATE_LIMITS) private readonly limits: RateLimits,
    private readonly keyring: Keyring,
  ) {}

  /** The subject's hash comes first, so that all of its counters can be found. */
  keyOf([name, subject, visitor = '']: Allowance): string {
    return [subject, `${name} ${subject} ${visitor}`]
      .map(part => this.keyring.fingerprint(part))
      .join(':');
  }

  async increment(
    key: string,
    windowMs: number,
    limit: number,
  ): ReturnType<ThrottlerStorage['increment']> {
    const { hits, seconds } = await this.countHit(this.counters.manager, key, windowMs);
    return {
      totalHits: hits,
      isBlocked: hits > limit,
      timeToExpire: seconds,
      timeToBlockExpire: seconds,
    };
  }

  /**
   * Uses one of each allowance, and refuses past any limit. Call it in a transaction, so that a
   * request that is refused, here or later, uses none of them.
   */
  async spend(manager: EntityManager, allowances: Allowance[]): Promise<void> {
    for (const allowance of allowances) {
      const [name] = allowance;
      const { limit, windowMs } = this.limits[name];
      const { hits, seconds } = await this.countHit(manager, this.keyOf(allowance), windowMs);
      if (hits > limit) throw new ApiError('rate_limited', waitMessage(seconds));
    }
  }

  async refund(allowances: Allowance[]): Promise<void> {
    for (const allowance of allowances) {
      await this.counters.decrement({ keyHash: this.keyOf(allowance) }, 'hits', 1);
    }
  }

  async forget(manager: EntityManager, subjects: string[]): Promise<void> {
    const hashes = subjects.map(subject => this.keyring.fingerprint(subject));
    const keyHash = Raw(key => `split_part(${key}, ':', 1) = ANY(:hashes)`, { hashes });
    await manager.delete(RateCounterEntity, { keyHash });
  }

  @Interval(HOUR_MS)
  async removeExpired(): Promise<void> {
    await this.counters.delete({ resetsAt: LessThan(new Date()) });
  }

  private async countHit(manager: EntityManager, key: string, windowMs: number): Promise<Count> {
    const [count] = await manager.query<[Count]>(COUNT_HIT, [key, windowMs]);
    return count;
  }
}
