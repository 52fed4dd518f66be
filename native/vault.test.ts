import type { Tokens } from '../shared/contract';
import { createVault } from './vault';

const OLD = { accessToken: 'old access', refreshToken: 'old refresh' };
const NEW = { accessToken: 'new access', refreshToken: 'new refresh' };

function iPhone({ claimed }: { claimed: boolean }) {
  const phone = { entry: OLD as Tokens | null, locked: false, full: false, claimed };
  const keychain = {
    async read() {
      if (phone.locked) throw new Error('locked');
      return phone.entry;
    },
    async write(tokens: Tokens) {
      await keychain.clear();
      if (phone.full) throw new Error('full');
      phone.entry = tokens;
    },
    async clear() {
      if (phone.locked) throw new Error('locked');
      phone.entry = null;
    },
  };
  const flag = { isSet: () => phone.claimed, set: () => (phone.claimed = true) };
  return { phone, launch: () => createVault(keychain, flag) };
}

test("a new installation forgets the last one's sign-in, and keeps its own", async () => {
  const { launch } = iPhone({ claimed: false });
  expect(await launch().read()).toBeNull();

  await launch().write(NEW);
  expect(await launch().read()).toEqual(NEW);
});

test('a read racing the first sign-in does not erase it', async () => {
  const { launch } = iPhone({ claimed: false });
  const vault = launch();
  await Promise.all([vault.write(NEW), vault.read()]);

  expect(await launch().read()).toEqual(NEW);
});

test('a locked keychain rejects, and gives the tokens once unlocked', async () => {
  const { phone, launch } = iPhone({ claimed: true });
  const vault = launch();
  phone.locked = true;
  await expect(vault.read()).rejects.toThrow('locked');

  phone.locked = false;
  expect(await vault.read()).toEqual(OLD);
});

test('a failed save is reported, and does not read as signed out', async () => {
  const { phone, launch } = iPhone({ claimed: true });
  const vault = launch();
  phone.full = true;

  await expect(vault.write(NEW)).rejects.toThrow('full');
  expect(await vault.read()).toEqual(NEW);
});

test('signing out holds now and at the next launch', async () => {
  const { launch } = iPhone({ claimed: true });
  const vault = launch();
  await vault.read();
  await vault.clear();

  expect([await vault.read(), await launch().read()]).toEqual([null, null]);
});
