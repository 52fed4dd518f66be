import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useMemo, type ReactElement } from 'react';
import { List } from '../../../components/lists/List';
import { useMoney } from '../../../hooks/useMoney';
import { useAppSelector } from '../../../hooks/useStore';
import { useSyncNow } from '../../../hooks/useSyncNow';
import type { OutstandingGroup } from '../../../shared/documents/outstanding';
import { selectOutstandingDocuments } from '../../../store/selectors/documentLists';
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

export function OutstandingDocuments(): ReactElement {
  const syncNow = useSyncNow();
  const money = useMoney();
  const outstanding = useAppSelector(selectOutstandingDocuments);
  const groups = useMemo(
    () =>
      outstanding.map(({ standing, documents, owed }) => ({
        title: CAPTIONS[standing],
        aside: owed ? `${money(owed)} to pay` : undefined,
        items: documents,
      })),
    [money, outstanding],
  );

  return (
    <List
      groups={groups}
      keyOf={({ id }) => id}
      renderItem={({ id }) => <DocumentRow documentId={id} namesCustomer offersFollowUp />}
      onRefresh={syncNow}
      empty={
        <NoDocuments
          icon={CircleCheck}
          title="Nothing to follow up"
          hint="Unanswered quotes and unpaid invoices wait here."
        />
      }
    />
  );
}
