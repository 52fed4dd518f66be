import { useWindowDimensions } from 'react-native';

const NARROW_BELOW = 360;

/** True on the smallest phones, and on any phone whose large text leaves as little room. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_BELOW;
}
