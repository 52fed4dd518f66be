import { Column, Entity } from 'typeorm';
import type { DecimalText, Instant } from '../../../../shared/records/fields';
import type { StockAdjustment } from '../../../../shared/records/pantry';
import { DecimalColumn, InstantColumn } from './columns';
import { RecordEntity } from './record.entity';

@Entity('stock_adjustments')
export class StockAdjustmentEntity extends RecordEntity implements StockAdjustment {
  @Column('uuid') itemId!: string;
  @Column('text') itemKind!: StockAdjustment['itemKind'];
  @DecimalColumn() qty!: DecimalText;
  @Column('text') reason!: StockAdjustment['reason'];
  @InstantColumn() adjustedAt!: Instant;
  @Column('text') note!: string;
}
