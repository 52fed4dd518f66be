import type { SupplyKey } from './pantry';
import type { RecipeKey } from './recipes';

export interface Cake {
  title: string;
  description?: string;
  servings?: number;
  price?: string;
  estHours?: string;
  extraCost?: string;
  /** Batches of each recipe. */
  recipes?: Partial<Record<RecipeKey, number>>;
  supplies?: Partial<Record<SupplyKey, number>>;
}

const BOXED = { box10: 1, board10: 1 };

export const MENU = {
  carrot: {
    title: 'Carrot layer cake',
    description: 'Spiced carrot and walnut sponge with cream cheese frosting.',
    servings: 12,
    price: '48',
    estHours: '1.5',
    recipes: { carrot: 1, frosting: 1 },
    supplies: BOXED,
  },
  cupcakes: {
    title: '24 vanilla cupcakes',
    description: 'Jam-filled vanilla cupcakes with piped buttercream roses.',
    servings: 24,
    price: '54',
    estHours: '1.25',
    recipes: { vanilla: 2, buttercream: 1 },
    supplies: { cupcakeBox: 2, cases: 24 },
  },
  drip: {
    title: 'Chocolate drip cake',
    description: 'Three layers of chocolate fudge cake with a dark ganache drip.',
    servings: 20,
    price: '72',
    estHours: '2',
    recipes: { chocolate: 1.5, buttercream: 1, ganache: 0.5 },
    supplies: BOXED,
  },
  redVelvet: {
    title: 'Red velvet heart',
    description: 'A heart-shaped red velvet with vintage piping.',
    servings: 14,
    price: '60',
    estHours: '2',
    recipes: { redVelvet: 1, frosting: 1 },
    supplies: BOXED,
  },
  party: {
    title: 'Party cake',
    description: 'Vanilla sponge with raspberry jam, buttercream and hand-modelled figures.',
    servings: 24,
    price: '95',
    estHours: '2.75',
    extraCost: '6',
    recipes: { vanilla: 2, buttercream: 1 },
    supplies: { ...BOXED, ribbon: 1 },
  },
  lemonTiers: {
    title: 'Lemon & elderflower',
    description:
      'Two tiers of lemon sponge with elderflower buttercream, a semi-naked finish and pressed edible flowers.',
    servings: 60,
    price: '210',
    estHours: '6',
    extraCost: '12',
    recipes: { lemon: 3, elderflower: 2 },
    supplies: { drum12: 1, tallBox: 1, dowels: 4, ribbon: 2 },
  },
  vanillaTiers: {
    title: 'Two-tier celebration cake',
    description: 'Two tiers of vanilla sponge in smooth buttercream, with sugar daisies.',
    servings: 40,
    price: '150',
    estHours: '4.5',
    extraCost: '7',
    recipes: { vanilla: 3, buttercream: 2 },
    supplies: { drum12: 1, tallBox: 1, dowels: 4, ribbon: 1 },
  },
  wedding: {
    title: 'Three-tier wedding cake',
    description:
      'Tiers of vanilla, lemon and chocolate in ivory buttercream, dressed with fresh flowers on our oak stand.',
    servings: 110,
    price: '465',
    estHours: '13',
    extraCost: '45',
    recipes: { vanilla: 4, lemon: 2, chocolate: 1, buttercream: 4 },
    supplies: { drum12: 1, tallBox: 2, dowels: 9, ribbon: 3, stand: 1 },
  },
  counter: {
    title: 'Counter cakes',
    description: 'One lemon drizzle and one chocolate fudge cake, sliced for the counter.',
    servings: 34,
    price: '62',
    estHours: '1.5',
    recipes: { lemon: 1, chocolate: 1, ganache: 1 },
    supplies: { board10: 2 },
  },
} satisfies Record<string, Cake>;
