import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { IconButton } from '../../../components/buttons/IconButton';
import { TextField } from '../../../components/fields/TextField';
import { Column } from '../../../components/layout/Column';
import { InnerScreen } from '../../../components/layout/InnerScreen';
import { useIsNarrow } from '../../../components/layout/useIsNarrow';
import { missingDetails } from '../../../shared/documents/content';
import { documentName } from '../../../shared/documents/names';
import type { DocumentView } from '../../../shared/documents/view';
import { useOpenDocument } from '../useOpenDocument';
import { NextSteps } from './NextSteps';
import { PdfPages } from './PdfPages';
import { PreviewNotices } from './PreviewNotices';
import { PreviewSummary } from './PreviewSummary';
import { SendButtons } from './SendButtons';
import { ShareQuestion } from './ShareQuestion';
import { useCoveringMessage } from './useCoveringMessage';
import { useDrawnPdf } from './useDrawnPdf';
import { useSendDocument, type SendingApp } from './useSendDocument';

export function DocumentPreview({ view }: { view: DocumentView }): ReactElement {
  const { document, order, standing } = view;
  const isNarrow = useIsNarrow();
  const pdf = useDrawnPdf(view.content);
  const { message, setMessage, onUsed } = useCoveringMessage(view);
  const { send, sending } = useSendDocument(view, message, onUsed);
  const { open, sheet } = useOpenDocument();

  const openDraft = (): void => open(order.id, document.kind);
  const lacksDetails = standing === 'draft' && missingDetails(order).length > 0;
  const sendBy = (app: SendingApp): unknown => (lacksDetails ? openDraft() : send(app));
  const isUnconfirmed = standing === 'unconfirmed';
  // Behind the share sheet, the frozen copy goes on looking like the draft that it was.
  const shown: DocumentView = isUnconfirmed && sending ? { ...view, standing: 'draft' } : view;

  return (
    <InnerScreen
      title={isNarrow ? document.number : documentName(document)}
      scroll={false}
      action={
        <IconButton
          icon={Share}
          label="Share"
          variant="link"
          className="-mr-2.5"
          onPress={() => sendBy('any')}
        />
      }
      footer={
        isUnconfirmed && !sending ? (
          <ShareQuestion copy={document} />
        ) : (
          <SendButtons customer={view.customer} sending={sending} onSend={sendBy} />
        )
      }
    >
      <Column className="flex-1 gap-3 pb-3">
        <ScrollView
          className="max-h-[55%] grow-0"
          contentContainerClassName="gap-2"
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
        >
          <PreviewSummary view={shown} />
          <PreviewNotices view={shown} pdf={pdf} />
          <NextSteps view={shown} onRenew={openDraft} />
        </ScrollView>
        <PdfPages pdf={pdf} label={documentName(document)} />
        <TextField
          label="Message"
          hideLabel
          lines={3}
          hint="Copied when you send, ready to paste."
          value={message}
          onChange={setMessage}
        />
      </Column>
      {sheet}
    </InnerScreen>
  );
}
