import type { ReactElement } from 'react';
import { useMoney } from '../../../hooks/useMoney';
import type { Pricing } from '../../../shared/orders/pricing';
import { formatMinutes } from '../../../shared/time/wording';
import { CostParts } from '../CostParts';
import { usePriceFigures } from './usePriceFigures';

export function CostBreakdown({ pricing }: { pricing: Pricing }): ReactElement {
  const money = useMoney();
  const figures = usePriceFigures(pricing);
  const { labourMinutes, terms } = pricing;
  const labourNote = labourMinutes.isZero()
    ? 'no hours yet'
    : `${formatMinutes(labourMinutes.toNumber())} ${terms.trackedMinutes > 0 ? 'tracked' : 'estimated'} at ${money(terms.hourlyRate)}`;

  return <CostParts figures={figures} labourNote={labourNote} />;
}
