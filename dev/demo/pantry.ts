import type { BaseUnit, SupplyCategory } from '../../shared/records/pantry';
import { idOf, type Ledger } from './Ledger';

/** `stock` is what is on the shelf today. A null price is one that the baker has yet to enter. */
type IngredientRow = [
  name: string,
  unit: BaseUnit,
  pack: number,
  price: string | null,
  stock: number,
  lowAt: number | null,
  gramsPerCup?: number,
];
type SupplyRow = [
  name: string,
  category: SupplyCategory,
  pack: number,
  unitCost: string,
  stock: number,
  lowAt: number | null,
];

const INGREDIENTS = {
  butter: ['Butter', 'g', 250, '2.15', 1500, 1500, 227],
  caster: ['Caster sugar', 'g', 1000, '2.40', 5200, 1500, 200],
  brownSugar: ['Light brown sugar', 'g', 1000, '2.60', 1850, 500, 213],
  icingSugar: ['Icing sugar', 'g', 1000, '2.80', 7000, 1500, 120],
  eggs: ['Eggs, large', 'each', 12, '3.30', 24, 24],
  selfRaising: ['Flour, self-raising', 'g', 1500, '1.50', 6000, 1500, 125],
  plainFlour: ['Flour, plain', 'g', 1500, '1.35', 2700, 1000, 125],
  cocoa: ['Cocoa powder', 'g', 250, '3.15', 620, 150, 85],
  darkChocolate: ['Dark chocolate', 'g', 200, '2.45', 450, 200, 170],
  cream: ['Double cream', 'ml', 300, '1.65', 600, null],
  creamCheese: ['Cream cheese', 'g', 280, '2.20', 280, null, 227],
  milk: ['Milk, whole', 'ml', 2000, '1.70', 1600, 500, 245],
  buttermilk: ['Buttermilk', 'ml', 300, '0.95', 900, null, 245],
  oil: ['Sunflower oil', 'ml', 1000, '2.25', 1400, 400, 218],
  vanilla: ['Vanilla extract', 'ml', 100, '5.50', 260, 50],
  bakingPowder: ['Baking powder', 'g', 170, '1.60', 240, 60, 192],
  bicarb: ['Bicarbonate of soda', 'g', 200, '1.40', 165, 40, 288],
  cinnamon: ['Ground cinnamon', 'g', 40, '1.10', 58, 15, 125],
  carrots: ['Carrots', 'g', 1000, '0.70', 900, null, 110],
  walnuts: ['Walnuts', 'g', 200, '2.75', 340, 100, 113],
  pistachios: ['Pistachios', 'g', 150, '3.90', 150, null, 120],
  lemons: ['Lemons', 'each', 4, '1.40', 16, 3],
  elderflower: ['Elderflower cordial', 'ml', 500, '3.25', 500, 100],
  jam: ['Raspberry jam', 'g', 370, '2.60', 920, 200, 320],
  fondant: ['Sugarpaste', 'g', 1000, '4.80', 2500, 750],
  redColour: ['Red food colouring', 'g', 25, '2.70', 42, 10],
  roseWater: ['Rose water', 'ml', 1000, null, 0, null],
} satisfies Record<string, IngredientRow>;

const SUPPLIES = {
  box10: ['10" cake box', 'box', 10, '1.20', 3, 4],
  tallBox: ['Tall cake box', 'box', 5, '3.40', 7, 2],
  cupcakeBox: ['Cupcake box, 12 holes', 'box', 10, '0.95', 14, 4],
  board10: ['10" cake board', 'board', 10, '0.90', 16, 4],
  drum12: ['12" drum board', 'board', 5, '2.60', 6, 2],
  cases: ['Cupcake cases', 'packaging', 200, '0.03', 310, 72],
  ribbon: ['Satin ribbon, 1 m', 'packaging', 25, '0.35', 21, 5],
  dowels: ['Dowels', 'equipment', 24, '0.25', 30, 8],
  stand: ['Oak cake stand', 'equipment', 1, '2.00', 2, null],
} satisfies Record<string, SupplyRow>;

export type IngredientKey = keyof typeof INGREDIENTS;
export type SupplyKey = keyof typeof SUPPLIES;

const LARGER_UNITS = { g: 'kg', ml: 'l', each: 'each' } as const;

export function addPantry(ledger: Ledger, createdAt: string): void {
  for (const [key, row] of Object.entries<IngredientRow>(INGREDIENTS)) {
    const [name, unit, pack, price, stock, lowAt, gramsPerCup] = row;
    ledger.add('ingredients', {
      id: idOf('ingredients', key),
      name,
      unit,
      packSize: String(pack),
      packUnit: pack >= 1000 ? LARGER_UNITS[unit] : unit,
      packPrice: price ?? '0',
      needsPrice: price === null,
      stockQty: String(stock),
      lowStockAt: lowAt?.toString(),
      gramsPerCup: gramsPerCup?.toString(),
      createdAt: price === null ? ledger.at(-2, '20:40') : createdAt,
    });
  }
  for (const [key, row] of Object.entries<SupplyRow>(SUPPLIES)) {
    const [name, category, packSize, unitCost, stockQty, lowStockAt] = row;
    ledger.add('supplies', {
      id: idOf('supplies', key),
      name,
      category,
      packSize,
      unitCost,
      stockQty,
      lowStockAt,
      createdAt,
    });
  }
}
