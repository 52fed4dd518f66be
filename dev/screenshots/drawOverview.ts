import { readFileSync } from 'node:fs';
import { test } from '@playwright/test';
import { PALETTES } from '../../theme/colours';
import { pathOf, savePicture } from './pictures';
import { OVERVIEW } from './scenes';

const { brandTint, night } = PALETTES.light;

const STYLE = `
  body { margin: 0 }
  main { display: inline-flex; align-items: start; gap: 36px; padding: 56px; border-radius: 48px; background: ${brandTint} }
  figure { position: relative; margin: 0; padding: 10px; border-radius: 58px; background: ${night} }
  figure:nth-child(even) { margin-top: 56px }
  figure::after { content: ''; position: absolute; top: 20px; left: calc(50% - 52px); width: 104px; height: 26px; border-radius: 13px; background: ${night} }
  img { display: block; width: 390px; border-radius: 48px }`;

const framed = (name: string): string =>
  `<figure><img src="data:image/png;base64,${readFileSync(pathOf(name), 'base64')}"></figure>`;

test('overview', async ({ page }) => {
  await page.setContent(`<style>${STYLE}</style><main>${OVERVIEW.map(framed).join('')}</main>`);
  await savePicture('overview', await page.locator('main').screenshot({ omitBackground: true }));
});
