import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { TRIAL_DAYS } from '../../../shared/account/access';
import type { Account } from '../../../shared/contract';
import { businessSchema } from '../../../shared/records/business';
import { DAY_MS } from '../../../shared/time/days';
import { SignInCodeEntity } from '../auth/entities/sign-in-code.entity';
import { sha256 } from '../common/sha256';
import { MediaStore } from '../media/media-store';
import { RateCountersService } from '../rate-limit/rate-counters.service';
import { Keyring } from '../settings/keyring';
import { RecordWriter } from '../sync/record-writer';
import { newBookingSlug } from './booking-slug';
import { AccountEntity } from './entities/account.entity';
import { DeletedAccountEntity } from './entities/deleted-account.entity';
import { accountDeleted } from './lock-account';

const BEFORE_ANY_EDIT = '1970-01-01T00:00:00.000Z';

export type AccountIdentity = Pick<
  Account,
  'businessId' | 'ownerId' | 'email' | 'bookingSlug' | 'trialEndsAt'
>;

@Injectable()
export class AccountService {
  constructor(
    private readonly manager: EntityManager,
    private readonly records: RecordWriter,
    private readonly media: MediaStore,
    private readonly counters: RateCountersService,
    private readonly keyring: Keyring,
  ) {}

  async findOrOpen(manager: EntityManager, email: string): Promise<AccountIdentity> {
    await this.openUnlessTaken(manager, {
      businessId: randomUUID(),
      ownerId: randomUUID(),
      email,
      bookingSlug: newBookingSlug(),
      trialEndsAt: new Date(Date.now() + TRIAL_DAYS * DAY_MS).toISOString(),
    });
    const account = await manager.findOneBy(AccountEntity, { email });
    if (!account) throw accountDeleted();
    const { businessId, ownerId, bookingSlug, trialEndsAt } = account;
    return { businessId, ownerId, email, bookingSlug, trialEndsAt: trialEndsAt.toISOString() };
  }

  /** Puts back an account that a restored backup lacks. False if its address has a new one. */
  async reopenIfLost(manager: EntityManager, identity: AccountIdentity): Promise<boolean> {
    const { businessId } = identity;
    if (await manager.existsBy(AccountEntity, { businessId })) return true;
    await this.refuseIfDeleted(businessId, manager);
    await this.openUnlessTaken(manager, identity);
    return manager.existsBy(AccountEntity, { businessId });
  }

  async refuseIfDeleted(businessId: string, manager = this.manager): Promise<void> {
    if (await manager.existsBy(DeletedAccountEntity, { idHash: sha256(businessId) })) {
      throw accountDeleted();
    }
  }

  /** The files go before the commit, so that a failure leaves an account that can ask again. */
  async delete({ businessId, email }: AccountIdentity): Promise<void> {
    await this.manager.transaction(async manager => {
      await manager.delete(AccountEntity, { businessId });
      await manager.upsert(DeletedAccountEntity, { idHash: sha256(businessId) }, ['idHash']);
      await manager.delete(SignInCodeEntity, { emailHash: this.keyring.fingerprint(email) });
      await this.counters.forget(manager, [businessId, email]);
      await this.media.removeAll(businessId);
    });
  }

  private async openUnlessTaken(manager: EntityManager, identity: AccountIdentity): Promise<void> {
    const { businessId } = identity;
    await manager
      .createQueryBuilder()
      .insert()
      .into(AccountEntity)
      .values({ ...identity })
      .orIgnore()
      .execute();
    if (!(await manager.existsBy(AccountEntity, { businessId }))) return;
    const business = businessSchema.parse({ id: businessId, updatedAt: BEFORE_ANY_EDIT });
    await this.records.write(manager, businessId, { businesses: [business] });
  }
}
