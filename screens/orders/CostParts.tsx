import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Fill } from '../../components/graphics/fills';
import { StackedBar } from '../../components/graphics/StackedBar';
import { Hairline } from '../../components/lists/Hairline';
import { ValueRow } from '../../components/lists/ValueRow';
import { useMoney } from '../../hooks/useMoney';
import type { CostPart, PriceFigures } from '../../shared/orders/figures';

const PARTS: Record<CostPart, { label: string; fill: Fill }> = {
  ingredients: { label: 'Ingredients', fill: 'brand' },
  supplies: { label: 'Supplies', fill: 'brandMid' },
  extra: { label: 'Extra costs', fill: 'brandSoft' },
  labour: { label: 'Labour', fill: 'biscuit' },
};

interface CostPartsProps {
  figures: Pick<PriceFigures, 'parts' | 'cost' | 'profit'>;
  labourNote: string;
}

export function CostParts({ figures, labourNote }: CostPartsProps): ReactElement {
  const money = useMoney();
  const { parts, cost, profit } = figures;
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
      <ValueRow strong label="Cost to you" value={money(cost)} />
    </View>
  );
}
