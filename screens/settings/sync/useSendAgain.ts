import { useExplainRefusal } from '../../../hooks/useAct';
import { useAppDispatch } from '../../../hooks/useStore';
import { sendAgain, type Refused } from '../../../store/flows/unsent';

export function useSendAgain(): (refused: readonly Refused[]) => void {
  const dispatch = useAppDispatch();
  const explain = useExplainRefusal();
  return refused => {
    const outcome = dispatch(sendAgain(refused));
    if (!outcome.ok) explain(outcome);
  };
}
