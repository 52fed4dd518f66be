import { Column, Entity } from 'typeorm';
import type { OrderSupply } from '../../../../shared/records/order';
import { RecordEntity } from './record.entity';

@Entity('order_supplies')
export class OrderSupplyEntity extends RecordEntity implements OrderSupply {
  @Column('uuid') orderId!: string;
  @Column('integer') position!: number;
  @Column('uuid') supplyId!: string;
  @Column('integer') qty!: number;
}
