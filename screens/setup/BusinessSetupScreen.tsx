import { useCallback, useRef, useState, type ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { TextButton } from '../../components/buttons/TextButton';
import { StepBar } from '../../components/graphics/StepBar';
import { InnerScreen } from '../../components/layout/InnerScreen';
import { useHardwareBack } from '../../components/layout/useHardwareBack';
import { Intro } from '../../components/text/Intro';
import { useAct } from '../../hooks/useAct';
import { useSignOut } from '../../hooks/useSignOut';
import { useAppDispatch } from '../../hooks/useStore';
import type { Business } from '../../shared/records/business';
import { updateBusiness } from '../../store/actions/business';
import { preferencesChanged } from '../../store/slices/preferences';
import { useSetupSteps } from './useSetupSteps';

export function BusinessSetupScreen(): ReactElement {
  const act = useAct();
  const { signOut, isSigningOut } = useSignOut();
  const dispatch = useAppDispatch();
  const answers = useRef<Partial<Business>>({});

  const steps = useSetupSteps();
  const [index, setIndex] = useState(0);
  const step = steps[index] ?? steps[0];
  const isLast = index === steps.length - 1;

  const stepBack = useCallback(() => setIndex(index - 1), [index]);
  const onBack = index > 0 ? stepBack : null;
  useHardwareBack(onBack);

  const advance = async (): Promise<void> => {
    const given = await step.read();
    if (!given) return;
    answers.current = { ...answers.current, ...given };
    if (!isLast) return setIndex(index + 1);
    const saved = act(updateBusiness(answers.current), { done: 'Your bakery is ready' });
    if (saved) dispatch(preferencesChanged({ setupDraft: {} }));
  };

  return (
    <InnerScreen
      key={index}
      title="Business setup"
      onBack={onBack}
      action={
        index === 0 && <TextButton label="Sign out" disabled={isSigningOut} onPress={signOut} />
      }
      pinned={<StepBar label="Progress" reached={index + 1} total={steps.length} />}
      footer={<Button label={isLast ? 'Finish setup' : 'Continue'} onPress={advance} />}
    >
      <Intro title={step.title} message={step.purpose} className="pb-2 pt-3" />
      {step.fields}
    </InnerScreen>
  );
}
