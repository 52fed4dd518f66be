import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { LinesSection } from '../../../components/lists/LinesSection';
import { PickerSheet } from '../../../components/overlays/PickerSheet';
import { useMoney } from '../../../hooks/useMoney';
import { useAppSelector, useAppStore } from '../../../hooks/useStore';
import type { Numeric } from '../../../shared/numbers/decimal';
import { servingsAt } from '../../../shared/orders/scaling';
import type { DecimalText } from '../../../shared/records/fields';
import type { Recipe } from '../../../shared/records/recipe';
import { selectPriceBook } from '../../../store/selectors/costs';
import { selectRecipes } from '../../../store/selectors/relations';
import { findIn } from '../../../store/tables/table';
import { RecipeTile } from '../../recipes/RecipeTile';
import { ScaleSheet } from '../../recipes/ScaleSheet';
import { LineRow } from './LineRow';
import { ServingsNotice } from './ServingsNotice';
import type { OrderControl } from './useOrderEditor';

interface RecipeLinesProps {
  control: OrderControl;
  opensPicker?: boolean;
}

export function RecipeLines({ control, opensPicker = false }: RecipeLinesProps): ReactElement {
  const navigation = useNavigation();
  const store = useAppStore();
  const money = useMoney();
  const library = useAppSelector(selectRecipes);
  const table = useAppSelector(state => state.tables.recipes);
  const book = useAppSelector(selectPriceBook);
  const servings = useWatch({ control, name: 'servings' });
  const { fields, append, update, remove } = useFieldArray({ control, name: 'recipes' });
  const [isPicking, setIsPicking] = useState(opensPicker);
  const [scaling, setScaling] = useState(-1);
  const scaled = fields[scaling];
  const scaledRecipe = scaled && findIn(table, scaled.recipeId);

  function describe(recipe: Recipe | undefined, scale: Numeric): string {
    const cost = recipe && book.recipeCost(recipe.id);
    if (!cost) return '';
    const amount = money(cost.batch.times(scale));
    return `${cost.isComplete ? amount : `${amount}, incomplete`} · serves ${servingsAt(scale, recipe.yieldServings)}`;
  }

  const add = (recipeId: string): void => append({ lineId: null, recipeId, scale: '1' });

  function rescale(index: number, scale: DecimalText): void {
    const line = fields[index];
    if (line) update(index, { lineId: line.lineId, recipeId: line.recipeId, scale });
  }

  function writeRecipe(searchedFor: string): void {
    const known = new Set(library.map(({ id }) => id));
    const stopWaiting = navigation.addListener('focus', () => {
      stopWaiting();
      const [written, another] = selectRecipes(store.getState()).filter(({ id }) => !known.has(id));
      if (written && !another) add(written.id);
      else setIsPicking(true);
    });
    navigation.navigate('RecipeEditor', { searchedFor });
  }

  return (
    <>
      <LinesSection
        title="Recipes"
        addLabel="Add recipe"
        hint={fields.length === 0 ? 'Costed from your pantry’s prices' : ''}
        onAdd={() => setIsPicking(true)}
      >
        {fields.map(({ id, recipeId, scale }, index) => (
          <LineRow
            key={id}
            subject={findIn(table, recipeId)}
            detail={describe(findIn(table, recipeId), scale)}
            times={scale}
            measure="scale"
            onEdit={() => setScaling(index)}
            onRemove={() => remove(index)}
          />
        ))}
      </LinesSection>
      <ServingsNotice entries={fields} servings={servings} onScale={scale => rescale(0, scale)} />
      {isPicking && (
        <PickerSheet
          title="Add recipe"
          options={library.map(recipe => ({
            value: recipe.id,
            label: recipe.name,
            leading: <RecipeTile recipe={recipe} size="small" />,
            detail: describe(recipe, 1),
          }))}
          create={{ label: 'New recipe', onPress: writeRecipe }}
          onChange={add}
          onClose={() => setIsPicking(false)}
        />
      )}
      {scaledRecipe && (
        <ScaleSheet
          recipe={scaledRecipe}
          scale={scaled.scale}
          orderServings={servings}
          describe={scale => describe(scaledRecipe, scale)}
          onChange={scale => rescale(scaling, scale)}
          onClose={() => setScaling(-1)}
        />
      )}
    </>
  );
}
