import { useRef, useState } from 'react';

interface Turns<Name> {
  running: Name | null;
  run: (name: Name, work: () => Promise<void>) => Promise<void>;
}

/** Ignores a tap while an earlier one's work is under way, even before the screen has redrawn. */
export function useOneAtATime<Name>(): Turns<Name> {
  const isBusy = useRef(false);
  const [running, setRunning] = useState<Name | null>(null);

  async function run(name: Name, work: () => Promise<void>): Promise<void> {
    if (isBusy.current) return;
    isBusy.current = true;
    setRunning(name);
    try {
      await work();
    } finally {
      isBusy.current = false;
      setRunning(null);
    }
  }

  return { running, run };
}
