import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Colour } from '../../../theme/colours';
import { usePalette } from '../../../theme/usePalette';

/** One order on the calendar. An enquiry is hollow. */
export function LoadDot({ colour, hollow }: { colour: Colour; hollow: boolean }): ReactElement {
  const ink = usePalette()[colour];
  return (
    <View
      className="h-1.5 w-1.5 rounded-full border"
      style={{ borderColor: ink, backgroundColor: hollow ? undefined : ink }}
    />
  );
}
