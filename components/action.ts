import type { LucideIcon } from 'lucide-react-native';

/** Whatever it returns is ignored, so an async function can be passed as it is. */
export type PressHandler = () => unknown;

export interface Action {
  label: string;
  onPress: PressHandler;
  icon?: LucideIcon;
}
