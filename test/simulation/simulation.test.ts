import { memoryBackend } from '../support/backend';
import { simulate } from './simulate';

const SEEDS_PER_TEST = 50;

test.each([1, 51, 101, 151])('every promise is kept in fifty seeds from %i', async first => {
  for (let seed = first; seed < first + SEEDS_PER_TEST; seed++) {
    await expect(simulate(seed, memoryBackend())).resolves.toBeDefined();
  }
});

test('a seed plays out the same way each time, down to what is on each disk', async () => {
  const play = async (seed: number) => {
    const { story, devices } = await simulate(seed, memoryBackend());
    return { story, disks: devices.map(({ storage }) => [...storage.values]) };
  };
  const first = await play(7);
  expect(await play(8)).not.toEqual(first);
  expect(await play(7)).toEqual(first);
});
