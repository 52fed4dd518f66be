import { TRIAL_DAYS } from '../../../shared/account/access';
import { MINUTE_MS } from '../../../shared/time/days';
import type { Phone } from '../support/Phone';
import { codeSentTo } from '../support/stack';
import { dialog, leftBy, screen, sheet, tab, view, type Stop } from './stop';

const PULL = '**/sync/pull*';
const MUFFINS = 'Muffins\nMakes 12\n2 cups plain flour\n1 stick butter\n1 cup blueberries\nBake.';

const type = (label: string, text: string) => (phone: Phone) => phone.fill(label, text);
const later = (hours: number) => (phone: Phone) =>
  phone.set({ offline: true, clockOffsetMs: hours * 60 * MINUTE_MS });
const pdfDrawn = (phone: Phone) => phone.role('img', /^Page 1/).waitFor({ timeout: 30_000 });
const order = (search: string, ...beyond: Stop[]) =>
  screen('Order', [type('Search customer or cake', search), new RegExp(search)], ...beyond);

const ORDER_EDITOR = screen(
  'OrderEditor',
  ['Edit'],
  sheet('Customer', [/^Customer: /]),
  sheet('New customer', [/^Customer: /, 'New customer']),
  sheet('Due date', [/^Due date: /]),
  sheet('Time', [/^Time: /]),
  sheet('Add recipe', ['Add recipe']),
  sheet('Scale this recipe', [/^Change scale/], leftBy(['By number'], view('By tin', ['By tin']))),
  sheet('Add supply', ['Add supply']),
  sheet('New supply', ['Add supply', 'New supply']),
  sheet('How many?', [/^Change quantity/]),
);

const ORDERS = tab(
  'Orders',
  screen('Calendar', ['Calendar']),
  order(
    'Priya Raman',
    sheet('Price this cake', [/^Price/]),
    sheet('Add payment', ['Add payment']),
    sheet('Mark status', ['Mark status']),
    dialog('Cancel this order?', ['Mark status', 'Cancel order']),
    sheet('What are you timing?', ['Start timer']),
    dialog('Stop the other timer?', ['Start timer', /^Bak/]),
    sheet('New document', ['New document']),
    dialog('Delete this order?', ['Delete order']),
    ORDER_EDITOR,
    screen(
      'DocumentPreview',
      ['Create quote PDF', pdfDrawn],
      sheet(/^Quote/, ['Options']),
      sheet('Edit quote', ['Options', 'Edit quote']),
      dialog(/as sent/, ['Options', 'Mark as sent']),
      dialog('Did you send it?', [phone => phone.set({ shareOutcome: 'unknown' }), 'Share']),
    ),
  ),
  view('Found elsewhere', ['Enquiry']),
  view('Enquiries', [type('Search customer or cake', '')]),
  view('Complete orders', ['Complete']),
  view('Nothing found', ['All', type('Search customer or cake', 'zzz')]),
  order(
    'Baby shower cake',
    sheet(/^Photo/, ['View photo 1']),
    sheet('Nearly there', ['Create quote PDF']),
  ),
  order(
    'Launch party cupcakes',
    screen('DocumentPreview', [/INV-/, pdfDrawn], sheet(/^How was/, ['Mark paid'])),
  ),
  order('Fairy castle', sheet('Price this cake', [/^Price/])),
);

const PANTRY = tab(
  'Pantry',
  screen('ShoppingList', [/^Shopping list/], sheet(/^Butter/, [/^Change amount of Butter/])),
  screen('StockTake', ['Stock take']),
  screen(
    'PantryItem',
    [/^Butter\b/],
    sheet('Bought', ['Bought']),
    dialog(/^Delete Butter/, ['Delete ingredient']),
    leftBy(
      ['Back', 'Discard'],
      screen(
        'PantryItemEditor',
        ['Edit', type('Pack price', '25000')],
        dialog('Discard your changes?', ['Back']),
      ),
    ),
  ),
  view('Supplies', ['Supplies'], screen('PantryItemEditor', ['New supply'])),
  view('Needs price', [/^Needs price/], screen('MissingPrices', [/^Add the missing prices/])),
);

const RECIPES = tab(
  'Recipes',
  screen(
    'Recipe',
    [/^Chocolate fudge/],
    dialog(/^Delete Chocolate/, ['Delete recipe']),
    screen(
      'RecipeEditor',
      ['Edit'],
      sheet('Edit line', [/^Cocoa powder/], sheet('Unit', [/^Unit: /])),
      sheet('Add ingredient', ['Add ingredient']),
    ),
  ),
  leftBy(
    ['Clear', 'Back'],
    screen(
      'RecipeImport',
      [/^Import with AI/],
      leftBy(
        ['Back'],
        view('Review', [
          type('Recipe text', MUFFINS),
          'Import recipe',
          phone => phone.text(/^Found/).waitFor(),
        ]),
      ),
    ),
  ),
);

