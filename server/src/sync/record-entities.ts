import type { RecordOf, TableName } from '../../../shared/records/tables';
import { BusinessEntity } from './entities/business.entity';
import { CustomerEntity } from './entities/customer.entity';
import { DeliveryEntity } from './entities/delivery.entity';
import { DocumentEntity } from './entities/document.entity';
import { IngredientEntity } from './entities/ingredient.entity';
import { OrderEntity } from './entities/order.entity';
import { OrderRecipeEntity } from './entities/order-recipe.entity';
import { OrderSupplyEntity } from './entities/order-supply.entity';
import { PaymentEntity } from './entities/payment.entity';
import { RecipeEntity } from './entities/recipe.entity';
import { RecipeLineEntity } from './entities/recipe-line.entity';
import { ReminderEntity } from './entities/reminder.entity';
import { ShoppingTickEntity } from './entities/shopping-tick.entity';
import { StockAdjustmentEntity } from './entities/stock-adjustment.entity';
import { SupplyEntity } from './entities/supply.entity';
import { TimeSessionEntity } from './entities/time-session.entity';

export const RECORD_ENTITIES: { [Table in TableName]: new () => RecordOf<Table> } = {
  businesses: BusinessEntity,
  customers: CustomerEntity,
  ingredients: IngredientEntity,
  supplies: SupplyEntity,
  recipes: RecipeEntity,
  recipeLines: RecipeLineEntity,
  orders: OrderEntity,
  orderRecipes: OrderRecipeEntity,
  orderSupplies: OrderSupplyEntity,
  timeSessions: TimeSessionEntity,
  documents: DocumentEntity,
  reminders: ReminderEntity,
  shoppingTicks: ShoppingTickEntity,
  stockAdjustments: StockAdjustmentEntity,
  deliveries: DeliveryEntity,
  payments: PaymentEntity,
};
