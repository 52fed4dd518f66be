import type { ReactElement } from 'react';
import { FieldRow } from '../../../components/fields/FieldRow';
import { FormAmount, FormMoney } from '../../../components/fields/formFields';
import { Section } from '../../../components/layout/Section';
import { useAppSelector } from '../../../hooks/useStore';
import { selectCurrency } from '../../../store/selectors/account';
import type { OrderControl } from './useOrderEditor';

interface CostFieldsProps {
  control: OrderControl;
  isFrozen: boolean;
}

export function CostFields({ control, isFrozen }: CostFieldsProps): ReactElement {
  const currency = useAppSelector(selectCurrency);
  return (
    <Section title={isFrozen ? 'Time' : 'Time and other costs'} className="gap-2">
      <FieldRow>
        <FormAmount
          control={control}
          name="estHours"
          label="Estimated hours"
          suffix="h"
          hint="Until you track time"
        />
        {!isFrozen && (
          <FormMoney
            control={control}
            name="extraCost"
            label="Extra costs"
            currency={currency}
            hint="Fuel, flowers, power"
          />
        )}
      </FieldRow>
    </Section>
  );
}
