import { Column, Index, PrimaryColumn } from 'typeorm';
import type { Instant } from '../../../../shared/records/fields';
import { BelongsToAccount } from '../../account/entities/belongs-to-account.decorator';
import { InstantColumn } from './columns';

/** Records have no keys to each other, because a child may arrive before its parent. */
@Index(['businessId', 'sequence'])
export abstract class RecordEntity {
  @PrimaryColumn('uuid') @BelongsToAccount() businessId!: string;
  @PrimaryColumn('uuid') id!: string;
  /** Its place among the business's writes, which is what a pull's cursor counts. */
  @Column('bigint', { select: false }) sequence!: string;
  /** Its size as JSON, so that a pull can cut a page before reading it. */
  @Column('integer', { select: false }) byteSize!: number;
  @InstantColumn() updatedAt!: Instant;
  @InstantColumn({ nullable: true }) deletedAt!: Instant | null;
}
