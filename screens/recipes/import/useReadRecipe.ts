import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useServices } from '../../../contexts/ServicesContext';
import { useAppStore } from '../../../hooks/useStore';
import { recipeValues, type RecipeValues } from '../../../shared/forms/recipeForm';
import { LIMITS } from '../../../shared/limits';
import { linesToReview } from '../../../shared/recipes/review';
import { selectIngredients } from '../../../store/selectors/relations';

export class TooManyLinesError extends Error {}

/** Has the server find the ingredients in pasted text, and matches them with the pantry. */
export function useReadRecipe(): UseMutationResult<RecipeValues, Error, string> {
  const { api } = useServices();
  const store = useAppStore();
  return useMutation({
    async mutationFn(text: string) {
      const { title, lines, ...rest } = await api.recipeReader.read(text);
      if (lines.length === 0) throw new Error('The text holds no ingredients');
      if (lines.length > LIMITS.recipeLines) {
        throw new TooManyLinesError(
          `It lists more than ${LIMITS.recipeLines} ingredients. Try one recipe at a time.`,
        );
      }
      const pantry = selectIngredients(store.getState());
      return recipeValues({ ...rest, name: title, lines: linesToReview(lines, pantry) });
    },
  });
}
