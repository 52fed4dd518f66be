import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { PALETTES } from '../../theme/colours';

// The mark matches the app icon in both schemes.
const { brand, brandSoft, page } = PALETTES.light;

const SIZE = 88;

export function BrandMark(): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE} viewBox="0 0 96 96">
        <Rect width={96} height={96} rx={26} fill={brand} />
        <Circle cx={48} cy={22} r={4.5} fill={brandSoft} />
        <Rect x={33} y={29} width={30} height={19} rx={4} fill={page} />
        <Path d="M22 55a4 4 0 0 1 4-4h44a4 4 0 0 1 4 4v17H22z" fill={page} />
        <Path
          d="M22 55a4 4 0 0 1 4-4h44a4 4 0 0 1 4 4v2a6.5 6 0 0 1-13 0a6.5 6 0 0 1-13 0a6.5 6 0 0 1-13 0a6.5 6 0 0 1-13 0z"
          fill={brandSoft}
        />
        <Rect x={15} y={74} width={66} height={4} rx={2} fill={brandSoft} />
      </Svg>
    </View>
  );
}
