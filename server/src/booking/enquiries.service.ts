import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { EntityManager, In, IsNull, MoreThan } from 'typeorm';
import { findByContact } from '../../../shared/customers/contact';
import { derivedId } from '../../../shared/derivedId';
import type { Business } from '../../../shared/records/business';
import type { Instant } from '../../../shared/records/fields';
import { DAY_MS, shiftInstant, toInstant } from '../../../shared/time/days';
import { lockAccount } from '../account/lock-account';
import { OutboxService } from '../mail/outbox.service';
import { MediaStore } from '../media/media-store';
import { RateCountersService } from '../rate-limit/rate-counters.service';
import { CustomerEntity } from '../sync/entities/customer.entity';
import { OrderEntity } from '../sync/entities/order.entity';
import { RecordWriter } from '../sync/record-writer';
import { enquiryMail } from './enquiry-mail';
import { enquiryIdOf, newCustomer, newEnquiry } from './enquiry-records';
import type { Booking } from './form/submission';
import type { Shop } from './shop';

function isRepeat(
  manager: EntityManager,
  businessId: string,
  booking: Booking,
  now: Instant,
): Promise<boolean> {
  const aDayAgo = shiftInstant(now, -DAY_MS);
  return manager.existsBy(OrderEntity, {
    businessId,
    id: In([enquiryIdOf(booking, now), enquiryIdOf(booking, aDayAgo)]),
    createdAt: MoreThan(aDayAgo),
  });
}

async function findCustomerId(
  manager: EntityManager,
  business: Business,
  { contact }: Booking,
): Promise<string | undefined> {
  const customers = await manager.find(CustomerEntity, {
    select: { businessId: true, id: true, email: true, phone: true },
    where: { businessId: business.id, deletedAt: IsNull() },
    order: { createdAt: 'ASC' },
  });
  return findByContact(customers, contact, business.phoneCountry)?.id;
}

@Injectable()
export class EnquiriesService {
  constructor(
    private readonly manager: EntityManager,
    private readonly records: RecordWriter,
    private readonly media: MediaStore,
    private readonly outbox: OutboxService,
    private readonly counters: RateCountersService,
  ) {}

  /** Saves a booking and tells the baker, unless the very same one came within the last day. */
  async take(shop: Shop, booking: Booking, visitor: string): Promise<void> {
    const { business } = shop;
    await this.manager.transaction(async manager => {
      await lockAccount(manager, business.id);
      const now = toInstant(Date.now());
      if (await isRepeat(manager, business.id, booking, now)) return;

      await this.counters.spend(manager, [
        ['bookingsPerVisitor', visitor],
        ['bookingsPerBusiness', business.id],
      ]);
      await this.save(manager, business, booking, now);
      await this.outbox.queue(manager, business.id, enquiryMail(shop, booking));
    });
    void this.outbox.sendDue();
  }

  private async save(
    manager: EntityManager,
    business: Business,
    booking: Booking,
    now: Instant,
  ): Promise<void> {
    const id = enquiryIdOf(booking, now);
    const referencePhotoUrls: string[] = [];
    for (const [place, photo] of booking.photos.entries()) {
      const photoId = derivedId(id, 'photo', place);
      referencePhotoUrls.push(await this.media.save(manager, business.id, photoId, photo));
    }
    const knownId = await findCustomerId(manager, business, booking);
    const customerId = knownId ?? randomUUID();
    const stamps = { businessId: business.id, createdAt: now, updatedAt: now };
    await this.records.write(manager, business.id, {
      customers: knownId ? [] : [newCustomer(booking, { ...stamps, id: customerId })],
      orders: [newEnquiry(booking, business, { ...stamps, id, customerId, referencePhotoUrls })],
    });
  }
}
