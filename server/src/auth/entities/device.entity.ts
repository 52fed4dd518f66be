import { Column, Entity, PrimaryColumn, Unique } from 'typeorm';
import { BelongsToAccount } from '../../account/entities/belongs-to-account.decorator';

/** One sign-in. The row outlives it, so that its letter is never given out again. */
@Entity('devices')
@Unique(['businessId', 'letter'])
export class DeviceEntity {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') @BelongsToAccount() businessId!: string;
  @Column('text') letter!: string;
  @Column('text') refreshTokenHash!: string;
  /** How many times the refresh token has been replaced. */
  @Column('integer') rotation!: number;
  @Column('timestamptz', { default: () => 'now()' }) signedInAt!: Date;
  @Column('timestamptz', { nullable: true }) lastSyncedAt!: Date | null;
  @Column('timestamptz', { nullable: true }) signedOutAt!: Date | null;
}
