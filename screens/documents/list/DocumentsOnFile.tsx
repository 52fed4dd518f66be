import { useMemo, type ReactElement } from 'react';
import { NoResults } from '../../../components/feedback/NoResults';
import { List } from '../../../components/lists/List';
import { useAppSelector } from '../../../hooks/useStore';
import { useSyncNow } from '../../../hooks/useSyncNow';
import type { DocumentKind } from '../../../shared/records/document';
import { selectDocumentSearch } from '../../../store/selectors/documentLists';
import { DOCUMENT_LOOKS } from '../documentLooks';
import { DocumentRow } from '../DocumentRow';
import { NoDocuments } from './NoDocuments';

const HINTS: Record<DocumentKind, string> = {
  quote: 'Open an order and tap Create quote PDF.',
  invoice: 'Open an order and tap Create invoice.',
};

interface DocumentsOnFileProps {
  kind: DocumentKind;
  query: string;
  onClear: () => void;
}

export function DocumentsOnFile({ kind, query, onClear }: DocumentsOnFileProps): ReactElement {
  const syncNow = useSyncNow();
  const search = useAppSelector(selectDocumentSearch);
  const documents = useMemo(() => search(kind, query), [kind, query, search]);
  return (
    <List
      filter={kind}
      items={documents}
      keyOf={({ id }) => id}
      renderItem={({ id }) => <DocumentRow documentId={id} namesCustomer />}
      onRefresh={syncNow}
      empty={
        query ? (
          <NoResults query={query} onClear={onClear} />
        ) : (
          <NoDocuments
            icon={DOCUMENT_LOOKS[kind].icon}
            title={`No ${kind}s yet`}
            hint={HINTS[kind]}
          />
        )
      }
    />
  );
}
