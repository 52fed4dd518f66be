import { useState, type ReactElement } from 'react';
import { TextButton } from '../buttons/TextButton';
import { Rows } from './Rows';

const AT_FIRST = 4;
/** These rows are not recycled, and a café that orders weekly has hundreds. */
const MOST_AT_ONCE = 30;

interface FewRowsProps<Item> {
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement;
}

/** The first few rows, and the rest on request, so that what lies below stays within reach. */
export function FewRows<Item>({ items, renderItem }: FewRowsProps<Item>): ReactElement {
  const [limit, setLimit] = useState(AT_FIRST);
  const isCutAt = (rows: number): boolean => items.length > rows + 1;
  return (
    <Rows>
      {(isCutAt(limit) ? items.slice(0, limit) : items).map(renderItem)}
      {isCutAt(limit) && (
        <TextButton
          label={isCutAt(limit + MOST_AT_ONCE) ? 'Show more' : `Show all ${items.length}`}
          onPress={() => setLimit(limit + MOST_AT_ONCE)}
        />
      )}
    </Rows>
  );
}
