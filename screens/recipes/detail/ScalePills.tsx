import type { ReactElement } from 'react';
import { FilterPills } from '../../../components/buttons/FilterPills';
import { useAppSelector } from '../../../hooks/useStore';
import { formatTimes } from '../../../shared/orders/details';
import type { DecimalText } from '../../../shared/records/fields';
import { selectLocale } from '../../../store/selectors/phone';

/** The least needed last, since an order's or a chosen scale takes its place. */
const USUAL_SCALES = ['1', '2', '0.5', '3', '1.5'];

interface ScalePillsProps {
  value: DecimalText;
  orderScale: DecimalText | undefined;
  onChange: (scale: DecimalText) => void;
}

export function ScalePills({ value, orderScale = '1', onChange }: ScalePillsProps): ReactElement {
  const locale = useAppSelector(selectLocale);
  const options = [...new Set([value, orderScale, ...USUAL_SCALES])]
    .slice(0, USUAL_SCALES.length)
    .sort((a, b) => Number(a) - Number(b))
    .map(scale => ({ value: scale, label: formatTimes(scale, locale) }));
  return <FilterPills fill label="Batches" options={options} value={value} onChange={onChange} />;
}
