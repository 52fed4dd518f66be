import { Column, Entity } from 'typeorm';
import type { DecimalText, Instant } from '../../../../shared/records/fields';
import type { Ingredient } from '../../../../shared/records/pantry';
import { DecimalColumn, InstantColumn } from './columns';
import { RecordEntity } from './record.entity';

@Entity('ingredients')
export class IngredientEntity extends RecordEntity implements Ingredient {
  @Column('text') name!: string;
  @Column('text') unit!: Ingredient['unit'];
  @DecimalColumn() packSize!: DecimalText;
  @Column('text', { nullable: true }) packUnit!: Ingredient['packUnit'];
  @DecimalColumn() packPrice!: DecimalText;
  @Column('boolean') needsPrice!: boolean;
  @DecimalColumn() stockQty!: DecimalText;
  @DecimalColumn({ nullable: true }) lowStockAt!: DecimalText | null;
  @DecimalColumn({ nullable: true }) gramsPerCup!: DecimalText | null;
  @InstantColumn({ nullable: true }) createdAt!: Instant | null;
}
