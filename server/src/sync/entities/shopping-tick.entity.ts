import { Column, Entity } from 'typeorm';
import type { DecimalText, Instant } from '../../../../shared/records/fields';
import type { ShoppingTick } from '../../../../shared/records/pantry';
import { DecimalColumn, InstantColumn } from './columns';
import { RecordEntity } from './record.entity';

@Entity('shopping_ticks')
export class ShoppingTickEntity extends RecordEntity implements ShoppingTick {
  @Column('uuid') itemId!: string;
  @Column('text') itemKind!: ShoppingTick['itemKind'];
  @DecimalColumn() qty!: DecimalText;
  @InstantColumn() tickedAt!: Instant;
  @DecimalColumn({ nullable: true }) shortQty!: DecimalText | null;
}
