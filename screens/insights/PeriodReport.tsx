import { useNavigation } from '@react-navigation/native';
import pluralize from 'pluralize';
import type { ReactElement } from 'react';
import type { TextButtonProps } from '../../components/buttons/TextButton';
import { Notice } from '../../components/feedback/Notice';
import { Lagging } from '../../components/layout/Lagging';
import { Section } from '../../components/layout/Section';
import { Rows } from '../../components/lists/Rows';
import { useAppSelector } from '../../hooks/useStore';
import type { RootParams } from '../../navigation/params';
import type { Period } from '../../shared/insights/periods';
import { bestAndWorst } from '../../shared/insights/rankings';
import { selectReport } from '../../store/selectors/insights';
import { selectTopCustomers } from '../../store/selectors/revenue';
import { Comparison } from './Comparison';
import { HeadlineTiles } from './HeadlineTiles';
import { MoneyFlow } from './MoneyFlow';
import { RevenueCard } from './RevenueCard';
import { CustomerValueRow } from './rows/CustomerValueRow';
import { OrderProfitRow } from './rows/OrderProfitRow';
import { RecipeProfitRow } from './rows/RecipeProfitRow';

const TOP_FEW = 3;

type ListName = RootParams['InsightsList']['list'];

export function PeriodReport({ period }: { period: Period }): ReactElement {
  const navigation = useNavigation();
  const report = useAppSelector(state => selectReport(state, period));
  const customers = useAppSelector(selectTopCustomers);
  const { summary, byOrder, byRecipe } = report;
  const hasSales = byOrder.length > 0;

  const open = (list: ListName): void => navigation.navigate('InsightsList', { list, period });
  const seeAll = (list: ListName): TextButtonProps => ({
    label: 'See all',
    spokenLabel: `See all ${list}`,
    onPress: () => open(list),
  });

  return (
    <>
      <RevenueCard period={period} report={report} />
      <HeadlineTiles summary={summary} />
      {summary.incompleteCount > 0 && (
        <Notice
          tone="warning"
          title={`Cost incomplete on ${pluralize('order', summary.incompleteCount, true)}`}
          message="A price or your hourly rate was missing, so profit looks higher than it is."
          onPress={() => open('incomplete')}
        />
      )}
      {hasSales && (
        <Section title="Profit by recipe" action={seeAll('recipes')}>
          {bestAndWorst(byRecipe, TOP_FEW).map(share => (
            <RecipeProfitRow key={share.key} share={share} among={byRecipe} period={period} />
          ))}
        </Section>
      )}
      <Lagging>
        <Section title="Top customers" action={seeAll('customers')}>
          <Rows>
            {customers.slice(0, TOP_FEW).map(value => (
              <CustomerValueRow key={value.customerId} value={value} />
            ))}
          </Rows>
        </Section>
        {hasSales && (
          <>
            <Section title="Profit by order" action={seeAll('orders')}>
              <Rows>
                {bestAndWorst(byOrder, TOP_FEW).map(earning => (
                  <OrderProfitRow key={earning.sale.order.id} earning={earning} />
                ))}
              </Rows>
            </Section>
            <MoneyFlow summary={summary} />
          </>
        )}
        {(hasSales || report.before.revenue.gt(0)) && (
          <Comparison period={period} report={report} />
        )}
      </Lagging>
    </>
  );
}
