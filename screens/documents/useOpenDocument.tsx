import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useToast } from '../../contexts/ToastContext';
import { useExplainRefusal } from '../../hooks/useAct';
import { useOneAtATime } from '../../hooks/useOneAtATime';
import { useAppStore } from '../../hooks/useStore';
import { useWhenWritable } from '../../hooks/useWhenWritable';
import { missingDetails } from '../../shared/documents/content';
import type { DocumentKind } from '../../shared/records/document';
import type { Order } from '../../shared/records/order';
import { findOrMakeDraft } from '../../store/flows/documents';
import { selectOrder } from '../../store/selectors/orders';
import { MissingDetailsSheet } from './MissingDetailsSheet';
import { usePreparedDrawing } from './usePreparedDrawing';

const NOTICEABLE_WAIT_MS = 600;

interface DocumentOpener {
  open: (orderId: string, kind: DocumentKind) => void;
  /** Render this: it asks for whatever the order lacks. */
  sheet: ReactElement | null;
}

/** Shows an order's draft quote or invoice, which it makes if there is none. */
export function useOpenDocument(): DocumentOpener {
  const navigation = useNavigation();
  const store = useAppStore();
  const toast = useToast();
  const explain = useExplainRefusal();
  const whenWritable = useWhenWritable();
  const { run } = useOneAtATime<DocumentKind>();
  const [asking, setAsking] = useState<{ order: Order; kind: DocumentKind } | null>(null);
  usePreparedDrawing();

  const show = (orderId: string, kind: DocumentKind): Promise<void> =>
    run(kind, async () => {
      const slow = setTimeout(() => toast(`Numbering your ${kind}…`), NOTICEABLE_WAIT_MS);
      const draft = await store.dispatch(findOrMakeDraft(orderId, kind));
      clearTimeout(slow);
      if (!navigation.isFocused()) return;
      if (draft.ok) navigation.navigate('DocumentPreview', { documentId: draft.value.id });
      else explain(draft);
    });

  return {
    open: (orderId, kind) =>
      whenWritable(() => {
        const order = selectOrder(store.getState(), orderId);
        if (order && missingDetails(order).length > 0) setAsking({ order, kind });
        else void show(orderId, kind);
      }),
    sheet: asking && (
      <MissingDetailsSheet
        {...asking}
        onSaved={() => void show(asking.order.id, asking.kind)}
        onClose={() => setAsking(null)}
      />
    ),
  };
}
