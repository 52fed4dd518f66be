import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Button } from '../../../components/buttons/Button';
import { FormAmount, FormText } from '../../../components/fields/formFields';
import { InnerScreen } from '../../../components/layout/InnerScreen';
import { Section } from '../../../components/layout/Section';
import { useSaveOnce } from '../../../hooks/useSaveOnce';
import { useAppSelector } from '../../../hooks/useStore';
import type { RecipeDetails } from '../../../shared/forms/recipeForm';
import { planLines } from '../../../shared/recipes/plan';
import { selectRecipePantry } from '../../../store/selectors/recipes';
import { IngredientLines } from './IngredientLines';
import { LiveCost } from './LiveCost';
import type { RecipeFormState } from './useRecipeForm';

interface RecipeFormProps {
  title: string;
  form: RecipeFormState;
  /** Says whether it saved. */
  onSave: (details: RecipeDetails) => boolean;
  /** Notices, above the fields. */
  children: ReactNode;
}

/** The screen on which a recipe is written, edited or reviewed after an import. */
export function RecipeForm({ title, form, onSave, children }: RecipeFormProps): ReactElement {
  const { control, handleSubmit } = form;
  const pantry = useAppSelector(selectRecipePantry);
  const { field: entries } = useController({ control, name: 'lines' });
  const lines = useMemo(() => planLines(entries.value, pantry), [entries.value, pantry]);
  const save = handleSubmit(useSaveOnce(onSave));

  return (
    <InnerScreen
      title={title}
      footer={
        <>
          <LiveCost control={control} lines={lines} />
          <Button label="Save recipe" onPress={save} />
        </>
      }
    >
      {children}
      <FormText control={control} name="name" label="Name" placeholder="Such as vanilla sponge" />
      <FormAmount
        control={control}
        name="yieldServings"
        label="Servings per batch"
        kind="whole"
        selectTextOnFocus
      />
      <IngredientLines lines={lines} onChange={entries.onChange} />
      <Section title="Method" className="gap-2">
        <FormText
          control={control}
          name="method"
          label="Method"
          hideLabel
          lines={5}
          hint="Each line becomes a numbered step."
        />
      </Section>
    </InnerScreen>
  );
}
