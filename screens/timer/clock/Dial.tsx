import { memo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';
import { SNUG_TEXT_GROWTH, Text } from '../../../components/text/Text';
import type { TimeSession } from '../../../shared/records/time';
import { activityOf } from '../../../shared/time/sessions';
import { formatElapsed } from '../../../shared/time/wording';
import { PALETTES } from '../../../theme/colours';
import { SPACING } from '../../../theme/shape';
import { ClockDigits } from './ClockDigits';
import { useSecondsWorked } from './useSecondsWorked';

// The dial is a cake seen from above, drawn about (0, 0). It is the same cake in both schemes.
const { brand, brandMid, brandSoft, onNight } = PALETTES.light;
const VIEW_BOX = '-100 -100 200 200';
const SCALLOPS = 30;
const PEARLS = 60;
const RADIUS = { frill: 94, scallop: 11, icing: 89, pearls: 81.5 };

const LARGEST = 460;
const SHARE_OF_HEIGHT = 0.42;

function pointAt(turns: number, radius: number): { cx: number; cy: number } {
  const angle = turns * 2 * Math.PI;
  return { cx: radius * Math.sin(angle), cy: -radius * Math.cos(angle) };
}

const FRILL = Array.from({ length: SCALLOPS + 1 }, (_, index) => {
  const { cx, cy } = pointAt((index + 0.5) / SCALLOPS, RADIUS.frill);
  const command = index === 0 ? 'M' : `A${RADIUS.scallop} ${RADIUS.scallop} 0 0 1`;
  return `${command} ${cx.toFixed(2)} ${cy.toFixed(2)}`;
}).join(' ');

const PEARL_PATHS = Array.from({ length: PEARLS }, (_, second) => {
  const { cx, cy } = pointAt(second / PEARLS, RADIUS.pearls);
  const radius = second % 5 === 0 ? 2.3 : 1.5;
  const half = `a${radius} ${radius} 0 1 0`;
  return `M${(cx - radius).toFixed(2)} ${cy.toFixed(2)} ${half} ${2 * radius} 0 ${half} ${-2 * radius} 0`;
});

const Cake = memo(function Cake(): ReactElement {
  return (
    <>
      <Defs>
        <RadialGradient id="sheen" cx="35%" cy="20%" r="75%">
          <Stop offset="0" stopColor={brandMid} stopOpacity={0.3} />
          <Stop offset="1" stopColor={brandMid} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Path d={FRILL} fill={brandSoft} />
      <Circle r={RADIUS.icing} fill={brand} />
      <Circle r={RADIUS.icing} fill="url(#sheen)" />
      <Path d={PEARL_PATHS.join(' ')} fill={brandMid} opacity={0.55} />
    </>
  );
});

interface DialProps {
  session: TimeSession | undefined;
  /** Under the clock. */
  note: string;
}

/** The large clock. A pearl of icing is piped round its edge each second. */
export function Dial({ session, note }: DialProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const size = Math.min(width - 2 * SPACING.gutter, height * SHARE_OF_HEIGHT, LARGEST);
  const seconds = useSecondsWorked(session);
  const piped = seconds % PEARLS;

  return (
    <View className="items-center justify-center self-center" style={{ width: size, height: size }}>
      <View aria-hidden className={session?.pausedAt ? 'absolute opacity-40' : 'absolute'}>
        <Svg width={size} height={size} viewBox={VIEW_BOX}>
          <Cake />
          <Path d={PEARL_PATHS.slice(0, piped + 1).join(' ')} fill={onNight} />
          <Circle {...pointAt(piped / PEARLS, RADIUS.pearls)} r={4} fill={onNight} />
        </Svg>
      </View>
      <Text variant="button" colour="onNight" maxFontSizeMultiplier={SNUG_TEXT_GROWTH}>
        {session ? activityOf(session) : 'Ready'}
      </Text>
      <ClockDigits
        time={formatElapsed(seconds).replace(/^0:/, '')}
        size={size}
        room={size * 0.72}
        isDimmed={Boolean(session?.pausedAt)}
      />
      <Text variant="secondary" colour="onNight" maxFontSizeMultiplier={SNUG_TEXT_GROWTH}>
        {note}
      </Text>
    </View>
  );
}
