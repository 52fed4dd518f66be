import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

/** Buttons side by side, or one under another when their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2">
      {Children.map(children, child =>
        child ? <View className="max-w-full grow">{child}</View> : null,
      )}
    </View>
  );
}
