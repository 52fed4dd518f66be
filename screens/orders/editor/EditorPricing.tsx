import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Button } from '../../../components/buttons/Button';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { useIsNarrow } from '../../../components/layout/useIsNarrow';
import { useIsTyping } from '../../../components/layout/useIsTyping';
import { useAppSelector } from '../../../hooks/useStore';
import type { OrderTask } from '../../../navigation/params';
import { pricedSoFar } from '../../../shared/forms/orderForm';
import { priceOnBasis, type PricingBasis } from '../../../shared/orders/pricing';
import { selectMoneyStyle } from '../../../store/selectors/account';
import { ORDER_TASKS } from '../orderTasks';
import { FigureRow } from '../price/FigureRow';
import { PriceSheet } from '../price/PriceSheet';
import { usePriceFigures } from '../price/usePriceFigures';
import type { OrderControl } from './useOrderEditor';

interface EditorPricingProps {
  control: OrderControl;
  basis: PricingBasis;
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
  onSave: (task?: OrderTask) => unknown;
}

/** The editor's footer: the figures as they stand, and the price sheet that they open. */
export function EditorPricing({
  control,
  basis,
  isOpen,
  onOpenChange,
  onSave,
}: EditorPricingProps): ReactElement {
  const style = useAppSelector(selectMoneyStyle);
  const [recipes, supplies, extraCost, estHours] = useWatch({
    control,
    name: ['recipes', 'supplies', 'extraCost', 'estHours'],
  });
  const { field: price } = useController({ control, name: 'price' });
  const { field: margin } = useController({ control, name: 'targetMarginPct' });
  const typed = { extraCost, estHours, price: price.value, targetMarginPct: margin.value };
  const pricing = priceOnBasis(pricedSoFar(typed, style), { recipes, supplies }, basis);
  const { shown, profitLabel, profitTone } = usePriceFigures(pricing);
  const isNarrow = useIsNarrow();
  // Above the keyboard, the figures would leave no room for the field.
  const isCramped = useIsTyping() && isNarrow;
  const isIncomplete = pricing.gaps.length > 0;
  const open = (): void => onOpenChange(true);
  const close = (): void => onOpenChange(false);

  return (
    <>
      {!isCramped && (
        <FigureRow
          size="section"
          onPress={open}
          figures={[
            {
              label: isIncomplete ? 'Cost incomplete' : 'Cost',
              value: shown.cost,
              tone: isIncomplete ? 'warning' : undefined,
            },
            { label: 'Price', value: shown.price },
            { label: profitLabel, value: shown.profit, tone: profitTone },
          ]}
        />
      )}
      <ButtonRow>
        <Button label="Price this cake" variant="outline" onPress={open} />
        <Button label="Save order" onPress={onSave} />
      </ButtonRow>
      {isOpen && (
        <PriceSheet
          pricing={pricing}
          delivery={basis.delivery}
          price={{ value: price.value, onChange: price.onChange }}
          onAddCosts={() => onOpenChange(false)}
          onMarginChange={margin.onChange}
          onClose={close}
          footer={
            <ButtonRow>
              <Button
                label="Done"
                variant={basis.delivery ? 'primary' : 'outline'}
                onPress={close}
              />
              {!basis.delivery && <Button {...ORDER_TASKS.quote} onPress={() => onSave('quote')} />}
            </ButtonRow>
          }
        />
      )}
    </>
  );
}
