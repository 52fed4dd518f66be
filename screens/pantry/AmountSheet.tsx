import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Button } from '../../components/buttons/Button';
import { FormText } from '../../components/fields/formFields';
import { Stepper } from '../../components/fields/Stepper';
import { Sheet } from '../../components/overlays/Sheet';
import { useAppSelector } from '../../hooks/useStore';
import { adjustmentForm, amountForEditing } from '../../shared/forms/stockForms';
import { dec, type Numeric } from '../../shared/numbers/decimal';
import { formatNumber } from '../../shared/numbers/formatNumber';
import { packsIn, type PantryItem } from '../../shared/pantry/items';
import { formatPack, isSoldSingly } from '../../shared/pantry/prices';
import type { StockAdjustment } from '../../shared/records/pantry';
import { selectLocale } from '../../store/selectors/phone';
import { FormStock } from './StockField';

interface AmountSheetProps {
  item: PantryItem;
  reason: StockAdjustment['reason'];
  title: string;
  subtitle: string;
  label: string;
  saveLabel: string;
  initial: Numeric | null;
  /** Given, the sheet also takes a note. */
  noteExample?: string;
  children?: ReactNode;
  onSave: (saved: Pick<StockAdjustment, 'qty' | 'note'>) => void;
  onClose: () => void;
}

/** Asks how much of an item was bought, counted, wasted or returned. */
export function AmountSheet({
  item,
  reason,
  label,
  saveLabel,
  initial,
  noteExample,
  children,
  onSave,
  ...sheet
}: AmountSheetProps): ReactElement {
  const locale = useAppSelector(selectLocale);
  const schema = useMemo(() => adjustmentForm(item, reason, locale), [item, reason, locale]);
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { qty: amountForEditing(initial, item, locale), note: '' },
  });
  const typed = useWatch({ control, name: 'qty' });
  const packs = packsIn(schema.safeParse({ qty: typed, note: '' }).data?.qty ?? 0, item).toNumber();
  const save = handleSubmit(onSave);

  function stepPacks(count: number): void {
    const whole = count > packs ? Math.floor(count) : Math.ceil(count);
    const amount = amountForEditing(dec(item.packSize).times(whole), item, locale);
    setValue('qty', amount, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <Sheet
      {...sheet}
      dirty={formState.isDirty}
      footer={<Button label={saveLabel} onPress={save} />}
    >
      {reason === 'bought' && !isSoldSingly(item) && (
        <Stepper
          label={`Packs of ${formatPack(item, locale)}`}
          value={packs}
          shown={formatNumber(packs, locale, 1)}
          least={1}
          onChange={stepPacks}
        />
      )}
      <FormStock
        control={control}
        name="qty"
        item={item}
        label={label}
        variant="figure"
        selectTextOnFocus
        onSubmit={save}
      />
      {noteExample ? (
        <FormText control={control} name="note" label="Note" placeholder={noteExample} optional />
      ) : null}
      {children}
    </Sheet>
  );
}
