import { Column, Entity } from 'typeorm';
import type { DecimalText, PlainDate } from '../../../../shared/records/fields';
import type { Payment } from '../../../../shared/records/order';
import { DecimalColumn } from './columns';
import { RecordEntity } from './record.entity';

@Entity('payments')
export class PaymentEntity extends RecordEntity implements Payment {
  @Column('uuid') orderId!: string;
  @DecimalColumn() amount!: DecimalText;
  @Column('date') date!: PlainDate;
  @Column('text') method!: Payment['method'];
}
