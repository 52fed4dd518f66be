import { parseArgs } from 'node:util';
import { z } from 'zod';
import { memoryBackend } from '../support/backend';
import { BrokenPromise, simulate } from './simulate';

const { values } = parseArgs({
  options: { seeds: { type: 'string' }, from: { type: 'string' }, seed: { type: 'string' } },
});
const whole = z.coerce.number().int().positive();
const { seeds, from, seed } = z
  .object({ seeds: whole.default(1_000), from: whole.default(1), seed: whole.optional() })
  .parse(values);

async function play(one: number) {
  try {
    return { story: (await simulate(one, memoryBackend())).story, failure: null };
  } catch (error) {
    if (!(error instanceof BrokenPromise)) throw error;
    process.exitCode = 1;
    return { story: error.story, failure: error.message };
  }
}

async function tellStory(one: number) {
  const { story, failure } = await play(one);
  console.log([...story, failure ?? 'Every promise was kept.'].join('\n'));
}

async function playMany() {
  const totals = { seeds, failed: 0, recordsSaved: 0, kills: 0 };
  for (let one = from; one < from + seeds; one++) {
    const { story, failure } = await play(one);
    if (failure) console.log(failure);
    totals.failed += failure ? 1 : 0;
    totals.recordsSaved += story.filter(line => line.startsWith('    saved')).length;
    totals.kills += story.filter(line => line === '    killed').length;
  }
  console.log(totals);
}

process.env.TZ = 'Europe/London';
void (seed ? tellStory(seed) : playMany());
