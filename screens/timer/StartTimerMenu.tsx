import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActionMenu } from '../../components/overlays/ActionMenu';
import { useAppSelector } from '../../hooks/useStore';
import { SESSION_TYPES, type SessionType } from '../../shared/records/time';
import { SESSION_NAMES } from '../../shared/time/sessions';
import { selectRunningSession } from '../../store/selectors/timer';
import { SESSION_LOOKS } from './sessionLooks';
import { useOrderTitle } from './useOrderTitle';
import { useStartTimer } from './useStartTimer';

const EXAMPLES: Record<SessionType, string> = {
  bake: 'Mixing, and minding the oven',
  decorate: 'Filling, covering and finishing',
  prep: 'Weighing out and lining tins',
  other: 'Shopping, washing up, driving',
};

interface StartTimerMenuProps {
  orderId: string;
  onClose: () => void;
}

export function StartTimerMenu({ orderId, onClose }: StartTimerMenuProps): ReactElement {
  const navigation = useNavigation();
  const start = useStartTimer();
  const running = useAppSelector(selectRunningSession);
  return (
    <ActionMenu
      title="What are you timing?"
      subtitle={useOrderTitle(orderId)}
      onClose={onClose}
      actions={SESSION_TYPES.map(type => ({
        label: SESSION_NAMES[type].verb,
        hint:
          running?.orderId === orderId && running.type === type
            ? 'Being timed now'
            : EXAMPLES[type],
        ...SESSION_LOOKS[type],
        onPress: async () => {
          if (await start(orderId, type)) navigation.navigate('Timer');
        },
      }))}
    />
  );
}
