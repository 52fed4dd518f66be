import { Column, Entity, Index, PrimaryGeneratedColumn } from 'typeorm';
import { BelongsToAccount } from '../../account/entities/belongs-to-account.decorator';
import type { Mail } from '../mail';

@Entity('mail_outbox')
export class QueuedMailEntity {
  @PrimaryGeneratedColumn('identity', { type: 'bigint' }) id!: string;
  @Column('uuid') @BelongsToAccount() businessId!: string;
  @Column('json') mail!: Mail;
  @Column('integer', { default: 0 }) failures!: number;
  @Column('timestamptz', { default: () => 'now()' }) @Index() sendAt!: Date;
}
