import { RecipeScreen } from '../../screens/recipes/detail/RecipeScreen';
import { RecipeEditorScreen } from '../../screens/recipes/editor/RecipeEditorScreen';
import { RecipeImportScreen } from '../../screens/recipes/import/RecipeImportScreen';
import type { Area } from '../area';

export const recipesArea: Area = {
  Recipe: RecipeScreen,
  RecipeEditor: RecipeEditorScreen,
  RecipeImport: RecipeImportScreen,
};
