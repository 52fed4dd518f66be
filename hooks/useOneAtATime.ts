import { useRef, useState } from 'react';

interface OneAtATime<Name> {
  /** The work that is under way, if any. */
  running: Name | null;
  /** Resolves with undefined when other work was under way. */
  run: <Result>(name: Name, work: () => Promise<Result>) => Promise<Result | undefined>;
}

/** Ignores a tap while an earlier one's work is under way, even before the screen has redrawn. */
export function useOneAtATime<Name>(): OneAtATime<Name> {
  const isBusy = useRef(false);
  const [running, setRunning] = useState<Name | null>(null);

  async function run<Result>(name: Name, work: () => Promise<Result>): Promise<Result | undefined> {
    if (isBusy.current) return undefined;
    isBusy.current = true;
    setRunning(name);
    try {
      return await work();
    } finally {
      isBusy.current = false;
      setRunning(null);
    }
  }

  return { running, run };
}
