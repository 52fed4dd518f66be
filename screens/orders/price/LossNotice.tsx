import type { ReactElement } from 'react';
import { Notice } from '../../../components/feedback/Notice';
import { useMoney } from '../../../hooks/useMoney';
import type { Pricing } from '../../../shared/orders/pricing';
import { usePriceFigures } from './usePriceFigures';

export function LossNotice({ pricing }: { pricing: Pricing }): ReactElement | null {
  const money = useMoney();
  const { isLoss, profit } = usePriceFigures(pricing);
  return isLoss && profit ? (
    <Notice tone="danger" title={`You lose ${money(profit.abs())} at this price`} />
  ) : null;
}
