import { selectLive } from '../../store/tables/views';
import { defineAction } from '../../store/writing/defineAction';
import type { TestPhone } from './phone';

/** The smallest writes and reads, for tests of what happens around them. */

export const addCustomers = defineAction((draft, ...names: string[]) =>
  names.map(name => draft.create('customers', { name, createdAt: draft.now }).id),
);

export const rename = defineAction((draft, id: string, name: string) =>
  draft.update('customers', id, { name }),
);

export const namesOn = ({ state }: TestPhone) =>
  selectLive(state, 'customers')
    .map(({ name }) => name)
    .sort();

/** Lets that many more writes or removals through. Gives back the function that frees the disk. */
export function fillDisk({ storage }: TestPhone, writesLeft = 0) {
  storage.beforeWrite = () => {
    if (writesLeft-- <= 0) throw new Error('No space left');
  };
  return () => void (storage.beforeWrite = () => {});
}

/** Replaces the first stored value whose key has that part, and opens the app again. */
export function damage(phone: TestPhone, part: string, garbage = '{"') {
  const { values } = phone.storage;
  const key = [...values.keys()].find(stored => stored.includes(part));
  if (!key) throw new Error(`Nothing is stored under ${part}`);
  values.set(key, garbage);
  phone.restart();
}

/** Keeps back the answer to the phone's next such call, which the server still carries out. */
export function holdNext(phone: TestPhone, call: 'push' | 'pull') {
  const { sync } = phone.services.api;
  const send = sync[call];
  return new Promise<() => void>(held => {
    sync[call] = async request => {
      sync[call] = send;
      const reply = await send(request);
      await new Promise<void>(held);
      return reply;
    };
  });
}
