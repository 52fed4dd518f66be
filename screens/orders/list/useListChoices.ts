import { useState } from 'react';
import { useWhenAsked } from '../../../hooks/useWhenAsked';
import type { OrderView } from '../../../shared/orders/filters';

export interface ListChoices {
  view: OrderView;
  setView: (view: OrderView) => void;
  query: string;
  setQuery: (query: string) => void;
}

/**
 * What the list shows. When another screen asks for a view, the search is cleared so that it hides
 * none of those orders. Coming back by the tab bar asks for none, and drops only the narrowing.
 */
export function useListChoices(asked: OrderView | undefined): ListChoices {
  const [view, setView] = useState<OrderView>(asked ?? { filter: 'active' });
  const [query, setQuery] = useState('');
  useWhenAsked(asked, () => {
    setView(asked ?? { filter: view.filter });
    if (asked) setQuery('');
  });

  return { view, setView, query, setQuery };
}
