import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/buttons/Button';
import { FieldRow } from '../../components/fields/FieldRow';
import { FormDate, FormMoney, FormText, FormTime } from '../../components/fields/formFields';
import { Sheet } from '../../components/overlays/Sheet';
import { useAct } from '../../hooks/useAct';
import { useAppSelector } from '../../hooks/useStore';
import { missingDetails, type NeededDetail } from '../../shared/documents/content';
import { neededDetailsForm, neededValues } from '../../shared/forms/documentForms';
import { formatMoney } from '../../shared/money/money';
import type { DocumentKind } from '../../shared/records/document';
import type { Order } from '../../shared/records/order';
import { listOf } from '../../shared/text';
import { updateOrder } from '../../store/actions/orders';
import { selectMoneyStyle } from '../../store/selectors/account';
import { selectOrderPricing } from '../../store/selectors/costs';
import { CostGapNotice } from '../orders/CostGapNotice';
import { useDayNote } from '../orders/useDayNote';
import { DOCUMENT_LOOKS } from './documentLooks';

const DETAIL_NAMES: Record<NeededDetail, string> = {
  title: 'a cake',
  dueAt: 'a date',
  price: 'a price',
};

interface MissingDetailsSheetProps {
  order: Order;
  kind: DocumentKind;
  onSaved: () => void;
  onClose: () => void;
}

export function MissingDetailsSheet({
  order,
  kind,
  onSaved,
  onClose,
}: MissingDetailsSheetProps): ReactElement {
  const act = useAct();
  const noteFor = useDayNote(order.id);
  const style = useAppSelector(selectMoneyStyle);
  const pricing = useAppSelector(state => selectOrderPricing(state, order.id));
  const suggested = pricing?.suggestedPrice.gt(0) ? pricing.suggestedPrice : null;
  const missing = missingDetails(order);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(neededDetailsForm(style)),
    defaultValues: neededValues(order, suggested, style),
  });

  const save = handleSubmit(details => {
    const given = Object.fromEntries(missing.map(detail => [detail, details[detail]]));
    if (!act(updateOrder(order.id, given))) return;
    onClose();
    onSaved();
  });

  return (
    <Sheet
      title="Nearly there"
      subtitle={`The ${kind} needs ${listOf(missing.map(detail => DETAIL_NAMES[detail]))}.`}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label={`Preview ${kind}`} icon={DOCUMENT_LOOKS[kind].icon} onPress={save} />}
    >
      {missing.includes('title') && <FormText control={control} name="title" label="Cake" />}
      {missing.includes('dueAt') && (
        <FieldRow>
          <FormDate control={control} name="dueOn" label="Due date" noteFor={noteFor} />
          <FormTime control={control} name="dueTime" label="Time" />
        </FieldRow>
      )}
      {missing.includes('price') && (
        <>
          <FormMoney
            control={control}
            name="price"
            label="Your price"
            currency={style.currency}
            hint={
              suggested
                ? `Your costs and margin suggest ${formatMoney(suggested, style)}.`
                : undefined
            }
          />
          <CostGapNotice gaps={pricing?.gaps ?? []} />
        </>
      )}
    </Sheet>
  );
}
