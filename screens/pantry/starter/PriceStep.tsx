import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { LevelBar } from '../../../components/graphics/LevelBar';
import { InnerScreen } from '../../../components/layout/InnerScreen';
import { Text } from '../../../components/text/Text';
import { useConfirmDiscard } from '../../../contexts/ConfirmContext';
import { useUnsavedGuard } from '../../../hooks/useUnsavedGuard';
import type { PantryItem } from '../../../shared/pantry/items';
import { PackInputs } from '../editor/PackInputs';
import { StockInputs } from '../editor/StockInputs';
import { useIngredientForm } from '../editor/useItemForms';
import { ItemTile } from '../ItemTile';

interface PriceStepProps {
  item: PantryItem;
  step: number;
  steps: number;
  /** Without it, the screen closes after this step. */
  onNext?: () => void;
}

export function PriceStep({ item, step, steps, onNext }: PriceStepProps): ReactElement {
  const { form, save } = useIngredientForm(item.id);
  const { isDirty } = form.formState;
  const confirmDiscard = useConfirmDiscard();
  const leave = useUnsavedGuard(isDirty);
  const moveOn = (): void => (onNext ? onNext() : leave());

  async function skip(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) moveOn();
  }

  return (
    <InnerScreen
      title="Prices"
      footer={
        <ButtonRow>
          <Button label="Skip" variant="outline" onPress={skip} />
          <Button
            label={step < steps ? 'Save and next' : 'Save and finish'}
            onPress={() => save(moveOn)}
          />
        </ButtonRow>
      }
    >
      {steps > 1 && <LevelBar level={step / steps} fill="brand" />}
      <View className="flex-row items-center gap-3 py-2">
        <ItemTile item={item} />
        <View className="flex-1">
          <Text variant="secondary">{steps > 1 ? `${step} of ${steps}` : 'Needs price'}</Text>
          <Text variant="subhead" role="heading" aria-level={2}>
            {item.name}
          </Text>
        </View>
      </View>
      <PackInputs form={form} />
      <StockInputs form={form} />
    </InnerScreen>
  );
}
