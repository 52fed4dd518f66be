import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Rect, Text as SvgText, type RectProps } from 'react-native-svg';
import { Tappable } from '../../components/buttons/Tappable';
import { Text } from '../../components/text/Text';
import { useMoney } from '../../hooks/useMoney';
import type { TrendBar } from '../../shared/insights/summary';
import { sum, type Decimal } from '../../shared/numbers/decimal';
import { FONTS, TYPE_SCALE } from '../../theme/type';
import { usePalette } from '../../theme/usePalette';
import { BarLabel } from './BarLabel';
import { useHeadlineMoney } from './useHeadlineMoney';

const TALLEST = 108;
const SHORTEST = 3;
const TICKS_HEIGHT = 19;
const CORNER = 7;
const BAR_SHARE_OF_SLOT = 0.78;

const percent = (share: number): string => `${share * 100}%`;

interface TrendChartProps {
  bars: readonly (TrendBar & { booked: Decimal })[];
}

export function TrendChart({ bars }: TrendChartProps): ReactElement {
  const palette = usePalette();
  const money = useMoney();
  const headline = useHeadlineMoney();
  const sizes = bars.map(({ revenue }) => revenue.toNumber());
  const largest = Math.max(...sizes);
  const peak = Math.max(...bars.map(({ revenue, booked }) => revenue.plus(booked).toNumber()));
  const allBooked = sum(bars.map(({ booked }) => booked));
  const [tapped, setTapped] = useState<number | null>(null);
  const chosen = tapped ?? (largest > 0 ? sizes.indexOf(largest) : -1);
  const chosenBar = bars[chosen];
  const slot = 1 / bars.length;
  const leftOf = (index: number): string => percent((index + (1 - BAR_SHARE_OF_SLOT) / 2) * slot);
  const shapeOf = (amount: Decimal, index: number): RectProps => {
    const height = Math.max(
      SHORTEST,
      amount.gt(0) ? (amount.toNumber() / peak) * (TALLEST - 1) : 0,
    );
    const width = percent(slot * BAR_SHARE_OF_SLOT);
    return {
      x: leftOf(index),
      y: TALLEST - height,
      width,
      height,
      rx: Math.min(CORNER, height / 2),
    };
  };
  // A quarter's ticks each name the month that begins there, not one bar.
  const ticksMarkStarts = bars.some(({ tick }) => tick === '');

  return (
    <View role="group" aria-label="Revenue trend">
      {chosenBar ? (
        <BarLabel centre={(chosen + 0.5) * slot}>
          {`${chosenBar.name} · ${headline(chosenBar.revenue)}`}
        </BarLabel>
      ) : (
        <Text variant="secondary">Nothing came in during this period.</Text>
      )}
      <View className="mt-1">
        <Svg width="100%" height={TALLEST + TICKS_HEIGHT} aria-hidden>
          {bars.map(({ start, revenue, booked }, index) => {
            const restingFill = revenue.gt(0) ? palette.brandSoft : palette.hairline;
            return (
              <G key={start}>
                {booked.gt(0) && (
                  <Rect
                    {...shapeOf(revenue.plus(booked), index)}
                    fill={palette.brandTint}
                    stroke={palette.brandMid}
                    strokeDasharray="3 3"
                  />
                )}
                {(revenue.gt(0) || booked.isZero()) && (
                  <Rect
                    {...shapeOf(revenue, index)}
                    fill={index === chosen ? palette.brand : restingFill}
                  />
                )}
              </G>
            );
          })}
          {bars.map(({ start, tick }, index) => (
            <SvgText
              key={start}
              x={ticksMarkStarts ? leftOf(index) : percent((index + 0.5) * slot)}
              y={TALLEST + TICKS_HEIGHT - 3}
              textAnchor={ticksMarkStarts ? 'start' : 'middle'}
              fontFamily={FONTS.regular}
              fontSize={TYPE_SCALE.caption[0]}
              fill={palette.muted}
            >
              {tick}
            </SvgText>
          ))}
        </Svg>
        <View className="absolute inset-0 flex-row">
          {bars.map(({ start, name, revenue }, index) => (
            <Tappable
              key={start}
              aria-label={`${name}, ${money(revenue)}`}
              onPress={() => setTapped(index)}
              className="flex-1 rounded-lg active:bg-brand-tint"
            />
          ))}
        </View>
      </View>
      {allBooked.gt(0) && (
        <View className="mt-2.5 flex-row items-center gap-2">
          <View className="h-3 w-3 rounded border border-dashed border-brand-mid bg-brand-tint" />
          <Text
            variant="secondary"
            className="flex-1"
          >{`${headline(allBooked)} booked, still to deliver`}</Text>
        </View>
      )}
    </View>
  );
}
