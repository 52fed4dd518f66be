import type { ReactElement } from 'react';
import { InnerScreen } from '../../components/layout/InnerScreen';
import type { RootParams, ScreenProps } from '../../navigation/params';
import { UNCLAIMED_NAMES } from '../../shared/insights/rankings';
import { CustomerRanking, OrderRanking, RecipeRanking } from './Rankings';

const TITLES = {
  orders: 'Profit by order',
  recipes: 'Profit by recipe',
  customers: 'Top customers',
  active: 'Active orders',
  incomplete: 'Cost incomplete',
  ...UNCLAIMED_NAMES,
};

/** The whole of one of the Insights rankings. */
export function InsightsListScreen({ route }: ScreenProps<'InsightsList'>): ReactElement {
  return (
    <InnerScreen title={TITLES[route.params.list]} scroll={false}>
      <Ranking {...route.params} />
    </InnerScreen>
  );
}

function Ranking({ list, period }: RootParams['InsightsList']): ReactElement {
  switch (list) {
    case 'customers':
      return <CustomerRanking />;
    case 'recipes':
      return <RecipeRanking period={period} />;
    default:
      return <OrderRanking list={list} period={period} />;
  }
}
