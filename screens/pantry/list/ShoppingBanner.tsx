import { useNavigation } from '@react-navigation/native';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import pluralize from 'pluralize';
import { memo, type ReactElement } from 'react';
import { Notice } from '../../../components/feedback/Notice';
import { useAppSelector } from '../../../hooks/useStore';
import { describeCost, describeDays } from '../../../shared/pantry/shoppingText';
import { selectMoneyStyle } from '../../../store/selectors/account';
import { selectShoppingList } from '../../../store/selectors/shopping';
import { selectShoppingDays } from '../../../store/selectors/stock';

export const ShoppingBanner = memo(function ShoppingBanner(): ReactElement {
  const navigation = useNavigation();
  const list = useAppSelector(selectShoppingList);
  const period = describeDays(useAppSelector(selectShoppingDays));
  const style = useAppSelector(selectMoneyStyle);
  const hasLines = list.toBuy > 0;
  const cost = list.cost.isZero() ? 'To buy' : describeCost(list, style);

  return (
    <Notice
      icon={ShoppingBasket}
      tone={hasLines ? 'warning' : 'success'}
      title={hasLines ? `Shopping list · ${pluralize('item', list.toBuy, true)}` : 'Shopping list'}
      message={`${hasLines ? cost : 'Nothing to buy'} for ${period}`}
      onPress={() => navigation.navigate('ShoppingList')}
    />
  );
});
