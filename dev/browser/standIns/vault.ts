import type { TokenVault } from '../../../services/storage';
import type { Tokens } from '../../../shared/contract';
import { phoneState, updatePhone } from '../phoneState';

const KEY = 'tokens';

const whenUnlocked = <Result>(work: () => Result): Promise<Result> =>
  phoneState().keychainLocked
    ? Promise.reject(new Error('The keychain is locked'))
    : Promise.resolve(work());

export const vault: TokenVault = {
  read: () => whenUnlocked(() => JSON.parse(localStorage.getItem(KEY) ?? 'null') as Tokens | null),
  write: tokens => whenUnlocked(() => localStorage.setItem(KEY, JSON.stringify(tokens))),
  clear: () =>
    whenUnlocked(() => {
      localStorage.removeItem(KEY);
      updatePhone({ account: null });
    }),
};
