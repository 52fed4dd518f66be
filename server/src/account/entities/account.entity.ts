import { Column, Entity, PrimaryColumn } from 'typeorm';
import type { SubscriptionStatus } from '../../../../shared/contract';

/** What the server owns of a business. Every other row of the business cascades from it. */
@Entity('accounts')
export class AccountEntity {
  @PrimaryColumn('uuid') businessId!: string;
  @Column('uuid') ownerId!: string;
  @Column('text', { unique: true }) email!: string;
  @Column('text', { unique: true }) bookingSlug!: string;
  @Column('timestamptz') trialEndsAt!: Date;
  @Column('text', { default: 'trial' }) subscriptionStatus!: SubscriptionStatus;
  /** The last sequence number given to a record. Writers take turns by locking this row. */
  @Column('bigint', { default: 0 }) head!: string;
}
