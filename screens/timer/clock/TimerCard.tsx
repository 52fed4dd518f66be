import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { PixelRatio } from 'react-native';
import { Tappable } from '../../../components/buttons/Tappable';
import { Card } from '../../../components/surfaces/Card';
import { SNUG_TEXT_GROWTH, Text } from '../../../components/text/Text';
import { useAppSelector } from '../../../hooks/useStore';
import type { TimeSession } from '../../../shared/records/time';
import { activityOf } from '../../../shared/time/sessions';
import { formatElapsed } from '../../../shared/time/wording';
import { selectIsReadOnly } from '../../../store/selectors/account';
import { TYPE_SCALE } from '../../../theme/type';
import { useOrderTitle } from '../useOrderTitle';
import { ClockDigits } from './ClockDigits';
import { NightButton } from './NightButton';
import { useSecondsWorked } from './useSecondsWorked';
import { useTimerControls } from './useTimerControls';

interface TimerCardProps {
  session: TimeSession;
  onCorrect: (session: TimeSession) => void;
}

function SmallClock({ session }: { session: TimeSession }): ReactElement {
  const time = formatElapsed(useSecondsWorked(session));
  const size = TYPE_SCALE.figure[0] * Math.min(PixelRatio.getFontScale(), SNUG_TEXT_GROWTH);
  return <ClockDigits time={time} size={size} isDimmed={session.pausedAt !== null} />;
}

export function TimerCard({ session, onCorrect }: TimerCardProps): ReactElement {
  const navigation = useNavigation();
  const title = useOrderTitle(session.orderId);
  const isReadOnly = useAppSelector(selectIsReadOnly);
  const { toggle, stop } = useTimerControls(session, onCorrect);
  return (
    <Card tone="night" padding="none" className="flex-row items-center gap-2 pr-3">
      <Tappable
        accessibilityHint="Opens the timer"
        onPress={() => navigation.navigate('Timer')}
        className="flex-1 py-3 pl-4"
      >
        <SmallClock session={session} />
        <Text variant="secondary" colour="onNightSoft" numberOfLines={2}>
          {`${activityOf(session)} · ${title}`}
        </Text>
        {isReadOnly && (
          <Text variant="caption" colour="onNight" className="mt-1">
            Upgrade to stop it and correct its length
          </Text>
        )}
      </Tappable>
      <NightButton isRound {...toggle} />
      <NightButton isRound isMain {...stop} />
    </Card>
  );
}