const SETTINGS = screen(
  'Settings',
  ['Settings'],
  screen('Upgrade', ['Your plan']),
  screen('ProfileSettings', ['Profile']),
  leftBy(
    ['Back', 'Discard'],
    screen(
      'PricingSettings',
      ['Pricing'],
      sheet('Currency', [/^Currency: /]),
      dialog(/^Change to/, [/^Currency: /, type('Search', 'euro'), /^Euro/, 'Save changes']),
    ),
  ),
  screen('PaymentSettings', ['Payment details']),
  screen('TermsSettings', ['Terms']),
  screen('MessageSettings', ['Messages']),
  screen('SyncStatus', ['Sync status']),
  screen('ExportData', ['Export my data']),
  dialog('Sign out?', ['Sign out']),
  screen(
    'DeleteData',
    ['Delete my data'],
    dialog('Delete your account?', [/^I understand/, 'Delete everything']),
  ),
);

const BUSINESS = tab(
  'Business',
  screen(
    'Customers',
    ['Customers'],
    leftBy(
      ['Back', 'Discard'],
      screen(
        'CustomerEditor',
        ['New customer', type('Name', 'Aisha'), type('Email', 'aisha@example.com')],
        dialog('Already a customer?', ['Save customer']),
      ),
    ),
    screen(
      'Customer',
      [type('Search name, phone or email', 'Aisha'), /^Aisha Noor/],
      sheet('Send greeting', ['Send greeting']),
      dialog(/^Delete Aisha/, ['Delete customer']),
      screen('CustomerEditor', ['Edit'], sheet('Birthday', [/^Birthday: /])),
    ),
  ),
  screen('Documents', ['Quotes & invoices'], view('Invoices', [/^Invoices/])),
  screen('Reminders', ['Reminders'], sheet(/reminder$/, [/^Prep/])),
  screen('Timer', ['Timer'], sheet('Which order?', [/^Order: /]), sheet('Add time', ['Add time'])),
  screen(
    'Insights',
    ['Insights'],
    view('Last year', ['Year', 'Previous year']),
    screen('InsightsList', ['See all recipes']),
    screen('InsightsList', ['See all customers']),
    screen('InsightsList', ['See all orders']),
  ),
  screen('BookingSettings', ['Booking form']),
  SETTINGS,
);

const HOME = tab(
  'Home',
  screen('Order', [/^Carrot layer/], sheet('Deliver this order', ['Mark delivered'])),
  dialog(/^Did you work/, [later(17), /^Stop/]),
);

/** For the demo bakery, or one made from it. Home comes last, since it moves the clock. */
export const FULL_BAKERY = {
  Orders: [ORDERS],
  Business: [BUSINESS],
  'Pantry, Recipes and Home': [PANTRY, RECIPES, HOME],
};

const FIRST_ORDER = screen(
  'Order',
  [
    'Home',
    'New order',
    /^Customer: /,
    'New customer',
    type('Name', 'Priya'),
    'Save customer',
    'Save order',
  ],
  sheet('When is it due?', ['Already agreed']),
  screen('Timer', ['Start timer', /^Bak/, 'Pause'], dialog('That was under a minute', ['Stop'])),
  sheet('Costs and price', [later((TRIAL_DAYS + 1) * 24), 'Price this cake']),
);

/** Only what looks different with no records, and then a first order until the trial ends. */
export const EMPTY_BAKERY = [
  tab('Home', screen('OrderEditor', ['New order'], sheet('Add recipe', ['Add recipe']))),
  tab('Orders', screen('Calendar', ['Calendar'])),
  tab(
    'Pantry',
    screen('StarterPantry', ['Start with the basics']),
    screen('PantryItemEditor', ['New ingredient']),
  ),
  tab('Recipes', screen('RecipeEditor', ['New recipe'])),
  tab(
    'Business',
    screen('Customers', ['Customers']),
    screen('Documents', ['Quotes & invoices']),
    screen('Reminders', ['Reminders']),
    screen('Timer', ['Timer']),
    screen('Insights', ['Insights']),
    screen('BookingSettings', ['Booking form']),
    screen('Settings', ['Settings'], screen('Upgrade', ['Your plan'])),
  ),
  FIRST_ORDER,
];

/** For a signed-out phone. The first sync is held up, or it would pass too quickly to see. */
export const signingUp = (email: string) =>
  [
    screen('Welcome', [phone => phone.page.route(PULL, route => route.abort())]),
    screen('EnterCode', [type('Email', email), 'Email me a code']),
    screen('FirstSync', [
      async phone => phone.fill('Sign-in code', await codeSentTo(email)),
      phone => phone.control('Try again').waitFor(),
    ]),
    screen('BusinessSetup', [phone => phone.page.unroute(PULL), phone => phone.set({})]),
    view('Your prices', [type('Business name', 'Rye & Rose'), 'Continue']),
    view('Getting paid', [type('Hourly rate', '15'), 'Continue']),
    view('Your terms', ['Continue']),
  ].map(stop => leftBy([], stop));
