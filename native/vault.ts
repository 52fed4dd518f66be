import type { Tokens, TokenVault } from '../services/storage';
import type { InstallFlag } from './installFlag';
import { takeTurns } from './turns';

/**
 * Guards the keychain against two habits of iOS: its entries outlive the app, so a new installation
 * would start with the last one's sign-in; and it saves by deleting first, so a failed save would
 * read as being signed out.
 */
export function createVault(keychain: TokenVault, claimed: InstallFlag): TokenVault {
  const inTurn = takeTurns();
  let known: Tokens | null | undefined;

  async function claim(): Promise<void> {
    if (claimed.isSet()) return;
    await keychain.clear();
    claimed.set();
  }

  return {
    read: () =>
      inTurn(async () => {
        await claim();
        if (known === undefined) known = await keychain.read();
        return known;
      }),
    write: tokens =>
      inTurn(async () => {
        await claim();
        known = tokens;
        await keychain.write(tokens);
      }),
    clear: () =>
      inTurn(async () => {
        await keychain.clear();
        known = null;
      }),
  };
}
