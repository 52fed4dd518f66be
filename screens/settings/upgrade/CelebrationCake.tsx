import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { TRIAL_DAYS } from '../../../shared/account/access';
import { PALETTES } from '../../../theme/colours';
import { usePalette } from '../../../theme/usePalette';

const FIRST_CANDLE_X = 71;
const CANDLE_GAP = 13;
const ICING = `M56 62a8 8 0 0 1 8-8h92a8 8 0 0 1 8 8v8${'a9 9 0 0 1-18 0'.repeat(6)}z`;

const CONFETTI = [
  [14, 58, 3, 'amber'],
  [30, 24, 4, 'brandMid'],
  [34, 84, 2.5, 'leaf'],
  [50, 8, 2.5, 'leaf'],
  [172, 10, 3, 'brandMid'],
  [184, 80, 3, 'amber'],
  [192, 34, 4, 'leaf'],
  [208, 62, 2.5, 'brandMid'],
] as const;

interface CelebrationCakeProps {
  litCandles: number;
  confetti: boolean;
}

/** A cake with a candle for each day of the trial. */
export function CelebrationCake({ litCandles, confetti }: CelebrationCakeProps): ReactElement {
  const palette = usePalette();
  const { brand, brandSoft } = PALETTES.light;
  return (
    <View aria-hidden>
      <Svg width={220} height={124} viewBox="0 0 220 124">
        {confetti &&
          CONFETTI.map(([x, y, radius, colour]) => (
            <Circle key={x} cx={x} cy={y} r={radius} fill={palette[colour]} />
          ))}
        {Array.from({ length: TRIAL_DAYS }, (_, day) => {
          const x = FIRST_CANDLE_X + day * CANDLE_GAP;
          const top = day % 2 === 0 ? 30 : 24;
          return (
            <G key={day}>
              <Rect x={x - 0.6} y={top - 4} width={1.2} height={5} fill={palette.muted} />
              <Rect
                x={x - 2.5}
                y={top}
                width={5}
                height={58 - top}
                rx={2}
                fill={palette.brandMid}
              />
              {day < litCandles && (
                <Path
                  d={`M${x} ${top - 18}c2 4 4.5 6.5 4.5 10a4.5 4.5 0 0 1-9 0c0-3.5 2.5-6 4.5-10z`}
                  fill={palette.amber}
                />
              )}
            </G>
          );
        })}
        <Rect x={56} y={62} width={108} height={42} fill={brand} />
        <Rect x={56} y={89} width={108} height={4} fill={brandSoft} />
        <Path d={ICING} fill={brandSoft} />
        <Rect x={42} y={104} width={136} height={6} rx={3} fill={palette.biscuit} />
        <Path d="M100 109h20c0 7 4 10 14 12v3H86v-3c10-2 14-5 14-12z" fill={palette.biscuit} />
      </Svg>
    </View>
  );
}
