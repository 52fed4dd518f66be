import { mkdirSync } from 'node:fs';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { expect, test } from '../../test/journeys/support/fixtures';
import { SCENES } from './scenes';

const FOLDER = 'docs/screenshots';
const PHONE_INSETS = { top: 40, bottom: 16 };
const STILL_FOR_MS = 300;

async function pictureOnceStill(page: Page): Promise<Buffer> {
  await expect(page.locator('[aria-busy="true"]:visible')).toHaveCount(0);
  let layout = '';
  await expect(async () => {
    const before = layout;
    // Text is left out, since a running timer never holds still.
    layout = (await page.content()).replace(/>[^<]+|aria-label="[^"]*"/g, '');
    expect(layout === before).toBe(true);
  }).toPass({ intervals: [STILL_FOR_MS] });
  return page.screenshot({ animations: 'disabled' });
}

for (const [name, goToScene] of Object.entries(SCENES)) {
  test(name, async ({ baker }) => {
    await baker.seedDemoBakery();
    const phone = await baker.openPhone({ switches: { notificationsAsked: true } });
    const devTools = await phone.page.context().newCDPSession(phone.page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: PHONE_INSETS });
    await goToScene(phone, baker);

    mkdirSync(FOLDER, { recursive: true });
    await sharp(await pictureOnceStill(phone.page))
      .png({ palette: true })
      .toFile(`${FOLDER}/${name}.png`);
  });
}
