import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { dayOf } from '../../shared/time/days';
import { ScriptedDevice } from '../ScriptedDevice';
import type { Backend } from '../stack/backend';
import { fileHolds, fingerprint } from '../stack/fingerprint';
import { DEMO_EMAIL } from './login';
import { stockDemo } from './stockDemo';

const EDITION = fingerprint([__dirname]);

const stampOf = ({ session }: ScriptedDevice): string =>
  [session.account.businessId, dayOf(Date.now()), EDITION].join();

/** Makes the demo bakery afresh, unless today's is there: changes to it last for the day. */
export async function prepareDemo(backend: Backend): Promise<void> {
  const stampFile = join(backend.dataFolder, 'demo');
  let device = await ScriptedDevice.signIn(backend, DEMO_EMAIL);
  if (!fileHolds(stampFile, stampOf(device))) {
    await device.api.account.deleteAccount();
    device = await ScriptedDevice.signIn(backend, DEMO_EMAIL);
    await stockDemo(device);
    writeFileSync(stampFile, stampOf(device));
  }
  await device.api.account.signOut();
}
