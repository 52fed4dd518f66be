import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { name } from '../app.json';
import { PALETTES } from '../theme/colours';
import { FONTS } from '../theme/type';
import { androidAppFor } from './shareRoutes';

// Nothing here compiles the phone projects, so these hold them to what they repeat from the app.

const fromRoot = (file: string) => path.join(__dirname, '..', file);
const read = (file: string) => readFileSync(fromRoot(file), 'utf8');
const ios = (file: string) => read(`ios/Crumbcoat/${file}`);
const android = (file: string) => read(`android/app/src/main/${file}`);

test('both projects start the component that the entry points register', () => {
  expect(ios('AppDelegate.swift')).toContain(`ModuleName = "${name}"`);
  expect(android('java/com/crumbcoat/MainActivity.kt')).toContain(`String = "${name}"`);
});

test('debug builds ask for an entry point that exists', () => {
  expect(ios('AppDelegate.swift')).toContain('"dev/phone/index"');
  expect(android('java/com/crumbcoat/MainApplication.kt')).toContain('"dev/phone/index"');
  expect(existsSync(fromRoot('dev/phone/index.tsx'))).toBe(true);
});

test.each(Object.values(FONTS))('the font %s is shipped, and listed for iOS', font => {
  expect(existsSync(fromRoot(`assets/fonts/${font}.ttf`))).toBe(true);
  expect(ios('Info.plist')).toContain(`<string>fonts/${font}.ttf</string>`);
});

test.each([
  ['values', PALETTES.light],
  ['values-night', PALETTES.dark],
])("Android's %s has the theme's colours", (folder, { page, brand }) => {
  expect(android(`res/${folder}/colors.xml`)).toContain(`"page">${page}<`);
  expect(android(`res/${folder}/colors.xml`)).toContain(`"brand">${brand}<`);
});

test('Android may see exactly the apps that sharing looks for', async () => {
  const isInstalled = jest.fn().mockResolvedValue(false);
  await androidAppFor({ app: 'whatsapp', phone: null }, isInstalled);
  await androidAppFor({ app: 'email', address: null, subject: '' }, isInstalled);
  const declared = android('AndroidManifest.xml').match(/(?<=<package android:name=")[^"]+/g);

  expect(new Set(declared)).toEqual(new Set(isInstalled.mock.calls.flat()));
});
