import { PantryItemEditorScreen } from '../../screens/pantry/editor/PantryItemEditorScreen';
import { PantryItemScreen } from '../../screens/pantry/item/PantryItemScreen';
import { ShoppingListScreen } from '../../screens/pantry/shopping/ShoppingListScreen';
import { MissingPricesScreen } from '../../screens/pantry/starter/MissingPricesScreen';
import { StarterPantryScreen } from '../../screens/pantry/starter/StarterPantryScreen';
import { StockTakeScreen } from '../../screens/pantry/StockTakeScreen';
import type { Area } from '../area';

export const pantryArea: Area = {
  PantryItem: PantryItemScreen,
  PantryItemEditor: PantryItemEditorScreen,
  StarterPantry: StarterPantryScreen,
  MissingPrices: MissingPricesScreen,
  StockTake: StockTakeScreen,
  ShoppingList: ShoppingListScreen,
};
