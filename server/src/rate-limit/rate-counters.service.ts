import { Inject, Injectable } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import type { ThrottlerStorage } from '@nestjs/throttler';
import { InjectRepository } from '@nestjs/typeorm';
import { type EntityManager, In, LessThan, Repository } from 'typeorm';
import { ApiError } from '../common/api-error';
import { HOUR_MS } from '../../../shared/time/days';
import { Keyring } from '../settings/keyring';
import { RateCounterEntity } from './entities/rate-counter.entity';
import { counterKey, RATE_LIMITS, type RateLimitName, type RateLimits } from './rate-limits';
import { waitMessage } from './wait-message';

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
   * Counts one use by a subject that only the request's contents name, and refuses past the limit.
   * Given a transaction's manager, the use counts only if that commits.
   */
  async spend(
    name: RateLimitName,
    subject: string,
    manager = this.counters.manager,
  ): Promise<void> {
    const { limit, windowMs } = this.limits[name];
    const { hits, seconds } = await this.countHit(manager, counterKey(name, subject), windowMs);
    if (hits > limit) throw new ApiError('rate_limited', waitMessage(seconds));
  }

  async refund(name: RateLimitName, subject: string): Promise<void> {
    const keyHash = this.keyring.fingerprint(counterKey(name, subject));
    await this.counters.decrement({ keyHash }, 'hits', 1);
  }

  async forget(manager: EntityManager, subjects: string[]): Promise<void> {
    const hashes = Object.keys(this.limits).flatMap(name =>
      subjects.map(subject => this.keyring.fingerprint(counterKey(name, subject))),
    );
    await manager.delete(RateCounterEntity, { keyHash: In(hashes) });
  }

  @Interval(HOUR_MS)
  async removeExpired(): Promise<void> {
    await this.counters.delete({ resetsAt: LessThan(new Date()) });
  }

  private async countHit(manager: EntityManager, key: string, windowMs: number): Promise<Count> {
    const values = [this.keyring.fingerprint(key), windowMs];
    const [count] = await manager.query<[Count]>(COUNT_HIT, values);
    return count;
  }
}
