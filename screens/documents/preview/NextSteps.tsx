import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { Segmented } from '../../../components/fields/Segmented';
import { PickerSheet } from '../../../components/overlays/PickerSheet';
import { useAct } from '../../../hooks/useAct';
import { useWhenWritable } from '../../../hooks/useWhenWritable';
import { isOwing } from '../../../shared/documents/standing';
import type { DocumentView } from '../../../shared/documents/view';
import { formatMoney } from '../../../shared/money/money';
import { changeDraft, markPaid } from '../../../store/actions/documents';
import { METHOD_OPTIONS } from '../../orders/paymentMethods';
import { useConfirmOrder } from '../../orders/useConfirmOrder';
import { DOCUMENT_LOOKS } from '../documentLooks';

const TEMPLATES = [
  { value: 'classic', label: 'Classic' },
  { value: 'modern', label: 'Modern' },
] as const;

interface NextStepsProps {
  view: DocumentView;
  onRenew: () => void;
}

/** Above the PDF: a draft invoice's template, or what can follow a document that has been sent. */
export function NextSteps({ view, onRenew }: NextStepsProps): ReactElement | null {
  const { document, content, standing, balance } = view;
  const act = useAct();
  const whenWritable = useWhenWritable();
  const confirmOrder = useConfirmOrder(document.orderId);
  const [isPaying, setIsPaying] = useState(false);

  if (standing === 'draft') {
    return document.kind === 'invoice' ? (
      <Segmented
        label="Template"
        hideLabel
        options={TEMPLATES}
        value={document.template}
        onChange={template => act(changeDraft(document.id, { template }))}
      />
    ) : null;
  }
  if (standing === 'unconfirmed' || standing === 'replaced' || standing === 'cancelled')
    return null;

  const owed = formatMoney(balance, content);
  return (
    <>
      <ButtonRow>
        {(standing === 'awaiting' || standing === 'expired') && (
          <Button
            label="Mark accepted"
            variant="soft"
            size="small"
            onPress={() => confirmOrder()}
          />
        )}
        {isOwing(standing) && (
          <Button
            label="Mark paid"
            variant="soft"
            size="small"
            onPress={() => whenWritable(() => setIsPaying(true))}
          />
        )}
        <Button
          label={DOCUMENT_LOOKS[document.kind].renewLabel}
          variant="soft"
          size="small"
          onPress={onRenew}
        />
      </ButtonRow>
      {isPaying && (
        <PickerSheet
          title={`How was ${owed} paid?`}
          options={METHOD_OPTIONS}
          onChange={method =>
            act(markPaid(document.id, method), { done: `${owed} recorded`, undo: true })
          }
          onClose={() => setIsPaying(false)}
        />
      )}
    </>
  );
}
