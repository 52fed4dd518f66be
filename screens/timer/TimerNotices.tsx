import { useNavigation } from '@react-navigation/native';
import pluralize from 'pluralize';
import type { ReactElement } from 'react';
import { Notice } from '../../components/feedback/Notice';
import { useAppSelector } from '../../hooks/useStore';
import type { TimeSession } from '../../shared/records/time';
import { selectIsReadOnly } from '../../store/selectors/account';
import { selectRunningSession, selectUnconfirmedSessions } from '../../store/selectors/timer';

interface TimerNoticesProps {
  onCheck: (session: TimeSession) => void;
}

export function TimerNotices({ onCheck }: TimerNoticesProps): ReactElement {
  const navigation = useNavigation();
  const isStuck = useAppSelector(
    state => selectIsReadOnly(state) && selectRunningSession(state) !== undefined,
  );
  const unconfirmed = useAppSelector(selectUnconfirmedSessions);
  const [first] = unconfirmed;
  return (
    <>
      {isStuck && (
        <Notice
          title="Upgrade to stop this timer"
          message="It adds nothing to your costs while it runs, and you can correct its length afterwards."
          onPress={() => navigation.navigate('Upgrade')}
        />
      )}
      {first && (
        <Notice
          tone="warning"
          title={`${pluralize('session', unconfirmed.length, true)} ran over 16 hours`}
          message="Confirm or correct the time, and it will count towards labour."
          onPress={() => onCheck(first)}
        />
      )}
    </>
  );
}
