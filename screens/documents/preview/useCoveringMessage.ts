import { useState } from 'react';
import { useAppSelector } from '../../../hooks/useStore';
import { useUnsavedGuard } from '../../../hooks/useUnsavedGuard';
import { coveringMessage } from '../../../shared/documents/messages';
import type { DocumentView } from '../../../shared/documents/view';
import { selectBusiness } from '../../../store/selectors/account';
import { selectToday } from '../../../store/selectors/phone';

interface CoveringMessage {
  message: string;
  setMessage: (text: string) => void;
  /** Until this is called, leaving with a reworded message asks first. */
  onUsed: () => void;
}

/** Follows the document until the baker rewords it. */
export function useCoveringMessage(view: DocumentView): CoveringMessage {
  const { number } = view.document;
  const business = useAppSelector(selectBusiness);
  const today = useAppSelector(selectToday);
  const [typed, setTyped] = useState<{ number: string; text: string; isUsed: boolean }>();
  const own = typed?.number === number ? typed : undefined;
  useUnsavedGuard(own?.isUsed === false);

  return {
    message: own?.text ?? coveringMessage(view, business, today),
    setMessage: text => setTyped({ number, text, isUsed: false }),
    onUsed: () => setTyped(latest => latest && { ...latest, isUsed: true }),
  };
}
