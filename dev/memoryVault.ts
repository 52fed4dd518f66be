import type { TokenVault } from '../services/storage';
import type { Tokens } from '../shared/contract';

export function memoryVault(tokens: Tokens | null = null): TokenVault {
  const keep = (latest: Tokens | null): Promise<void> => {
    tokens = latest;
    return Promise.resolve();
  };
  return { read: () => Promise.resolve(tokens), write: keep, clear: () => keep(null) };
}
