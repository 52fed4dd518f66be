import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { TextButton } from '../../../components/buttons/TextButton';
import { LevelBar } from '../../../components/graphics/LevelBar';
import { Card } from '../../../components/surfaces/Card';
import { LabelledFigure } from '../../../components/text/LabelledFigure';
import { Text } from '../../../components/text/Text';
import { useAppSelector } from '../../../hooks/useStore';
import { describeBalance, sharePaid } from '../../../shared/orders/payments';
import type { Pricing } from '../../../shared/orders/pricing';
import { isOpen } from '../../../shared/orders/status';
import type { Order } from '../../../shared/records/order';
import { selectMoneyStyle } from '../../../store/selectors/account';
import { selectOrderPayments } from '../../../store/selectors/relations';
import { CostGapNotice } from '../CostGapNotice';
import { FigureRow } from '../price/FigureRow';
import { LossNotice } from '../price/LossNotice';
import { usePriceFigures } from '../price/usePriceFigures';

interface MoneyCardProps {
  order: Order;
  pricing: Pricing;
  onPrice: () => void;
  onPay: () => void;
}

export function MoneyCard({ order, pricing, onPrice, onPay }: MoneyCardProps): ReactElement {
  const style = useAppSelector(selectMoneyStyle);
  const payments = useAppSelector(state => selectOrderPayments(state, order.id));
  const { shown, profitTone, isLoss } = usePriceFigures(pricing);
  const isCancelled = order.status === 'cancelled';
  const tone = isCancelled ? 'neutral' : profitTone;

  return (
    <>
      <Card className="gap-3">
        {order.price === null ? (
          <View className="flex-row items-center gap-3">
            <LabelledFigure label="Cost to you" value={shown.cost} className="flex-1" />
            <Button label="Price this cake" variant="soft" size="small" onPress={onPrice} />
          </View>
        ) : (
          <FigureRow
            size="figure"
            onPress={onPrice}
            figures={[
              { label: 'Price', value: shown.price },
              { label: isLoss ? 'Loss' : 'Profit', value: shown.profit, tone },
              { label: 'Margin', value: shown.margin, tone },
            ]}
          />
        )}
        <LevelBar level={sharePaid(order.price, payments)} />
        <View className="-my-3 flex-row items-center gap-3">
          <Text variant="secondary" className="flex-1 py-2">
            {describeBalance(order, payments, style)}
          </Text>
          <TextButton label="Add payment" onPress={onPay} />
        </View>
      </Card>
      {isOpen(order.status) && <LossNotice pricing={pricing} />}
      <CostGapNotice gaps={pricing.gaps} />
    </>
  );
}
