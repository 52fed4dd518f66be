import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { useAct, useWhenWritable } from '../../../hooks/useAct';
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
  const whenWritable = useWhenWritable();
  const locale = useAppSelector(selectLocale);
  const [reason, setReason] = useState<Reason | null>(null);
  const opening = (chosen: Reason) => () => whenWritable(() => setReason(chosen));
  const usualAmounts = { bought: item.packSize, returned: 1, count: null, waste: null };
  const done = (): string =>
    `${formatStock(selectStock(store.getState(), item.id), item, locale)} in stock now`;

  return (
    <>
      <ButtonRow>
        <Button label="Count" variant="outline" onPress={opening('count')} />
        <Button label="Waste" variant="outline" onPress={opening('waste')} />
        {item.category === 'equipment' && (
          <Button label="Returned" variant="outline" onPress={opening('returned')} />
        )}
        <Button label="Bought" icon={Plus} onPress={opening('bought')} />
      </ButtonRow>
      {reason ? (
        <AmountSheet
          {...WORDING[reason]}
          item={item}
          reason={reason}
          subtitle={`${item.name} · ${formatStock(stock, item, locale)} in stock`}
          initial={usualAmounts[reason]}
          onClose={() => setReason(null)}
          onSave={saved => {
            if (act(adjustStock({ ...saved, itemId: item.id, reason }), { done, undo: true }))
              setReason(null);
          }}
        />
      ) : null}
    </>
  );
}
