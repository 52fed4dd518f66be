import { Column, Entity } from 'typeorm';
import type { DecimalText } from '../../../../shared/records/fields';
import type { RecipeLine } from '../../../../shared/records/recipe';
import { DecimalColumn } from './columns';
import { RecordEntity } from './record.entity';

@Entity('recipe_lines')
export class RecipeLineEntity extends RecordEntity implements RecipeLine {
  @Column('uuid') recipeId!: string;
  @Column('uuid') ingredientId!: string;
  @DecimalColumn() qty!: DecimalText;
  @Column('text') unit!: RecipeLine['unit'];
  @Column('integer') position!: number;
}
