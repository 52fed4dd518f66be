import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/text/Text';

/** Over its bar, whose `centre` runs from 0 to 1, but never past the chart's edges. */
export function BarLabel({ centre, children }: { centre: number; children: string }): ReactElement {
  const [room, setRoom] = useState(0);
  const [width, setWidth] = useState(0);
  const left = Math.max(0, Math.min(centre * room - width / 2, room - width));
  return (
    <View className="flex-row" onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}>
      <View
        className="shrink"
        style={{ left }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <Text variant="chip" colour="brand">
          {children}
        </Text>
      </View>
    </View>
  );
}
