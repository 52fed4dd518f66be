import type { Page } from '@playwright/test';
import { expect, test } from '../../test/journeys/support/fixtures';
import { savePicture } from './pictures';
import { SCENES, type Scene } from './scenes';

const PHONE_INSETS = { top: 47, bottom: 24 };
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

for (const [name, goToScene] of Object.entries<Scene>(SCENES)) {
  test(name, async ({ baker }) => {
    await baker.seedDemoBakery();
    const phone = await baker.openPhone({
      colorScheme: name.endsWith('dark') ? 'dark' : 'light',
      switches: { notificationsAsked: true },
    });
    const devTools = await phone.page.context().newCDPSession(phone.page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: PHONE_INSETS });
    await goToScene(phone, baker);
    await savePicture(name, await pictureOnceStill(phone.page));
  });
}
