import type { ReactElement } from 'react';
import { Section } from '../../components/layout/Section';
import { ValueRow } from '../../components/lists/ValueRow';
import { Card } from '../../components/surfaces/Card';
import { useMoney } from '../../hooks/useMoney';
import type { Summary } from '../../shared/insights/summary';
import { formatMinutes } from '../../shared/time/wording';
import { CostParts } from '../orders/CostParts';

export function MoneyFlow({ summary }: { summary: Summary }): ReactElement {
  const profit = useMoney()(summary.profit);
  return (
    <Section title="Where the money goes" className="gap-2">
      <Card>
        <CostParts figures={summary} labourNote={formatMinutes(summary.minutes)} />
        {summary.profit.lt(0) ? (
          <ValueRow strong label="Loss" value={profit} valueColour="danger" />
        ) : (
          <ValueRow strong label="Profit" swatch="leaf" value={profit} valueColour="success" />
        )}
      </Card>
    </Section>
  );
}
