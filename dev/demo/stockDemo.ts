import { join } from 'node:path';
import sharp from 'sharp';
import type { Changes } from '../../shared/records/tables';
import { toInstant } from '../../shared/time/days';
import { DEV_RECEIPT } from '../billingReceipt';
import type { ScriptedDevice } from '../ScriptedDevice';
import { demoBakery } from './demoBakery';

export const demoPicture = (name: 'logo' | 'sketch'): Promise<Buffer> =>
  sharp(join(__dirname, 'pictures', `${name}.svg`))
    .jpeg({ quality: 88 })
    .toBuffer();

/** Turns a new account into the demo bakery, through the real API. */
export async function stockDemo(
  device: ScriptedDevice,
  adapt = (records: Changes): Changes => records,
): Promise<void> {
  await device.api.account.submitReceipt(DEV_RECEIPT);
  const logoUrl = await device.upload(await demoPicture('logo'));
  const sketchUrl = await device.upload(await demoPicture('sketch'));
  const { businessId } = device.session.account;
  await device.push(
    adapt(demoBakery({ businessId, now: toInstant(Date.now()), logoUrl, sketchUrl })),
  );
}
