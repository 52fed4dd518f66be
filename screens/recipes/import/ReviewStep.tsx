import { useNavigation, usePreventRemove } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import pluralize from 'pluralize';
import { useRef, type ReactElement } from 'react';
import { Notice } from '../../../components/feedback/Notice';
import { useConfirmDiscard } from '../../../contexts/ConfirmContext';
import { useToast } from '../../../contexts/ToastContext';
import { useAct } from '../../../hooks/useAct';
import type { ScreenProps } from '../../../navigation/params';
import type { RecipeDetails, RecipeValues } from '../../../shared/forms/recipeForm';
import { createRecipe } from '../../../store/actions/recipes';
import { RecipeForm } from '../editor/RecipeForm';
import { useRecipeForm } from '../editor/useRecipeForm';

interface ReviewStepProps {
  /** With no lines when the text could not be read, and the baker goes on by hand. */
  found: RecipeValues;
  onBack: () => void;
}

export function ReviewStep({ found, onBack }: ReviewStepProps): ReactElement {
  const navigation = useNavigation<ScreenProps<'RecipeImport'>['navigation']>();
  const act = useAct();
  const toast = useToast();
  const confirmDiscard = useConfirmDiscard();
  const form = useRecipeForm(found);
  const { isDirty } = form.formState;
  const isSaved = useRef(false);
  const wasRead = found.lines.length > 0;

  // The button, a swipe and Android's key all lead back to the pasted text, not out of the import.
  usePreventRemove(true, ({ data }) => {
    if (isSaved.current) navigation.dispatch(data.action);
    else if (isDirty) void confirmDiscard().then(discard => discard && onBack());
    else onBack();
  });

  function announceSaved(newIngredients: number): void {
    if (newIngredients === 0) return toast('Recipe saved');
    toast(`Saved, with ${pluralize('new ingredient', newIngredients, true)}`, {
      action: { label: 'Add prices', onPress: () => navigation.navigate('MissingPrices') },
    });
  }

  function save(details: RecipeDetails): boolean {
    const saved = act(createRecipe(details, wasRead ? 'ai' : 'manual'));
    if (!saved) return false;
    isSaved.current = true;
    navigation.replace('Recipe', { recipeId: saved.value.recipe.id });
    announceSaved(saved.value.added.length);
    return true;
  }

  return (
    <RecipeForm title={wasRead ? 'Review' : 'New recipe'} form={form} onSave={save}>
      {wasRead ? (
        <Notice
          tone="brand"
          icon={Sparkles}
          title={`Found ${pluralize('ingredient', found.lines.length, true)}`}
          message="Tap a line to change its amount or its match. Your pantry changes only when you save."
        />
      ) : (
        found.method !== '' && <Notice title="What you pasted is under Method, to work from." />
      )}
    </RecipeForm>
  );
}
