import clsx from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Tappable } from '../../components/buttons/Tappable';
import { Icon } from '../../components/graphics/Icon';
import { useIsNarrow } from '../../components/layout/useIsNarrow';
import { Text } from '../../components/text/Text';
import type { OrderTask } from '../../navigation/params';
import { ORDER_TASKS } from './orderTasks';

interface TaskTilesProps {
  tasks: readonly OrderTask[];
  onPress: (task: OrderTask) => unknown;
}

export function TaskTiles({ tasks, onPress }: TaskTilesProps): ReactElement {
  const isNarrow = useIsNarrow();
  // Four abreast, every label takes two lines, so that the tiles match.
  const firstGap = isNarrow ? ' ' : '\n';
  return (
    <View className="flex-row flex-wrap gap-2">
      {tasks.map(task => (
        <Tappable
          key={task}
          onPress={() => onPress(task)}
          className={clsx(
            'grow items-center gap-1 rounded-notice bg-brand-tint px-2 py-2.5',
            isNarrow ? 'basis-2/5' : 'basis-1/5',
          )}
        >
          <Icon icon={ORDER_TASKS[task].icon} colour="brand" />
          <Text variant="chip" colour="brand" className="text-center">
            {ORDER_TASKS[task].label.replace(' ', firstGap)}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}
