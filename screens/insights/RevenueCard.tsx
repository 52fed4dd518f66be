import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/surfaces/Card';
import { Chip } from '../../components/surfaces/Chip';
import { LabelledFigure } from '../../components/text/LabelledFigure';
import { useAppSelector } from '../../hooks/useStore';
import { bookedIn } from '../../shared/insights/booked';
import { moneyChange } from '../../shared/insights/change';
import { formatCompared, isUnderWay, type Period } from '../../shared/insights/periods';
import type { Report } from '../../shared/insights/report';
import { selectMoneyStyle } from '../../store/selectors/account';
import { selectActiveOrders } from '../../store/selectors/orders';
import { selectToday } from '../../store/selectors/phone';
import { changeChip } from './changeChip';
import { TrendChart } from './TrendChart';
import { useHeadlineMoney } from './useHeadlineMoney';

interface RevenueCardProps {
  period: Period;
  report: Report;
}

export function RevenueCard({ period, report }: RevenueCardProps): ReactElement {
  const { summary, before, trend } = report;
  const headline = useHeadlineMoney();
  const today = useAppSelector(selectToday);
  const style = useAppSelector(selectMoneyStyle);
  const { label, tone } = changeChip(moneyChange(summary.revenue, before.revenue, style));
  const active = useAppSelector(selectActiveOrders);
  const bars = trend.map(bar => ({ ...bar, booked: bookedIn(active, bar, style.currency) }));

  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <LabelledFigure
          label={isUnderWay(period, today) ? 'Revenue so far' : 'Revenue'}
          value={headline(summary.revenue)}
          size="title"
          className="shrink"
        />
        {(summary.revenue.gt(0) || before.revenue.gt(0)) && (
          <Chip
            label={`${label} on ${formatCompared(period, today)}`}
            tone={tone}
            className="shrink"
          />
        )}
      </View>
      <TrendChart key={period.kind + period.start} bars={bars} />
    </Card>
  );
}
