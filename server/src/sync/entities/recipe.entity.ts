import { Column, Entity } from 'typeorm';
import type { Recipe } from '../../../../shared/records/recipe';
import { RecordEntity } from './record.entity';

@Entity('recipes')
export class RecipeEntity extends RecordEntity implements Recipe {
  @Column('text') name!: string;
  @Column('integer') yieldServings!: number;
  @Column('text') method!: string;
  @Column('text') source!: Recipe['source'];
}
