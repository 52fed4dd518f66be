import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'chrome.exe',
];
const MAC_APPS = ['Chromium', 'Google Chrome'].map(
  app => `/Applications/${app}.app/Contents/MacOS/${app}`,
);

/** Chromium draws these two pages for every window, which takes it a second each time. */
const ADDRESS_BAR = ['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup'];
/** Playwright turns these off too, but Chromium reads only the last list that it is given. */
const UNWANTED_IN_TESTS = [
  'AimEnabled',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

export const CHROMIUM_ARGS = [
  '--disable-gpu',
  '--disable-quic',
  `--disable-features=${[...ADDRESS_BAR, ...UNWANTED_IN_TESTS].join()}`,
];

export function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const onPath = PATH.split(delimiter).flatMap(folder => NAMES.map(name => join(folder, name)));
  const found = CHROMIUM_PATH || [...onPath, ...MAC_APPS].find(existsSync);
  if (!found)
    throw new Error('Chromium is not on PATH: install it, or set CHROMIUM_PATH to its program.');
  return found;
}
