import { Column, Entity } from 'typeorm';
import type { Customer } from '../../../../shared/records/customer';
import type { Instant, PlainDate } from '../../../../shared/records/fields';
import { InstantColumn } from './columns';
import { RecordEntity } from './record.entity';

@Entity('customers')
export class CustomerEntity extends RecordEntity implements Customer {
  @Column('text') name!: string;
  @Column('text', { nullable: true }) phone!: string | null;
  @Column('text', { nullable: true }) email!: string | null;
  @Column('date', { nullable: true }) birthday!: PlainDate | null;
  @Column('date', { nullable: true }) anniversary!: PlainDate | null;
  @Column('text') notes!: string;
  @InstantColumn() createdAt!: Instant;
}
