import { Inject, Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { subscriptionAt } from '../../../shared/account/access';
import type { Account } from '../../../shared/contract';
import { runPrepared } from '../database/direct-queries';
import { SETTINGS, type Settings } from '../settings/settings';
import type { Caller } from './caller';

interface CallerRow extends Omit<Account, 'bookingUrl' | 'trialEndsAt'> {
  trialEndsAt: Date;
  head: string;
  epoch: string;
  lastSyncIsStale: boolean;
}

const FIND_CALLER = {
  name: 'find caller',
  text: `
    SELECT
      account.business_id AS "businessId",
      account.owner_id AS "ownerId",
      account.email,
      account.booking_slug AS "bookingSlug",
      account.trial_ends_at AS "trialEndsAt",
      account.subscription_status AS "subscriptionStatus",
      account.head,
      (SELECT epoch FROM sync_epoch),
      device.letter AS "deviceLetter",
      (others.last_synced_at > greatest(device.signed_in_at, now() - interval '30 days'))
        IS TRUE AS "otherDeviceInUse",
      (device.last_synced_at > greatest(others.signed_in_at, now() - interval '1 hour'))
        IS NOT TRUE AS "lastSyncIsStale"
    FROM devices device
    JOIN accounts account USING (business_id),
    LATERAL (
      SELECT max(last_synced_at) AS last_synced_at, max(signed_in_at) AS signed_in_at
      FROM devices
      WHERE business_id = $1 AND id <> $2 AND signed_out_at IS NULL
    ) others
    WHERE device.business_id = $1 AND device.id = $2 AND device.signed_out_at IS NULL`,
};

/** Reads all that a request needs to know of its caller in one query: the whole of an empty pull. */
@Injectable()
export class CallerLookup {
  constructor(
    private readonly manager: EntityManager,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {}

  async find(businessId: string, deviceId: string): Promise<Caller | null> {
    const [row] = await runPrepared<CallerRow>(this.manager, FIND_CALLER, [businessId, deviceId]);
    if (!row) return null;

    const { head, epoch, lastSyncIsStale, trialEndsAt, ...stored } = row;
    const account = {
      ...stored,
      trialEndsAt: trialEndsAt.toISOString(),
      bookingUrl: `${this.settings.PUBLIC_URL}/b/${stored.bookingSlug}`,
    };
    account.subscriptionStatus = subscriptionAt(account, new Date().toISOString());
    return { account, deviceId, head: Number(head), epoch, lastSyncIsStale };
  }
}
