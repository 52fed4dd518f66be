import type { ReactElement } from 'react';
import { Text } from '../../../components/text/Text';

export function StockHint({ isNew }: { isNew: boolean }): ReactElement {
  return (
    <Text variant="secondary" className="-mt-1.5">
      {isNew ? '' : 'A new stock figure is saved as a count. '}You are warned at or below the low
      level.
    </Text>
  );
}
