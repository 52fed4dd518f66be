import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { PALETTES } from '../theme/colours';
import { usePalette } from '../theme/usePalette';

/** Colours what shows between screens, so that no white flashes in a transition. */
export function useNavigationTheme(): Theme {
  const palette = usePalette();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: palette === PALETTES.dark,
      colors: {
        primary: palette.brand,
        background: palette.page,
        card: palette.card,
        text: palette.ink,
        border: palette.hairline,
        notification: palette.warning,
      },
    }),
    [palette],
  );
}
