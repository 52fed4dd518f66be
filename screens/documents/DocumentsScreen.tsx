import { useState, type ReactElement } from 'react';
import { FilterPills } from '../../components/buttons/FilterPills';
import { SearchField } from '../../components/fields/SearchField';
import { InnerScreen } from '../../components/layout/InnerScreen';
import type { DocumentFilter } from '../../store/selectors/documentLists';
import { DocumentList } from './list/DocumentList';
import { usePreparedDrawing } from './usePreparedDrawing';

const FILTERS = [
  { value: 'outstanding', label: 'To follow up' },
  { value: 'quote', label: 'Quotes' },
  { value: 'invoice', label: 'Invoices' },
] as const;

export function DocumentsScreen(): ReactElement {
  const [filter, setFilter] = useState<DocumentFilter>('outstanding');
  const [query, setQuery] = useState('');
  usePreparedDrawing();

  return (
    <InnerScreen
      title="Quotes & invoices"
      scroll={false}
      pinned={
        <>
          <FilterPills label="Show" options={FILTERS} value={filter} onChange={setFilter} />
          {filter !== 'outstanding' && (
            <SearchField label="Search name, cake or number" value={query} onChange={setQuery} />
          )}
        </>
      }
    >
      <DocumentList filter={filter} query={query} onClear={() => setQuery('')} />
    </InnerScreen>
  );
}
