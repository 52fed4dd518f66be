import { useState } from 'react';

/**
 * Calls `answer` before drawing, whenever a tab is handed new params. A tab keeps its own choices
 * in state, because changing its params redraws every navigator.
 */
export function useWhenAsked<Params>(params: Params, answer: () => void): void {
  const [answered, setAnswered] = useState(params);
  if (params === answered) return;
  setAnswered(params);
  answer();
}
