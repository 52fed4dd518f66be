import { Body, Controller, HttpCode, HttpStatus, Inject, Post, UseGuards } from '@nestjs/common';
import type { ExtractedRecipe } from '../../../shared/contract';
import { WritableGuard } from '../account/writable.guard';
import { RateLimited } from '../rate-limit/rate-limited.decorator';
import { PastedRecipeDto } from './dto/pasted-recipe.dto';
import { RECIPE_EXTRACTOR, type RecipeExtractor } from './recipe-extractor';

@Controller('ai')
export class RecipeImportController {
  constructor(@Inject(RECIPE_EXTRACTOR) private readonly extract: RecipeExtractor) {}

  @Post('recipe')
  @HttpCode(HttpStatus.OK)
  @UseGuards(WritableGuard)
  @RateLimited('recipeImports')
  async read(@Body() { text }: PastedRecipeDto): Promise<ExtractedRecipe> {
    return this.extract(text);
  }
}
