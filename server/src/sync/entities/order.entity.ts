import { Column, Entity } from 'typeorm';
import type { DecimalText, Instant } from '../../../../shared/records/fields';
import type { Order } from '../../../../shared/records/order';
import { DecimalColumn, InstantColumn } from './columns';
import { RecordEntity } from './record.entity';

@Entity('orders')
export class OrderEntity extends RecordEntity implements Order {
  @Column('uuid') customerId!: string;
  @Column('text') title!: string;
  @Column('text') description!: string;
  @Column('integer', { nullable: true }) servings!: number | null;
  @Column('text') allergies!: string;
  @InstantColumn({ nullable: true }) dueAt!: Instant | null;
  @Column('text') fulfilment!: Order['fulfilment'];
  @Column('text') deliveryAddress!: string;
  @Column('text') status!: Order['status'];
  @Column('text', { nullable: true }) previousStatus!: Order['previousStatus'];
  @InstantColumn({ nullable: true }) cancelledAt!: Instant | null;
  @DecimalColumn() estHours!: DecimalText;
  @DecimalColumn() extraCost!: DecimalText;
  @DecimalColumn({ nullable: true }) targetMarginPct!: DecimalText | null;
  @DecimalColumn({ nullable: true }) price!: DecimalText | null;
  @Column('json') extras!: Order['extras'];
  @Column('text') notes!: string;
  @Column('text') source!: Order['source'];
  @Column('text', { array: true }) referencePhotoUrls!: Order['referencePhotoUrls'];
  @InstantColumn() createdAt!: Instant;
}
