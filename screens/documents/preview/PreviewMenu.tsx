import { useNavigation } from '@react-navigation/native';
import Cake from 'lucide-react-native/icons/cake';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { ActionMenu } from '../../../components/overlays/ActionMenu';
import { useConfirm } from '../../../contexts/ConfirmContext';
import { useAct } from '../../../hooks/useAct';
import { useWhenWritable } from '../../../hooks/useWhenWritable';
import { documentName } from '../../../shared/documents/names';
import type { DocumentView } from '../../../shared/documents/view';
import { titleOf } from '../../../shared/orders/details';
import type { DocumentKind } from '../../../shared/records/document';
import { discardDraft, markSent } from '../../../store/actions/documents';

const EDITABLE: Record<DocumentKind, string> = {
  quote: 'Deposit, days valid, terms and photo',
  invoice: 'Due date, terms and photo',
};

interface PreviewMenuProps {
  view: DocumentView;
  onEdit: () => void;
  onClose: () => void;
}

export function PreviewMenu({ view, onEdit, onClose }: PreviewMenuProps): ReactElement {
  const { document, order } = view;
  const navigation = useNavigation();
  const act = useAct();
  const confirm = useConfirm();
  const whenWritable = useWhenWritable();
  const name = documentName(document);
  const isDraft = view.standing === 'draft';

  async function askToMarkSent(): Promise<void> {
    const isSure = await confirm({
      title: `Mark ${document.number} as sent?`,
      message: `It stays on file exactly as it is. To change it after that, you make a new ${document.kind}.`,
      confirmLabel: 'Mark as sent',
    });
    if (isSure) act(markSent(document.id), { done: `${name} marked as sent` });
  }

  function viewOrder(): void {
    const cameFromIt = navigation.getState()?.routes.at(-2)?.name === 'Order';
    if (cameFromIt) navigation.goBack();
    else navigation.navigate('Order', { orderId: order.id });
  }

  return (
    <ActionMenu
      title={name}
      onClose={onClose}
      actions={[
        isDraft && {
          label: `Edit ${document.kind}`,
          hint: EDITABLE[document.kind],
          icon: Pencil,
          onPress: onEdit,
        },
        { label: 'View order', hint: titleOf(order), icon: Cake, onPress: viewOrder },
        isDraft && {
          label: 'Mark as sent',
          hint: 'It reached the customer another way',
          icon: Check,
          onPress: () => whenWritable(askToMarkSent),
        },
        isDraft && {
          label: 'Discard draft',
          icon: Trash,
          tone: 'danger',
          onPress: () =>
            act(discardDraft(document.id), { done: 'Draft discarded', undo: true }) &&
            navigation.goBack(),
        },
      ]}
    />
  );
}
