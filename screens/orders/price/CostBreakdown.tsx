import type { ReactElement } from 'react';
import { useAppSelector } from '../../../hooks/useStore';
import type { Pricing } from '../../../shared/orders/pricing';
import { describeLabour } from '../../../shared/time/estimates';
import { selectMoneyStyle } from '../../../store/selectors/account';
import { CostParts } from '../CostParts';
import { usePriceFigures } from './usePriceFigures';

export function CostBreakdown({ pricing }: { pricing: Pricing }): ReactElement {
  const style = useAppSelector(selectMoneyStyle);
  const figures = usePriceFigures(pricing);

  return <CostParts figures={figures} labourNote={describeLabour(pricing, style)} />;
}
