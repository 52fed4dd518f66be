import type { ReactElement } from 'react';
import { Section } from '../../components/layout/Section';
import { ListRow, type ListRowProps } from '../../components/lists/ListRow';
import { Rows } from '../../components/lists/Rows';
import { Text } from '../../components/text/Text';
import { useMoney } from '../../hooks/useMoney';
import { useAppSelector } from '../../hooks/useStore';
import { marginChange, moneyChange } from '../../shared/insights/change';
import { formatCompared, isUnderWay, type Period } from '../../shared/insights/periods';
import type { Report } from '../../shared/insights/report';
import type { Decimal } from '../../shared/numbers/decimal';
import { formatPercent } from '../../shared/numbers/formatNumber';
import { selectMoneyStyle } from '../../store/selectors/account';
import { selectToday } from '../../store/selectors/phone';
import { changeChip } from './changeChip';

const FIGURES = [
  { figure: 'revenue', title: 'Revenue' },
  { figure: 'cost', title: 'Costs' },
  { figure: 'profit', title: 'Profit' },
  { figure: 'marginPct', title: 'Margin' },
  { figure: 'perHour', title: 'Earnings per hour' },
] as const;

interface ComparisonProps {
  period: Period;
  report: Report;
}

export function Comparison({ period, report }: ComparisonProps): ReactElement {
  const money = useMoney();
  const today = useAppSelector(selectToday);
  const style = useAppSelector(selectMoneyStyle);

  function rowFor({ figure, title }: (typeof FIGURES)[number]): ListRowProps {
    const [now, before] = [report.summary[figure], report.before[figure]];
    const isMargin = figure === 'marginPct';
    const worded = (value: Decimal): string =>
      isMargin ? formatPercent(value, style.locale) : money(value);
    const chip =
      now && before && changeChip((isMargin ? marginChange : moneyChange)(now, before, style));
    return {
      title,
      subtitle: before ? `Was ${worded(before)}` : 'Nothing to compare',
      value: now ? worded(now) : '–',
      valueColour: now?.lt(0) ? 'danger' : 'ink',
      // Costs rise with sales, so a change in them is neither good nor bad.
      chip: chip && figure === 'cost' ? { ...chip, tone: 'neutral' } : chip,
    };
  }

  return (
    <Section title={`Against ${formatCompared(period, today)}`} className="gap-2">
      {isUnderWay(period, today) && (
        <Text variant="secondary">
          This {period.kind} isn’t over, so it is set against the same days of the last.
        </Text>
      )}
      <Rows card>
        {FIGURES.map(figure => (
          <ListRow key={figure.title} {...rowFor(figure)} />
        ))}
      </Rows>
      <Text variant="secondary">
        Earnings per hour are your labour and profit together, over the hours you worked.
      </Text>
    </Section>
  );
}
