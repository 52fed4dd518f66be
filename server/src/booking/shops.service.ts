import { basename } from 'node:path';
import { Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { isReadOnly } from '../../../shared/account/access';
import { AccountEntity } from '../account/entities/account.entity';
import { ApiError } from '../common/api-error';
import { MediaStore } from '../media/media-store';
import { BusinessEntity } from '../sync/entities/business.entity';
import { dayAt, type Shop } from './shop';

/** A link may be typed in capitals, or copied with the full stop that followed it. */
const tidySlug = (typed: string): string => typed.toLowerCase().replace(/[^a-z\d-]/g, '');

const noSuchForm = (): ApiError =>
  new ApiError('not_found', 'There is no booking form at this address.');

@Injectable()
export class ShopsService {
  constructor(
    private readonly manager: EntityManager,
    private readonly media: MediaStore,
  ) {}

  async find(typedSlug: string): Promise<Shop> {
    const slug = tidySlug(typedSlug);
    const account = await this.manager.findOneBy(AccountEntity, { bookingSlug: slug });
    if (!account) throw noSuchForm();
    const { businessId, email, subscriptionStatus, trialEndsAt } = account;
    const business = await this.manager.findOneBy(BusinessEntity, { businessId, id: businessId });
    if (!business) throw noSuchForm();

    const logoId = business.logoUrl && basename(business.logoUrl);
    const now = new Date().toISOString();
    const plan = { subscriptionStatus, trialEndsAt: trialEndsAt.toISOString() };
    return {
      slug,
      business,
      ownerEmail: email,
      logoId: logoId && (await this.media.has(businessId, logoId)) ? logoId : null,
      isOpen: business.bookingEnabled && business.name.trim() !== '' && !isReadOnly(plan, now),
      today: dayAt(business, now),
    };
  }

  async readLogo({ business, logoId }: Shop): Promise<Buffer | null> {
    return logoId ? this.media.read(business.id, logoId) : null;
  }
}
