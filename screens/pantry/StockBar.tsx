import type { ReactElement } from 'react';
import type { Fill } from '../../components/graphics/fills';
import { LevelBar } from '../../components/graphics/LevelBar';
import { shelfFullness, type Outlook } from '../../shared/pantry/outlook';

function fillFor({ isLow, firstUnmet }: Outlook): Fill {
  if (firstUnmet) return 'danger';
  return isLow ? 'amber' : 'leaf';
}

interface StockBarProps {
  outlook: Outlook;
  thin?: boolean;
  className?: string;
}

export function StockBar({ outlook, ...look }: StockBarProps): ReactElement {
  return <LevelBar level={shelfFullness(outlook)} fill={fillFor(outlook)} {...look} />;
}
