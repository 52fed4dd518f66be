import { Module } from '@nestjs/common';
import { extractRecipe } from './extract-recipe';
import { RECIPE_EXTRACTOR, type RecipeExtractor } from './recipe-extractor';
import { RecipeImportController } from './recipe-import.controller';

@Module({
  controllers: [RecipeImportController],
  providers: [{ provide: RECIPE_EXTRACTOR, useValue: extractRecipe satisfies RecipeExtractor }],
})
export class RecipeImportModule {}
