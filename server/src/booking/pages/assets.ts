import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { sha256 } from '../../common/sha256';

const OWN_ASSETS = join(__dirname, '..', 'assets');

const FOLDERS = {
  '/b/assets': OWN_ASSETS,
  '/b/assets/fraunces': dirname(require.resolve('@fontsource/fraunces/700.css')),
  '/b/assets/jakarta': dirname(require.resolve('@fontsource-variable/plus-jakarta-sans/wght.css')),
};

/** Goes in each asset's address, so that a new release is never drawn with cached styles. */
export const ASSETS_VERSION = sha256(
  Buffer.concat(readdirSync(OWN_ASSETS).map(file => readFileSync(join(OWN_ASSETS, file)))),
).slice(0, 8);

export function serveBookingAssets(app: NestExpressApplication): void {
  for (const [prefix, folder] of Object.entries(FOLDERS)) {
    app.useStaticAssets(folder, { prefix, maxAge: '30d', index: false, redirect: false });
  }
}
