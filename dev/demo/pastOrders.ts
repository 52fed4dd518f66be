import { localDate } from '../../shared/time/days';
import type { CustomerKey } from './customers';
import { idOf, type Ledger } from './Ledger';
import { MENU, type Cake } from './menu';
import { NEIGHBOURS } from './neighbours';
import type { Story } from './orders';

export const DAYS_IN_BUSINESS = 760;
export const DELIVERED = { status: 'delivered', previousStatus: 'ready' } as const;
export const FOR_THE_CAFE = {
  ...MENU.counter,
  customer: 'cafe',
  fulfilment: 'delivery',
  deliveryAddress: '2 Canal Wharf, Bath',
} as const;

type Choices<Choice> = readonly [Choice, ...Choice[]];
type Sale = Omit<Story, 'askedOn'>;

const REGULARS: Choices<CustomerKey> = [
  'hannah',
  'hannah',
  'tom',
  'marco',
  'aisha',
  'zoe',
  'daniel',
  'siobhan',
  'lucja',
  'james',
  'mei',
  'grace',
  'freya',
  'rhys',
  'margaret',
  'yusuf',
  'charlotte',
  'ben',
];
const FAVOURITES: Choices<Cake> = [
  MENU.carrot,
  MENU.cupcakes,
  MENU.drip,
  MENU.redVelvet,
  MENU.lemonTiers,
  MENU.vanillaTiers,
  ...['Chocolate birthday cake', 'Retirement cake', 'Triple chocolate cake'].map(title => ({
    ...MENU.drip,
    title,
  })),
  ...['Unicorn cake', 'Space rocket cake', 'Woodland animals'].map(title => ({
    ...MENU.party,
    title,
  })),
];
const LANDMARKS: Record<number, Sale> = {
  [-570]: { ...MENU.wedding, customer: 'alice' },
  [-480]: { ...MENU.carrot, customer: 'priya' },
  [-342]: { ...MENU.drip, customer: 'priya' },
  [-300]: { ...MENU.cupcakes, customer: 'studio' },
  [-209]: { ...MENU.wedding, customer: 'nisha' },
  [-174]: { ...MENU.wedding, customer: 'harriet' },
  [-120]: { ...MENU.cupcakes, customer: 'studio' },
  [-88]: { ...MENU.cupcakes, customer: 'priya' },
};
/** From January, and from Sunday. */
const BUSY_MONTHS = [0.6, 0.75, 0.85, 0.95, 1.2, 1.45, 1.35, 1.15, 0.95, 0.85, 0.75, 1.25];
const BUSY_WEEKDAYS = [1, 0, 0.3, 0.5, 0.7, 1.7, 2.8];
const CAKES_A_DAY = { atFirst: 0.2, now: 0.3 };
const CAFE_EVERY_DAYS = 28;
const QUOTED_FROM = 150;

/** From 0 up to 1, and the same every time for one day and question. */
const chance = (day: number, question: string): number =>
  parseInt(idOf('orders', `${question}${day}`).slice(0, 8), 16) / 2 ** 32;

const pick = <Choice>(choices: Choices<Choice>, roll: number): Choice =>
  choices[Math.floor(roll * choices.length)] ?? choices[0];

/** Regulars take one cake in three. Everyone else comes back about once a year. */
function buyerOf(sale: number): CustomerKey {
  const toRegulars = Math.floor(sale / 3);
  const buyer =
    sale % 3 === 0
      ? pick(REGULARS, chance(sale, 'who'))
      : NEIGHBOURS[((sale - toRegulars) * 7) % NEIGHBOURS.length]?.key;
  return buyer ?? REGULARS[0];
}

function delivered(sale: Sale, day: number): Story {
  const askedOn = day - 8 - Math.floor(chance(day, 'notice') * 20);
  const wentWrong = chance(day, 'trouble') < 0.04;
  const minutes = Number(sale.estHours) * 60 * (wentWrong ? 2.1 : 0.8 + chance(day, 'pace') * 0.3);
  const method = pick(
    ['bank_transfer', 'bank_transfer', 'paypal', 'card', 'cash'] as const,
    chance(day, 'method'),
  );
  const isLarge = Number(sale.price) >= QUOTED_FROM;
  const isTrade = sale.customer === 'cafe' || sale.customer === 'studio';
  return {
    ...sale,
    ...DELIVERED,
    askedOn,
    due: [day, isTrade ? '08:30' : pick(['10:00', '11:30', '14:00', '16:30'], chance(day, 'time'))],
    quotedOn: isLarge ? askedOn + 1 : undefined,
    invoicedOn: isLarge || isTrade ? day - 4 : undefined,
    paid: isLarge
      ? [
          [askedOn + 2, 0.5, method],
          [day, 0.5, method],
        ]
      : [[day, 1, method]],
    worked: [
      [day - 2, '09:30', 'bake', Math.round(minutes * 0.4)],
      [day - 1, '07:30', 'decorate', Math.round(minutes * 0.6)],
    ],
  };
}

/** Two growing years, busiest at weekends, in summer and before Christmas. */
export function pastOrders(ledger: Ledger): Story[] {
  const stories: Story[] = [];
  let demand = 0;
  let sold = 0;
  for (let day = 30 - DAYS_IN_BUSINESS; day < -4; day++) {
    const date = localDate(ledger.day(day));
    const usual =
      CAKES_A_DAY.now + ((CAKES_A_DAY.now - CAKES_A_DAY.atFirst) * day) / DAYS_IN_BUSINESS;
    demand += usual * (BUSY_MONTHS[date.getMonth()] ?? 1) * (BUSY_WEEKDAYS[date.getDay()] ?? 1);

    const planned = day % CAFE_EVERY_DAYS === 0 ? FOR_THE_CAFE : LANDMARKS[day];
    if (planned) {
      stories.push(delivered(planned, day));
    } else if (demand >= sold + 1) {
      // Striding through the menu keeps each month's mix of cakes alike.
      const cake = FAVOURITES[(sold++ * 5) % FAVOURITES.length] ?? MENU.drip;
      stories.push(delivered({ ...cake, customer: buyerOf(sold) }, day));
    }
  }
  return stories;
}
