import type { ReactElement } from 'react';
import type { Fill } from '../../components/graphics/fills';
import { StackedBar } from '../../components/graphics/StackedBar';
import { sum } from '../../shared/numbers/decimal';
import type { CostShare } from '../../shared/recipes/shares';

const DEAREST: Fill[] = ['brand', 'brandMid', 'brandSoft'];
const THE_REST: Fill = 'biscuit';

export const fillOfShare = (rank: number): Fill => DEAREST[rank] ?? THE_REST;

interface CostBarProps {
  shares: readonly CostShare[];
  thin?: boolean;
}

/** A batch's three dearest ingredients, and the rest together. */
export function CostBar({ shares, thin }: CostBarProps): ReactElement {
  const parts = [...DEAREST, THE_REST].map(fill => {
    const own = shares.filter((_, rank) => fillOfShare(rank) === fill);
    return { fill, size: sum(own.map(({ amount }) => amount)).toNumber() };
  });
  return <StackedBar parts={parts} thin={thin} />;
}
