import { Column, Entity } from 'typeorm';
import type { DecimalText, Instant } from '../../../../shared/records/fields';
import type { Delivery } from '../../../../shared/records/order';
import { DecimalColumn, InstantColumn } from './columns';
import { RecordEntity } from './record.entity';

@Entity('deliveries')
export class DeliveryEntity extends RecordEntity implements Delivery {
  @Column('uuid') orderId!: string;
  @InstantColumn() deliveredAt!: Instant;
  @DecimalColumn() ingredientCost!: DecimalText;
  @DecimalColumn() supplyCost!: DecimalText;
  @DecimalColumn() extraCost!: DecimalText;
  @DecimalColumn() hourlyRate!: DecimalText;
  @Column('json') recipeCosts!: Delivery['recipeCosts'];
  @Column('boolean') costIncomplete!: boolean;
  @Column('json') stockUsed!: Delivery['stockUsed'];
}
