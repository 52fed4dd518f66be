import { dec, round, type Decimal, type Numeric } from '../numbers/decimal';
import type { DecimalText, Instant } from '../records/fields';
import type {
  BaseUnit,
  Ingredient,
  ItemKind,
  Supply,
  SupplyCategory,
  Unit,
} from '../records/pantry';
import { rememberPerObject } from '../remember';

/** An ingredient or a supply, in one shape. Amounts are in `unit`. */
export interface PantryItem {
  id: string;
  kind: ItemKind;
  name: string;
  /** Null for an ingredient. */
  category: SupplyCategory | null;
  unit: BaseUnit;
  packUnit: Unit | null;
  packSize: DecimalText;
  packPrice: DecimalText;
  needsPrice: boolean;
  lowStockAt: DecimalText | null;
  createdAt: Instant | null;
  deletedAt: Instant | null;
}

/** A supply stores the cost of one, so three for 10.00 must not come back as 9.99999999. */
const PACK_PRICE_PLACES = 4;

export const asPantryItem = rememberPerObject((record: Ingredient | Supply): PantryItem => {
  if ('unit' in record) return { ...record, kind: 'ingredient', category: null };
  return {
    ...record,
    kind: 'supply',
    unit: 'each',
    packUnit: null,
    packSize: String(record.packSize),
    packPrice: round(dec(record.unitCost).times(record.packSize), PACK_PRICE_PLACES).toFixed(),
    needsPrice: false,
    lowStockAt: record.lowStockAt === null ? null : String(record.lowStockAt),
  };
});

/** An item with no low-stock level never warns. */
export const isLowAt = (stock: Numeric, { lowStockAt }: PantryItem): boolean =>
  lowStockAt !== null && dec(stock).lte(lowStockAt);

/** The price of one gram, millilitre or piece. */
export const unitPriceOf = (pack: Pick<PantryItem, 'packPrice' | 'packSize'>): Decimal =>
  dec(pack.packPrice).div(pack.packSize);

/** Rounded, since a pack in ounces is no exact number of grams. */
export const packsIn = (qty: Numeric, item: PantryItem): Decimal =>
  round(dec(qty).div(item.packSize), 3);

export const CATEGORY_NAMES: Record<SupplyCategory, { one: string; many: string }> = {
  packaging: { one: 'Packaging', many: 'Packaging' },
  box: { one: 'Box', many: 'Boxes' },
  board: { one: 'Board', many: 'Boards' },
  equipment: { one: 'Equipment', many: 'Equipment' },
};
