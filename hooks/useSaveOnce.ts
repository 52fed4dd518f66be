import { useRef } from 'react';

/**
 * For a save that closes its form, and says whether it worked. A second tap does nothing while the
 * first is asking a question, or while the form slides away.
 */
export function useSaveOnce<Args extends unknown[]>(
  save: (...args: Args) => boolean | Promise<boolean>,
): (...args: Args) => Promise<void> {
  const isSpent = useRef(false);
  return async (...args) => {
    if (isSpent.current) return;
    isSpent.current = true;
    let isSaved = false;
    try {
      isSaved = await save(...args);
    } finally {
      isSpent.current = isSaved;
    }
  };
}
