import { randomBytes, randomInt } from 'node:crypto';
import { rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createDatabase, dropDatabase } from '../database';
import { choosePorts } from './ports';
import { startStack, type Stack } from './startStack';

/** Below the ports that the system hands to outgoing connections, which could take one first. */
const QUIET_PORTS = [20_000, 32_000] as const;

/** A stack on free ports with a database of its own, which stopping it drops. */
export async function startThrowawayStack(firstPort = randomInt(...QUIET_PORTS)): Promise<Stack> {
  const name = `crumbcoat_journeys_${randomBytes(4).toString('hex')}`;
  const databaseUrl = await createDatabase(name);
  const dataFolder = join(tmpdir(), name);

  async function cleanUp(): Promise<void> {
    rmSync(dataFolder, { recursive: true, force: true });
    await dropDatabase(name);
  }

  try {
    const ports = await choosePorts(firstPort);
    const stack = await startStack({ app: 'built', ports, databaseUrl, dataFolder });
    return { ...stack, stop: () => stack.stop().then(cleanUp) };
  } catch (error) {
    await cleanUp();
    throw error;
  }
}
