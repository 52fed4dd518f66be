import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { useAct } from '../../../hooks/useAct';
import { useEditSheet } from '../../../hooks/useEditSheet';
import { useAppSelector, useAppStore } from '../../../hooks/useStore';
import { formatStock } from '../../../shared/pantry/amounts';
import type { Outlook } from '../../../shared/pantry/outlook';
import type { StockAdjustment } from '../../../shared/records/pantry';
import { adjustStock } from '../../../store/actions/stock';
import { selectLocale } from '../../../store/selectors/phone';
import { selectStock } from '../../../store/selectors/stock';
import { AmountSheet } from '../AmountSheet';

type Reason = StockAdjustment['reason'];

const WORDING = {
  bought: { title: 'Bought', label: 'Amount bought', saveLabel: 'Add to stock' },
  count: { title: 'Count', label: 'On the shelf now', saveLabel: 'Save count' },
  waste: {
    title: 'Waste',
    label: 'Amount wasted',
    saveLabel: 'Take from stock',
    noteExample: 'Such as out of date',
  },
  returned: { title: 'Returned', label: 'Number returned', saveLabel: 'Put back in stock' },
} as const;

export function StockActions({ outlook: { item, stock } }: { outlook: Outlook }): ReactElement {
  const act = useAct();
  const store = useAppStore();
  const locale = useAppSelector(selectLocale);
  const [reason, open, close] = useEditSheet<Reason>();
  const usualAmounts = { bought: item.packSize, returned: 1, count: null, waste: null };
  const done = (): string =>
    `${formatStock(selectStock(store.getState(), item.id), item, locale)} in stock now`;

  return (
    <>
      <ButtonRow>
        <Button label="Count" variant="outline" onPress={() => open('count')} />
        <Button label="Waste" variant="outline" onPress={() => open('waste')} />
        {item.category === 'equipment' && (
          <Button label="Returned" variant="outline" onPress={() => open('returned')} />
        )}
        <Button label="Bought" icon={Plus} onPress={() => open('bought')} />
      </ButtonRow>
      {reason ? (
        <AmountSheet
          {...WORDING[reason]}
          item={item}
          reason={reason}
          subtitle={`${item.name} · ${formatStock(stock, item, locale)} in stock`}
          initial={usualAmounts[reason]}
          onClose={close}
          onSave={saved => {
            if (act(adjustStock({ ...saved, itemId: item.id, reason }), { done, undo: true }))
              close();
          }}
        />
      ) : null}
    </>
  );
}
