import { CalendarScreen } from '../../screens/orders/calendar/CalendarScreen';
import { OrderEditorScreen } from '../../screens/orders/OrderEditorScreen';
import { OrderScreen } from '../../screens/orders/OrderScreen';
import type { Area } from '../area';

export const ordersArea: Area = {
  Order: OrderScreen,
  OrderEditor: OrderEditorScreen,
  Calendar: CalendarScreen,
};
