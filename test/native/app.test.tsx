import { fireEvent, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { demoBakery } from '../../dev/demo/demoBakery';
import type { RootParams } from '../../navigation/params';
import { TabNavigator } from '../../navigation/TabNavigator';
import { periodAround } from '../../shared/insights/periods';
import { openTestBakery, TEST_MORNING, TestPhone } from '../support/phone';
import { aBusiness } from '../support/records';
import { openApp, settle } from './openApp';

const picture = `/media/${randomUUID()}`;
const demo = demoBakery({
  businessId: randomUUID(),
  now: TEST_MORNING,
  logoUrl: picture,
  sketchUrl: picture,
});
const orderId = demo.orders!.findLast(order => order.status === 'confirmed')!.id;
const item = { itemId: demo.ingredients![0]!.id, itemKind: 'ingredient' } as const;
const recipeId = demo.recipes![0]!.id;
const customerId = demo.customers![0]!.id;

const PARAMS: Partial<RootParams> = {
  Order: { orderId },
  OrderEditor: { orderId },
  DocumentPreview: { documentId: demo.documents!.at(-1)!.id },
  PantryItem: item,
  PantryItemEditor: item,
  Recipe: { recipeId },
  RecipeEditor: { recipeId },
  Customer: { customerId },
  CustomerEditor: { customerId },
  InsightsList: { list: 'recipes', period: periodAround('2026-06-01', 'year') },
};

const tap = (name: string | RegExp, role = 'button') =>
  settle(() => fireEvent.press(screen.getByRole(role, { name })));

const navigation = () => screen.UNSAFE_getByType(TabNavigator).props.navigation;
const visit = (route: keyof RootParams) =>
  settle(() => navigation().navigate(route, PARAMS[route]));

type Rendered = ReturnType<typeof screen.toJSON> | string;

/** Text outside a Text shows in a browser, but not on a phone. */
function strayText(node: Rendered | Rendered[]): string[] {
  if (Array.isArray(node)) return node.flatMap(strayText);
  if (typeof node === 'string') return [node];
  return node && node.type !== 'Text' ? strayText(node.children) : [];
}

const consoleError = jest.spyOn(console, 'error');

/** The app catches a screen that throws, which React then reports on the console. */
function expectSoundScreen() {
  expect(consoleError).not.toHaveBeenCalled();
  expect(strayText(screen.toJSON())).toEqual([]);
}

jest.useFakeTimers();
beforeEach(() => consoleError.mockClear());

test('signing in draws', async () => {
  const phone = new TestPhone();
  phone.services.api.account.requestCode = async () => {};
  await openApp(phone);
  fireEvent.changeText(screen.getByLabelText('Email'), 'wren@example.com');
  await tap('Email me a code');
  expect(screen.getByLabelText('Sign-in code')).toBeOnTheScreen();
  expectSoundScreen();
});

test('every step of setting up draws, and then the empty tabs', async () => {
  await openApp((await openTestBakery({ businesses: [aBusiness({ name: '' })] })).phone);
  fireEvent.changeText(screen.getByLabelText('Business name'), 'Rye & Rose');
  expectSoundScreen();
  await tap('Continue');
  fireEvent.changeText(screen.getByLabelText('Hourly rate'), '15');
  for (const button of ['Continue', 'Continue', 'Finish setup']) {
    expectSoundScreen();
    await tap(button);
  }
  for (const tab of ['Orders', 'Pantry', 'Recipes', 'Business']) await tap(tab, 'tab');
  expectSoundScreen();
});

describe('in the demo bakery', () => {
  beforeEach(async () => openApp((await openTestBakery(demo)).phone));

  test('every tab draws, with its classes turned into styles', async () => {
    for (const tab of ['Orders', /^Pantry/, 'Recipes', 'Business']) {
      await tap(tab, 'tab');
      expect(screen.getByRole('heading', { name: tab })).toHaveStyle({
        fontFamily: 'Fraunces-Bold',
        color: 'rgba(36, 22, 28, 1)',
      });
    }
    expectSoundScreen();
  });

  test('every other screen draws', async () => {
    const [, ...routes] = navigation().getState().routeNames;
    expect(routes).toEqual(expect.arrayContaining(Object.keys(PARAMS)));
    for (const route of routes) {
      await visit(route);
      expect(navigation().getState().routes.at(-1).name).toBe(route);
      expectSoundScreen();
      await settle(() => navigation().popToTop());
    }
  });

  test('a PDF is drawn with the globals that Expo gives a phone', async () => {
    await visit('DocumentPreview');
    expect(await screen.findByLabelText(/^(Quote|Invoice) /)).toBeOnTheScreen();
    expectSoundScreen();
  });

  test('sheets stack, and one with changes asks before it closes', async () => {
    // The sheet warns that Jest's scroll view has no native handle.
    jest.spyOn(console, 'warn').mockImplementation();
    await visit('Order');
    await tap('Add payment');
    fireEvent.changeText(screen.getByLabelText('Amount'), '5');
    await tap(/^Date/);
    expectSoundScreen();
    await tap('Done');
    await tap('Close');
    expectSoundScreen();
    await tap('Discard');
    await settle();
    expect(screen.queryByLabelText('Amount', { includeHiddenElements: true })).toBeNull();
    expectSoundScreen();
  });
});
