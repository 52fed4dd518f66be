import type { ReactElement } from 'react';
import type { Fill } from '../../components/graphics/fills';
import { LevelBar } from '../../components/graphics/LevelBar';
import { shelfFullness, type Outlook } from '../../shared/pantry/outlook';

function fillFor({ isLow, firstUnmet }: Outlook): Fill {
  if (firstUnmet) return 'danger';
  return isLow ? 'amber' : 'leaf';
}

export function StockBar({ outlook, thin }: { outlook: Outlook; thin?: boolean }): ReactElement {
  return <LevelBar level={shelfFullness(outlook)} fill={fillFor(outlook)} thin={thin} />;
}
