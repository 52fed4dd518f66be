import { useState, type ReactElement } from 'react';
import { Notice } from '../../components/feedback/Notice';
import { Section } from '../../components/layout/Section';
import { Rows } from '../../components/lists/Rows';
import { ActionMenu, type MenuAction } from '../../components/overlays/ActionMenu';
import { useMoney } from '../../hooks/useMoney';
import { useAppSelector } from '../../hooks/useStore';
import { documentName } from '../../shared/documents/names';
import type { Paperwork } from '../../shared/documents/paperwork';
import { sentWithOldDate, sentWithOldPrice } from '../../shared/documents/standing';
import { formatMoney } from '../../shared/money/money';
import { DOCUMENT_KINDS, type DocumentKind } from '../../shared/records/document';
import { selectCurrency } from '../../store/selectors/account';
import { selectPaperwork } from '../../store/selectors/documents';
import { selectOrder } from '../../store/selectors/orders';
import { DOCUMENT_LOOKS } from './documentLooks';
import { DocumentRow } from './DocumentRow';
import { useOpenDocument } from './useOpenDocument';

function offerOf(
  kind: DocumentKind,
  { unsent, sent }: Paperwork,
): { label: string; hint?: string } {
  if (unsent[kind]) return { label: `Finish ${kind} ${unsent[kind].number}`, hint: 'Not sent yet' };
  if (sent[kind])
    return {
      label: DOCUMENT_LOOKS[kind].renewLabel,
      hint: `Replaces ${sent[kind].number} once you send it`,
    };
  return { label: `New ${kind}` };
}

/** An order's quotes and invoices. Draws nothing until it has one. */
export function OrderDocuments({ orderId }: { orderId: string }): ReactElement | null {
  const money = useMoney();
  const currency = useAppSelector(selectCurrency);
  const order = useAppSelector(state => selectOrder(state, orderId));
  const paperwork = useAppSelector(state => selectPaperwork(state, orderId));
  const { open, sheet } = useOpenDocument();
  const [isChoosing, setIsChoosing] = useState(false);
  if (!order || paperwork.listed.length === 0) return null;

  const withOldPrice = sentWithOldPrice(paperwork, order, currency)?.content;
  const withOldDate = sentWithOldDate(paperwork, order)?.content;
  const offer = (kind: DocumentKind): MenuAction => ({
    ...offerOf(kind, paperwork),
    icon: DOCUMENT_LOOKS[kind].icon,
    onPress: () => open(orderId, kind),
  });

  return (
    <Section
      title="Documents"
      action={{ label: 'New', spokenLabel: 'New document', onPress: () => setIsChoosing(true) }}
    >
      <Rows>
        {paperwork.listed.toReversed().map(({ id }) => (
          <DocumentRow key={id} documentId={id} />
        ))}
      </Rows>
      {withOldPrice && (
        <Notice
          tone="warning"
          title="The price has changed"
          message={`${documentName(withOldPrice)} says ${formatMoney(withOldPrice.total, withOldPrice)}, but this order ${order.price ? `is now ${money(order.price)}` : 'now has no price'}.`}
          action={offer(withOldPrice.kind)}
        />
      )}
      {withOldDate && !withOldPrice && (
        <Notice
          tone="warning"
          title="The date has changed"
          message={`${documentName(withOldDate)} still says ${withOldDate.order.when}.`}
          action={offer(withOldDate.kind)}
        />
      )}
      {isChoosing && (
        <ActionMenu
          title="New document"
          actions={DOCUMENT_KINDS.map(offer)}
          onClose={() => setIsChoosing(false)}
        />
      )}
      {sheet}
    </Section>
  );
}
