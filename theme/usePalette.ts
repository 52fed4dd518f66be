import { useColorScheme } from 'react-native';
import { PALETTES, type Palette } from './colours';

/** For what takes no class: SVG, icons and other libraries' props. */
export function usePalette(): Palette {
  return useColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light;
}
