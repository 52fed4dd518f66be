import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { expectSoundAtEveryWidth } from './support/soundScreen';
import { freshEmail } from './support/stack';
import { HEADINGS, walk, type Stop } from './tour/stop';
import { EMPTY_BAKERY, FULL_BAKERY, signingUp } from './tour/stops';
import { stretched } from './tour/stretched';

const routesOf = (stops: Stop[]): string[] =>
  stops.flatMap(({ route, beyond }) => [route ?? [], routesOf(beyond)].flat());

const tour = (phone: Phone, stops: Stop[]) =>
  walk(phone, stops, ({ name }) => test.step(name, () => expectSoundAtEveryWidth(phone.page)));

test.describe.configure({ timeout: 240_000 });

test('the tour stops at every route', () => {
  const reached = routesOf([
    ...signingUp(''),
    ...EMPTY_BAKERY,
    ...Object.values(FULL_BAKERY).flat(),
  ]);
  expect(new Set(reached)).toEqual(new Set(Object.keys(HEADINGS)));
});

for (const [tabs, stops] of Object.entries(FULL_BAKERY)) {
  test(`all of ${tabs} is sound with long names and large amounts`, async ({ baker }) => {
    await baker.seedDemoBakery(stretched);
    await tour(await baker.openPhone(), stops);
  });
}

test('an empty bakery is sound, in the dark', async ({ baker }) => {
  await tour(await baker.openPhone({ colorScheme: 'dark' }), EMPTY_BAKERY);
});

test('signing up is sound', async ({ phones }) => {
  await tour(await phones.open(), signingUp(freshEmail()));
});
