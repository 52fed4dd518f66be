import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { TextButton } from '../../components/buttons/TextButton';
import { Notice } from '../../components/feedback/Notice';
import { BrandMark } from '../../components/graphics/BrandMark';
import { LevelBar } from '../../components/graphics/LevelBar';
import { Footer } from '../../components/layout/Footer';
import { Page } from '../../components/layout/Page';
import { PageBody } from '../../components/layout/PageBody';
import { Text } from '../../components/text/Text';
import { useSignOut } from '../../hooks/useSignOut';
import { useAppSelector } from '../../hooks/useStore';
import { useSyncNow } from '../../hooks/useSyncNow';
import { UNREACHABLE, VAULT_LOCKED } from '../../services/describeFailure';
import type { SyncProblem } from '../../store/slices/sync';

const TITLE = 'Getting your bakery ready';
const JUST_BEGUN = 0.06;

const PROBLEMS: Record<SyncProblem, string> = {
  unreachable: UNREACHABLE,
  refused: 'Crumbcoat can’t answer just now. Try again in a moment.',
  keychainLocked: VAULT_LOCKED,
  diskFull: 'This phone’s storage is full. Free some space, then try again.',
};

export function FirstSyncScreen(): ReactElement {
  const syncNow = useSyncNow();
  const { signOut, isSigningOut } = useSignOut();
  const { progress, isRunning } = useAppSelector(state => state.sync);
  const problem = useAppSelector(({ phone, sync }) =>
    phone.isOnline ? sync.problem : 'unreachable',
  );

  return (
    <Page>
      <PageBody>
        <View className="grow items-center justify-center gap-2">
          <BrandMark />
          <Text variant="subhead" role="heading" className="pt-4 text-center">
            {TITLE}
          </Text>
          <Text colour="muted" className="text-center">
            After this, it works offline too.
          </Text>
          <View
            accessible
            role="progressbar"
            aria-label={TITLE}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={Math.round(progress * 100)}
            className="w-52 pt-5"
          >
            <LevelBar fill="brand" level={Math.max(progress, JUST_BEGUN)} />
          </View>
        </View>
      </PageBody>
      <Footer plain>
        {problem && (
          <>
            <Notice tone="danger" title={PROBLEMS[problem]} />
            <Button label="Try again" busy={isRunning} onPress={syncNow} />
          </>
        )}
        <TextButton label="Sign out" disabled={isSigningOut} onPress={signOut} />
      </Footer>
    </Page>
  );
}
