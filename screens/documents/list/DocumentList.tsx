import { createSelector } from '@reduxjs/toolkit';
import type { ReactElement } from 'react';
import { NoResults } from '../../../components/feedback/NoResults';
import { List } from '../../../components/lists/List';
import type { ListGroup } from '../../../components/lists/listEntries';
import { useAppSelector } from '../../../hooks/useStore';
import { useSyncNow } from '../../../hooks/useSyncNow';
import type { OutstandingGroup } from '../../../shared/documents/outstanding';
import { formatMoney } from '../../../shared/money/money';
import type { OrderDocument } from '../../../shared/records/document';
import { selectMoneyStyle } from '../../../store/selectors/account';
import {
  selectFoundDocuments,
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

const selectToFollowUp = createSelector(
  [selectOutstandingDocuments, selectMoneyStyle],
  (outstanding, style): ListGroup<OrderDocument>[] =>
    outstanding.map(({ standing, documents, owed }) => ({
      title: CAPTIONS[standing],
      aside: owed ? `${formatMoney(owed, style)} to pay` : undefined,
      items: documents,
    })),
);

const selectOnFile = createSelector([selectFoundDocuments], items => [{ items }]);

interface DocumentListProps {
  filter: DocumentFilter;
  /** Narrows the quotes and the invoices, but not what is to be followed up. */
  query: string;
  onClear: () => void;
}

export function DocumentList({ filter, query, onClear }: DocumentListProps): ReactElement {
  const syncNow = useSyncNow();
  const isFollowingUp = filter === 'outstanding';
  const groups = useAppSelector(state =>
    isFollowingUp ? selectToFollowUp(state) : selectOnFile(state, filter, query),
  );
  return (
    <List
      filter={`${filter} ${query}`}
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
