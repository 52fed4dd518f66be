import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Fill } from '../../../components/graphics/fills';
import { StackedBar } from '../../../components/graphics/StackedBar';
import { Hairline } from '../../../components/lists/Hairline';
import { ValueRow } from '../../../components/lists/ValueRow';
import { useMoney } from '../../../hooks/useMoney';
import type { CostPart } from '../../../shared/orders/figures';
import type { Pricing } from '../../../shared/orders/pricing';
import { formatMinutes } from '../../../shared/time/wording';
import { usePriceFigures } from './usePriceFigures';

const PARTS: Record<CostPart, { label: string; fill: Fill }> = {
  ingredients: { label: 'Ingredients', fill: 'brand' },
  supplies: { label: 'Supplies', fill: 'brandMid' },
  extra: { label: 'Extra costs', fill: 'brandSoft' },
  labour: { label: 'Labour', fill: 'biscuit' },
};

export function CostBreakdown({ pricing }: { pricing: Pricing }): ReactElement {
  const money = useMoney();
  const { parts, profit, shown } = usePriceFigures(pricing);
  const { labourMinutes, terms } = pricing;
  const labourNote = labourMinutes.isZero()
    ? 'no hours yet'
    : `${formatMinutes(labourMinutes.toNumber())} ${terms.trackedMinutes > 0 ? 'tracked' : 'estimated'} at ${money(terms.hourlyRate)}`;

  return (
    <View className="gap-1.5">
      <StackedBar
        parts={[
          ...parts.map(({ part, amount }) => ({ size: amount.toNumber(), fill: PARTS[part].fill })),
          { size: profit?.toNumber() ?? 0, fill: 'leaf' },
        ]}
      />
      <View className="pt-1">
        {parts.map(({ part, amount }) => (
          <ValueRow
            key={part}
            label={PARTS[part].label}
            swatch={PARTS[part].fill}
            note={part === 'labour' ? labourNote : undefined}
            value={money(amount)}
          />
        ))}
      </View>
      <Hairline />
      <ValueRow strong label="Cost to you" value={shown.cost} />
    </View>
  );
}
