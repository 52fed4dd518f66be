import { useState, type ReactElement } from 'react';
import { TextButton } from '../buttons/TextButton';
import { Rows } from './Rows';

const AT_FIRST = 4;

interface FewRowsProps<Item> {
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement;
}

/** The first few rows, and the rest on request, so that what lies below stays within reach. */
export function FewRows<Item>({ items, renderItem }: FewRowsProps<Item>): ReactElement {
  const [showsAll, setShowsAll] = useState(false);
  const isCut = !showsAll && items.length > AT_FIRST + 1;
  return (
    <Rows>
      {(isCut ? items.slice(0, AT_FIRST) : items).map(renderItem)}
      {isCut && <TextButton label={`Show all ${items.length}`} onPress={() => setShowsAll(true)} />}
    </Rows>
  );
}
