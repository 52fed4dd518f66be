import { createContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../theme/shape';

export const TAB_BAR_HEIGHT = 60;

/** The space that scrolling content leaves under its last row. Each screen frame sets it. */
export const ClearanceContext = createContext<number>(SPACING.gutter);

/** How far the lowest control sits above the screen's edge, clear of the home bar. */
export function useBottomMargin(): number {
  return Math.max(useSafeAreaInsets().bottom + 4, SPACING.gutter);
}
