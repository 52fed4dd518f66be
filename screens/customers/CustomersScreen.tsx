import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { NoResults } from '../../components/feedback/NoResults';
import { SearchField } from '../../components/fields/SearchField';
import { InnerScreen } from '../../components/layout/InnerScreen';
import { List } from '../../components/lists/List';
import { useOpenEditor } from '../../hooks/useOpenEditor';
import { useAppSelector } from '../../hooks/useStore';
import { useSyncNow } from '../../hooks/useSyncNow';
import { selectDirectory } from '../../store/selectors/customers';
import { ComingOccasions } from './ComingOccasions';
import { CustomerRow } from './CustomerRow';

export function CustomersScreen(): ReactElement {
  const syncNow = useSyncNow();
  const openEditor = useOpenEditor();
  const [query, setQuery] = useState('');
  const groups = useAppSelector(state => selectDirectory(state, query));
  const isSearching = query.trim() !== '';
  const hasNobody = groups.length === 0 && !isSearching;

  const searchedFor = groups.length === 0 ? query.trim() : undefined;
  const add = {
    label: 'New customer',
    icon: Plus,
    onPress: () => openEditor('CustomerEditor', { searchedFor }),
  };

  return (
    <InnerScreen
      title="Customers"
      scroll={false}
      pinned={
        !hasNobody && (
          <SearchField label="Search name, phone or email" value={query} onChange={setQuery} />
        )
      }
      footer={!hasNobody && <Button {...add} />}
    >
      <List
        filter={query}
        groups={groups}
        keyOf={({ id }) => id}
        renderItem={customer => <CustomerRow customer={customer} />}
        onRefresh={syncNow}
        header={!isSearching && <ComingOccasions />}
        empty={
          isSearching ? (
            <NoResults query={query} onClear={() => setQuery('')} />
          ) : (
            <EmptyState
              icon={Users}
              title="No customers yet"
              hint="Keep their numbers, birthdays and orders in one place."
              action={add}
            />
          )
        }
      />
    </InnerScreen>
  );
}
