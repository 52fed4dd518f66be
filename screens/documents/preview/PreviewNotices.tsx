import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { Notice } from '../../../components/feedback/Notice';
import { useOpenEditor } from '../../../hooks/useOpenEditor';
import { useAppSelector } from '../../../hooks/useStore';
import type { DocumentView } from '../../../shared/documents/view';
import { listOf } from '../../../shared/text';
import { selectSharesNumber } from '../../../store/selectors/documents';
import type { DrawnPdf } from './useDrawnPdf';

const MOST_CHARACTERS_NAMED = 40;

interface PreviewNoticesProps {
  view: DocumentView;
  pdf: DrawnPdf;
}

/** What the baker should know before this goes to her customer. */
export function PreviewNotices({
  view,
  pdf: { undrawable, missingImages },
}: PreviewNoticesProps): ReactElement {
  const { document, content, replacedBy } = view;
  const navigation = useNavigation();
  const openEditor = useOpenEditor();
  const sharesNumber = useAppSelector(state => selectSharesNumber(state, document.id));
  const isDraft = view.standing === 'draft';
  const asksForMoney = isDraft && document.kind === 'invoice' && view.balance.gt(0);
  const saysHowToPay = Boolean(content.paymentLink ?? content.paypalLink ?? content.bankDetails);

  return (
    <>
      {replacedBy && (
        <Notice
          title={`Replaced by ${replacedBy.number}`}
          onPress={() => navigation.navigate('DocumentPreview', { documentId: replacedBy.id })}
        />
      )}
      {sharesNumber && (
        <Notice
          tone="warning"
          title={`Another ${document.kind} has this number`}
          message={
            isDraft
              ? 'Discard this draft and make a new one to get a fresh number.'
              : 'Both are kept. Send a new one to give this order a number of its own.'
          }
        />
      )}
      {undrawable.length > 0 && (
        <Notice
          tone="warning"
          title={`The PDF can’t print ${listOf(undrawable, MOST_CHARACTERS_NAMED)}`}
        />
      )}
      {missingImages.length > 0 && (
        <Notice
          tone="warning"
          icon={CloudOff}
          title={`Waiting for the ${listOf(missingImages)} to download`}
        />
      )}
      {asksForMoney && !saysHowToPay && (
        <Notice
          title="Add a way for customers to pay"
          onPress={() => openEditor('PaymentSettings')}
        />
      )}
    </>
  );
}
