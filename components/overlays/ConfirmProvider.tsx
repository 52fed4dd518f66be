import { useCallback, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { ConfirmContext, type Choose, type Question } from '../../contexts/ConfirmContext';
import { Dialog } from './Dialog';

interface Waiting {
  id: number;
  question: Question;
  answer: (choice: number | null) => void;
}

/** Asks one question at a time, over the whole app. */
export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const [[current], setQueue] = useState<Waiting[]>([]);
  const asked = useRef(0);

  const choose = useCallback<Choose>(
    question =>
      new Promise(resolve => {
        const id = ++asked.current;
        const answer = (choice: number | null): void => {
          setQueue(queue => queue.filter(waiting => waiting.id !== id));
          resolve(choice === null ? null : (question.choices[choice]?.value ?? null));
        };
        Keyboard.dismiss();
        setQueue(queue => [...queue, { id, question, answer }]);
      }),
    [],
  );

  return (
    <ConfirmContext value={choose}>
      <View aria-hidden={current !== undefined} collapsable={false} className="flex-1">
        {children}
      </View>
      {current && (
        <Dialog key={current.id} question={current.question} onAnswered={current.answer} />
      )}
    </ConfirmContext>
  );
}
