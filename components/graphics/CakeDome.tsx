import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { usePalette } from '../../theme/usePalette';
import { TONES, type Tone } from '../tones';
import { Icon } from './Icon';

const WIDTH = 184;
const HEIGHT = 140;

const SPRINKLES = [
  ['M12 62l6-4', 'amber'],
  ['M30 22l3 7', 'brandMid'],
  ['M14 92l5 4', 'leaf'],
  ['M146 20l5-5', 'leaf'],
  ['M164 50l7 2', 'brandMid'],
  ['M168 88l3-6', 'amber'],
] as const;

interface CakeDomeProps {
  icon: LucideIcon;
  tone: Tone;
}

/** An icon on a cake stand, under glass. */
export function CakeDome({ icon, tone }: CakeDomeProps): ReactElement {
  const palette = usePalette();
  const { colour } = TONES[tone];
  const glass = {
    fill: tone === 'neutral' ? palette.well : palette[`${tone}Tint`],
    stroke: palette[colour],
    strokeOpacity: 0.25,
    strokeWidth: 2,
  };
  return (
    <View aria-hidden style={{ width: WIDTH, height: HEIGHT }}>
      <Svg width={WIDTH} height={HEIGHT} style={StyleSheet.absoluteFill} strokeLinecap="round">
        {tone !== 'neutral' &&
          tone !== 'danger' &&
          SPRINKLES.map(([path, sprinkle]) => (
            <Path key={path} d={path} stroke={palette[sprinkle]} strokeWidth={4} />
          ))}
        <Circle cx={92} cy={9} r={7} {...glass} />
        <Path d="M38 114V70a54 54 0 0 1 108 0v44z" {...glass} />
        <Path
          d="M50 66a42 42 0 0 1 20-32"
          fill="none"
          stroke={palette.paper}
          strokeOpacity={0.7}
          strokeWidth={4}
        />
        <Rect x={24} y={112} width={136} height={7} rx={3.5} fill={palette.biscuit} />
        <Path d="M83 118h18c0 10 4 15 17 18v4H66v-4c13-3 17-8 17-18z" fill={palette.biscuit} />
      </Svg>
      <View className="flex-1 items-center justify-center pt-2">
        <Icon icon={icon} size={42} colour={colour} />
      </View>
    </View>
  );
}
