import { IsString, Matches, MaxLength } from 'class-validator';
import { LIMITS } from '../../../../shared/limits';

const TOO_LONG = `Paste at most ${LIMITS.recipeTextLength.toLocaleString('en')} characters.`;

export class PastedRecipeDto {
  @Matches(/\S/, { message: 'Paste a recipe first.' })
  @MaxLength(LIMITS.recipeTextLength, { message: TOO_LONG })
  @IsString()
  text!: string;
}
