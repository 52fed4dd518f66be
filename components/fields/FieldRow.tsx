import { Children, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

const NARROWEST_FIELD = 120;

/** Fields side by side in equal widths, or stacked when large text needs the room. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  const flexBasis = NARROWEST_FIELD * useWindowDimensions().fontScale;
  return (
    <View className="flex-row flex-wrap gap-3">
      {Children.map(children, child =>
        child ? (
          <View className="shrink grow" style={{ flexBasis }}>
            {child}
          </View>
        ) : null,
      )}
    </View>
  );
}
