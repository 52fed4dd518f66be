import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TextButton } from '../../../components/buttons/TextButton';
import { useAct } from '../../../hooks/useAct';
import { useDeleteRecord } from '../../../hooks/useDeleteRecord';
import { useSaveOnce } from '../../../hooks/useSaveOnce';
import type { ScreenProps } from '../../../navigation/params';
import { describeRecipeDeletion } from '../../../shared/recipes/library';
import type { Recipe } from '../../../shared/records/recipe';
import { deleteRecipe, duplicateRecipe } from '../../../store/actions/recipes';
import { selectOrdersUsing } from '../../../store/selectors/recipes';

export function RecipeActions({ recipe }: { recipe: Recipe }): ReactElement {
  const navigation = useNavigation<ScreenProps<'Recipe'>['navigation']>();
  const act = useAct();
  const deleteRecord = useDeleteRecord();

  const duplicate = useSaveOnce(() => {
    const saved = act(duplicateRecipe(recipe.id), { done: 'Recipe duplicated' });
    if (saved) navigation.replace('Recipe', { recipeId: saved.value.id });
    return saved !== null;
  });

  const askToDelete = (): void =>
    deleteRecord({
      name: recipe.name,
      noun: 'recipe',
      describe: state => describeRecipeDeletion(selectOrdersUsing(state, recipe.id)),
      action: deleteRecipe(recipe.id),
      done: 'Recipe deleted',
    });

  return (
    <View className="flex-row flex-wrap justify-center gap-x-10">
      <TextButton label="Duplicate" icon={Copy} onPress={duplicate} />
      <TextButton label="Delete recipe" icon={Trash2} colour="danger" onPress={askToDelete} />
    </View>
  );
}
