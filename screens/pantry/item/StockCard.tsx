import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsNarrow } from '../../../components/layout/useIsNarrow';
import { Card } from '../../../components/surfaces/Card';
import { Chip } from '../../../components/surfaces/Chip';
import { LabelledFigure } from '../../../components/text/LabelledFigure';
import { Text } from '../../../components/text/Text';
import { useAppSelector } from '../../../hooks/useStore';
import { formatStock } from '../../../shared/pantry/amounts';
import { unclaimedStock, type Outlook } from '../../../shared/pantry/outlook';
import { selectLocale } from '../../../store/selectors/phone';
import { LOW_STOCK } from '../itemChips';
import { StockBar } from '../StockBar';

export function StockCard({ outlook }: { outlook: Outlook }): ReactElement {
  const locale = useAppSelector(selectLocale);
  const { item, stock, needed, isLow } = outlook;
  const size = useIsNarrow() ? 'section' : 'figure';
  const free = unclaimedStock(outlook);
  const figures = [
    { label: 'In stock', qty: stock, colour: 'ink' },
    { label: 'For orders', qty: needed, colour: 'ink' },
    { label: 'Free', qty: free, colour: free.isZero() ? 'muted' : 'success' },
  ] as const;

  return (
    <Card className="gap-3">
      <View className="flex-row gap-3">
        {figures.map(({ label, qty, colour }) => (
          <LabelledFigure
            key={label}
            label={label}
            value={formatStock(qty, item, locale)}
            size={size}
            colour={colour}
            className="flex-1 gap-0.5"
          />
        ))}
      </View>
      <StockBar outlook={outlook} />
      <View className="-mt-1 min-h-5 flex-row flex-wrap items-center justify-between gap-1">
        <Text variant="secondary">
          {item.lowStockAt === null
            ? 'No low-stock level set'
            : `Warns at ${formatStock(item.lowStockAt, item, locale)} or less`}
        </Text>
        {isLow && <Chip {...LOW_STOCK} />}
      </View>
    </Card>
  );
}
