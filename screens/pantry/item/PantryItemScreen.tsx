import { useMemo, type ReactElement } from 'react';
import { TextButton } from '../../../components/buttons/TextButton';
import { NotSyncedScreen } from '../../../components/feedback/NotSyncedScreen';
import { InnerScreen } from '../../../components/layout/InnerScreen';
import { Section } from '../../../components/layout/Section';
import { List } from '../../../components/lists/List';
import { useOpenEditor } from '../../../hooks/useOpenEditor';
import { useAppSelector } from '../../../hooks/useStore';
import type { ScreenProps } from '../../../navigation/params';
import { historyOf } from '../../../shared/pantry/ledger';
import { selectLedger } from '../../../store/selectors/ledgers';
import { selectOutlook } from '../../../store/selectors/stock';
import { DemandRows } from '../DemandRows';
import { HistoryRow } from './HistoryRow';
import { ItemHeading } from './ItemHeading';
import { ItemNotices } from './ItemNotices';
import { RecipesUsing } from './RecipesUsing';
import { StockActions } from './StockActions';
import { StockCard } from './StockCard';

export function PantryItemScreen({ route }: ScreenProps<'PantryItem'>): ReactElement {
  const { itemId, itemKind } = route.params;
  const openEditor = useOpenEditor();
  const outlook = useAppSelector(state => selectOutlook(state, itemId));
  const ledger = useAppSelector(state => selectLedger(state, itemId));
  const history = useMemo(() => historyOf(ledger), [ledger]);
  const title = itemKind === 'supply' ? 'Supply' : 'Ingredient';

  if (!outlook) return <NotSyncedScreen title={title} />;
  const { item } = outlook;

  return (
    <InnerScreen
      title={title}
      scroll={false}
      action={
        !item.deletedAt && (
          <TextButton label="Edit" onPress={() => openEditor('PantryItemEditor', route.params)} />
        )
      }
      footer={!item.deletedAt && <StockActions outlook={outlook} />}
    >
      <List
        items={history}
        keyOf={({ event }) => event.id}
        renderItem={entry => <HistoryRow entry={entry} item={item} />}
        header={
          <>
            <ItemHeading item={item} />
            <ItemNotices outlook={outlook} />
            <StockCard outlook={outlook} />
            {outlook.demands.length > 0 && (
              <Section title="Needed for">
                <DemandRows item={item} demands={outlook.demands} />
              </Section>
            )}
            <RecipesUsing item={item} />
            <Section title="History" className="-mb-2" />
          </>
        }
      />
    </InnerScreen>
  );
}
