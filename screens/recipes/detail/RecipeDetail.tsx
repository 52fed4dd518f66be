import Scaling from 'lucide-react-native/icons/scaling';
import pluralize from 'pluralize';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { TextButton } from '../../../components/buttons/TextButton';
import { ArchivedNotice } from '../../../components/feedback/ArchivedNotice';
import { InnerScreen } from '../../../components/layout/InnerScreen';
import { StatTile } from '../../../components/surfaces/StatTile';
import { NameHeading } from '../../../components/text/NameHeading';
import { Text } from '../../../components/text/Text';
import { useAct } from '../../../hooks/useAct';
import { useMoney } from '../../../hooks/useMoney';
import { useOpenEditor } from '../../../hooks/useOpenEditor';
import { useAppSelector } from '../../../hooks/useStore';
import { formatTimes } from '../../../shared/orders/details';
import { costMaterials } from '../../../shared/orders/materials';
import { servingsAt } from '../../../shared/orders/scaling';
import type { RecipeCost } from '../../../shared/recipes/cost';
import type { DecimalText } from '../../../shared/records/fields';
import type { Recipe } from '../../../shared/records/recipe';
import { restoreRecipe } from '../../../store/actions/recipes';
import { selectPriceBook } from '../../../store/selectors/costs';
import { selectLocale } from '../../../store/selectors/phone';
import { CostGapNotice } from '../../orders/CostGapNotice';
import { RecipeTile } from '../RecipeTile';
import { ScaleSheet } from '../ScaleSheet';
import { CostShares } from './CostShares';
import { MethodSteps } from './MethodSteps';
import { RecipeActions } from './RecipeActions';
import { ScalePills } from './ScalePills';
import { WeighOut } from './WeighOut';

interface RecipeDetailProps {
  recipe: Recipe;
  cost: RecipeCost;
  /** Set when it was opened from an order. */
  orderScale: DecimalText | undefined;
}

export function RecipeDetail({ recipe, cost, orderScale }: RecipeDetailProps): ReactElement {
  const { id: recipeId, yieldServings } = recipe;
  const act = useAct();
  const openEditor = useOpenEditor();
  const money = useMoney();
  const locale = useAppSelector(selectLocale);
  const book = useAppSelector(selectPriceBook);
  const [scale, setScale] = useState(orderScale ?? '1');
  const [isScaling, setIsScaling] = useState(false);

  const { ingredients, gaps } = costMaterials(
    { recipes: [{ recipeId, scale }], supplies: [] },
    0,
    book,
  );
  const edit = (): void => openEditor('RecipeEditor', { recipeId });
  const facts = [
    `Serves ${servingsAt(scale, yieldServings)}`,
    scale === orderScale
      ? `${formatTimes(scale, locale)} for this order`
      : pluralize('ingredient', cost.lines.length, true),
  ];

  return (
    <InnerScreen
      title="Recipe"
      action={!recipe.deletedAt && <TextButton label="Edit" onPress={edit} />}
      footer={<Button label="Scale recipe" icon={Scaling} onPress={() => setIsScaling(true)} />}
    >
      <View className="flex-row items-start gap-3">
        <View className="flex-1 gap-1">
          <NameHeading>{recipe.name}</NameHeading>
          <Text variant="note">{facts.join(' · ')}</Text>
        </View>
        <RecipeTile recipe={recipe} />
      </View>
      {recipe.deletedAt ? (
        <ArchivedNotice
          message="It was deleted from your library. Orders that use it keep it."
          restore={{
            label: 'Restore recipe',
            onPress: () => act(restoreRecipe(recipeId), { done: 'Recipe restored' }),
          }}
        />
      ) : null}
      <ScalePills value={scale} orderScale={orderScale} onChange={setScale} />
      <View className="flex-row gap-2">
        <StatTile
          size="figure"
          label={scale === '1' ? 'Cost per batch' : `Cost at ${formatTimes(scale, locale)}`}
          value={money(ingredients)}
        />
        <StatTile size="figure" label="Cost per serving" value={money(cost.serving)} />
      </View>
      <CostGapNotice gaps={gaps} />
      <WeighOut recipeId={recipeId} cost={cost} scale={scale} onEdit={edit} />
      <MethodSteps method={recipe.method} onEdit={edit} />
      <CostShares cost={cost} scale={scale} />
      {!recipe.deletedAt && <RecipeActions recipe={recipe} />}
      {isScaling && (
        <ScaleSheet
          recipe={recipe}
          scale={scale}
          orderServings=""
          describe={times => `Serves ${servingsAt(times, yieldServings)}`}
          onChange={setScale}
          onClose={() => setIsScaling(false)}
        />
      )}
    </InnerScreen>
  );
}
