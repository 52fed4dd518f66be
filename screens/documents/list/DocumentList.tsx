import { useMemo, type ReactElement } from 'react';
import { NoResults } from '../../../components/feedback/NoResults';
import { List } from '../../../components/lists/List';
import type { ListGroup } from '../../../components/lists/listEntries';
import { useMoney } from '../../../hooks/useMoney';
import { useAppSelector } from '../../../hooks/useStore';
import { useSyncNow } from '../../../hooks/useSyncNow';
import type { OutstandingGroup } from '../../../shared/documents/outstanding';
import type { OrderDocument } from '../../../shared/records/document';
import {
  selectDocumentSearch,
  selectOutstandingDocuments,
  type DocumentFilter,
} from '../../../store/selectors/documentLists';
import { DocumentRow } from '../DocumentRow';
import { NoDocuments } from './NoDocuments';

const CAPTIONS: Record<OutstandingGroup['standing'], string> = {
  overdue: 'Overdue invoices',
  expired: 'Expired quotes',
  unpaid: 'Unpaid invoices',
  awaiting: 'Awaiting reply',
  unconfirmed: 'Not confirmed as sent',
  draft: 'Drafts',
};

function useDocumentGroups(filter: DocumentFilter, query: string): ListGroup<OrderDocument>[] {
  const money = useMoney();
  const kind = filter === 'outstanding' ? null : filter;
  const search = useAppSelector(state => kind && selectDocumentSearch(state));
  const outstanding = useAppSelector(state => (kind ? null : selectOutstandingDocuments(state)));
  return useMemo(() => {
    if (kind && search) return [{ items: search(kind, query) }];
    return (outstanding ?? []).map(({ standing, documents, owed }) => ({
      title: CAPTIONS[standing],
      aside: owed ? `${money(owed)} to pay` : undefined,
      items: documents,
    }));
  }, [kind, money, outstanding, query, search]);
}

interface DocumentListProps {
  filter: DocumentFilter;
  /** Narrows the quotes and the invoices, but not what is to be followed up. */
  query: string;
  onClear: () => void;
}

export function DocumentList({ filter, query, onClear }: DocumentListProps): ReactElement {
  const syncNow = useSyncNow();
  const groups = useDocumentGroups(filter, query);
  const isFollowingUp = filter === 'outstanding';
  return (
    <List
      filter={filter}
      groups={groups}
      keyOf={({ id }) => id}
      renderItem={({ id }) => (
        <DocumentRow documentId={id} namesCustomer offersFollowUp={isFollowingUp} />
      )}
      onRefresh={syncNow}
      empty={
        query && !isFollowingUp ? (
          <NoResults query={query} onClear={onClear} />
        ) : (
          <NoDocuments filter={filter} />
        )
      }
    />
  );
}
