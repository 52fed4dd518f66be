import { Column, Entity } from 'typeorm';
import type { DecimalText } from '../../../../shared/records/fields';
import type { OrderRecipe } from '../../../../shared/records/order';
import { DecimalColumn } from './columns';
import { RecordEntity } from './record.entity';

@Entity('order_recipes')
export class OrderRecipeEntity extends RecordEntity implements OrderRecipe {
  @Column('uuid') orderId!: string;
  @Column('integer') position!: number;
  @Column('uuid') recipeId!: string;
  @DecimalColumn() scale!: DecimalText;
}
