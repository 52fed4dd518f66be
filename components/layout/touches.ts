import { StyleSheet } from 'react-native';

/** For layers that float over a screen without taking its taps. */
export const TOUCHES = StyleSheet.create({
  none: { pointerEvents: 'none' },
  childrenOnly: { pointerEvents: 'box-none' },
});
