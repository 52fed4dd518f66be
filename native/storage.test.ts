import { createStorage } from './storage';

function phoneStorage() {
  const values = new Map<string, string>();
  const disk = { full: false, opened: true };
  const reportSuccess = (write: () => unknown) => {
    if (!disk.full) write();
    return true;
  };
  const storage = createStorage({
    getString: key => (disk.opened ? (values.get(key) ?? null) : undefined),
    setString: (key, value) => reportSuccess(() => values.set(key, value)),
    removeItem: key => reportSuccess(() => values.delete(key)),
    clearStore: () => disk.opened && reportSuccess(() => values.clear()),
  });
  return { storage, disk };
}

test('keeps, removes and clears values', () => {
  const { storage } = phoneStorage();
  storage.set('queue', 'one');
  storage.set('cursor', '');
  storage.remove('queue');
  expect([storage.get('queue'), storage.get('cursor')]).toEqual([null, '']);

  storage.clear();
  expect(storage.get('cursor')).toBeNull();
});

test('a change that the library silently drops throws, and the old value stays', () => {
  const { storage, disk } = phoneStorage();
  storage.set('queue', 'one');
  disk.full = true;

  expect(() => storage.set('queue', 'two')).toThrow('refused');
  expect(() => storage.remove('queue')).toThrow('refused');
  expect(storage.get('queue')).toBe('one');
});

test('a store that did not open never reads as empty or emptied', () => {
  const { storage, disk } = phoneStorage();
  disk.opened = false;

  expect(() => storage.get('queue')).toThrow('could not be opened');
  expect(() => storage.clear()).toThrow('could not be emptied');
});
