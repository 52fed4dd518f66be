import { useEffectEvent, useLayoutEffect, useState } from 'react';

interface Wiring {
  /** For the list's `key`. */
  restarts: number;
  noteOffset: (offset: number) => void;
}

/**
 * Returns a list to the top for each new filter. From further down than `drawnAhead` it starts
 * afresh, since a phone would show the top empty until it had heard of the scroll.
 */
export function useReturnToTop(
  filter: string,
  drawnAhead: number,
  scrollToTop: () => void,
): Wiring {
  const [isFarDown, setIsFarDown] = useState(false);
  const [shown, setShown] = useState({ filter, restarts: 0 });
  if (filter !== shown.filter) {
    setShown({ filter, restarts: shown.restarts + Number(isFarDown) });
    setIsFarDown(false);
  }

  const onNewFilter = useEffectEvent(scrollToTop);
  useLayoutEffect(() => onNewFilter(), [filter]);

  return { restarts: shown.restarts, noteOffset: offset => setIsFarDown(offset > drawnAhead) };
}
