import { Column, Entity } from 'typeorm';
import type { DecimalText, Instant } from '../../../../shared/records/fields';
import type { Supply } from '../../../../shared/records/pantry';
import { DecimalColumn, InstantColumn } from './columns';
import { RecordEntity } from './record.entity';

@Entity('supplies')
export class SupplyEntity extends RecordEntity implements Supply {
  @Column('text') name!: string;
  @Column('text') category!: Supply['category'];
  @DecimalColumn() unitCost!: DecimalText;
  @Column('integer') packSize!: number;
  @Column('integer') stockQty!: number;
  @Column('integer', { nullable: true }) lowStockAt!: number | null;
  @InstantColumn({ nullable: true }) createdAt!: Instant | null;
}
