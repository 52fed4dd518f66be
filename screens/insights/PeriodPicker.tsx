import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FilterPills } from '../../components/buttons/FilterPills';
import { IconButton } from '../../components/buttons/IconButton';
import { useIsNarrow } from '../../components/layout/useIsNarrow';
import { Text } from '../../components/text/Text';
import { useAppSelector } from '../../hooks/useStore';
import {
  formatPeriod,
  shiftPeriod,
  switchKind,
  type Period,
  type PeriodKind,
} from '../../shared/insights/periods';
import { selectTradingDays } from '../../store/selectors/insights';
import { selectToday } from '../../store/selectors/phone';

const KINDS: { value: PeriodKind; label: string }[] = [
  { value: 'month', label: 'Month' },
  { value: 'quarter', label: 'Quarter' },
  { value: 'year', label: 'Year' },
];

interface PeriodPickerProps {
  period: Period;
  onChange: (period: Period) => void;
}

export function PeriodPicker({ period, onChange }: PeriodPickerProps): ReactElement {
  const isNarrow = useIsNarrow();
  const today = useAppSelector(selectToday);
  const { first, last } = useAppSelector(selectTradingDays);
  const next = shiftPeriod(period, 1);

  return (
    <View className={isNarrow ? '-mb-2 gap-1' : 'flex-row items-center'}>
      <View className={isNarrow ? 'mx-2.5' : 'flex-1'}>
        <FilterPills
          fill={isNarrow}
          label="Period"
          options={KINDS}
          value={period.kind}
          onChange={kind => onChange(switchKind(period, kind, today))}
        />
      </View>
      <View className="-mx-3.5 -my-0.5 flex-row items-center justify-between">
        <IconButton
          icon={ChevronLeft}
          label={`Previous ${period.kind}`}
          variant="quiet"
          disabled={period.start <= first}
          onPress={() => onChange(shiftPeriod(period, -1))}
          className="z-10"
        />
        <Text variant="strong" aria-live="polite" className="-mx-2.5">
          {formatPeriod(period)}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={`Next ${period.kind}`}
          variant="quiet"
          disabled={next.start > last}
          onPress={() => onChange(next)}
        />
      </View>
    </View>
  );
}
