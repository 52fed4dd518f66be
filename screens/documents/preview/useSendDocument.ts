import { Keyboard } from 'react-native';
import { useConfirm } from '../../../contexts/ConfirmContext';
import { useServices } from '../../../contexts/ServicesContext';
import { useToast } from '../../../contexts/ToastContext';
import { useAct } from '../../../hooks/useAct';
import { useOneAtATime } from '../../../hooks/useOneAtATime';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import type { ShareOutcome, ShareTarget } from '../../../services/sharing';
import { whatsAppNumber } from '../../../shared/customers/contact';
import type { DocumentImage } from '../../../shared/documents/content';
import { documentTitle, pdfFileName } from '../../../shared/documents/names';
import { isOpenDraft, isSent } from '../../../shared/documents/paperwork';
import type { DocumentView } from '../../../shared/documents/view';
import type { DocumentContent } from '../../../shared/records/document';
import { listOf } from '../../../shared/text';
import { freezeForSharing } from '../../../store/flows/documents';
import { drawPdf, findAbsentImages } from '../../../store/flows/pdfs';
import { selectPhoneCountry } from '../../../store/selectors/customers';
import { useSettleShare } from '../useSettleShare';

export type SendingApp = ShareTarget['app'];

interface Sender {
  send: (app: SendingApp) => Promise<void>;
  sending: SendingApp | null;
}

function targetFor(
  app: SendingApp,
  { content, customer }: DocumentView,
  country: string | null,
): ShareTarget {
  switch (app) {
    case 'whatsapp':
      return { app, phone: whatsAppNumber(customer?.phone, country) };
    case 'email':
      return { app, address: customer?.email ?? null, subject: documentTitle(content) };
    case 'any':
      return { app };
  }
}

/** Freezes a draft and shares the frozen copy. Sharing a sent document again writes nothing. */
export function useSendDocument(view: DocumentView, message: string, onShared: () => void): Sender {
  const { sharing, clipboard } = useServices();
  const dispatch = useAppDispatch();
  const act = useAct();
  const toast = useToast();
  const confirm = useConfirm();
  const settle = useSettleShare();
  const phoneCountry = useAppSelector(selectPhoneCountry);
  const { run, running } = useOneAtATime<SendingApp>();
  const { document } = view;

  const agreesToLeaveOut = (images: DocumentImage[]): Promise<boolean> =>
    confirm({
      title: `Send without the ${listOf(images)}?`,
      message: 'Pictures added on another phone download once both have been online.',
      confirmLabel: 'Send anyway',
      cancelLabel: 'Not yet',
    });

  async function share(content: DocumentContent, app: SendingApp): Promise<ShareOutcome> {
    const { bytes } = await dispatch(drawPdf(content));
    const target = targetFor(app, view, phoneCountry);
    const carriesMessage = app === 'email' && (await sharing.reachesDirectly(target));
    if (message.trim()) {
      await clipboard.write(message);
      if (!carriesMessage) toast('Message copied. Paste it with the PDF.');
    }
    const file = { name: pdfFileName(content), mimeType: 'application/pdf', bytes };
    return sharing.shareFile(file, target, message);
  }

  async function send(app: SendingApp): Promise<void> {
    Keyboard.dismiss();
    const absent = await dispatch(findAbsentImages(view.content));
    if (absent.length > 0 && !(await agreesToLeaveOut(absent))) return;
    const isFirstShare = isOpenDraft(document);
    const copy = isFirstShare ? act(freezeForSharing(document.id, absent))?.value : document;
    if (!copy?.content) return;

    const outcome = await share(copy.content, app).catch(() => null);
    const mayHaveGone = outcome === 'sent' || outcome === 'unknown';
    if (mayHaveGone) onShared();
    // Giving up on a second try says nothing about whether the first reached the customer.
    if (isFirstShare || (mayHaveGone && !isSent(copy))) await settle(copy, outcome ?? 'dismissed');
    if (!outcome)
      toast('Couldn’t share the PDF. Check this phone’s free space and try again.', {
        tone: 'error',
      });
  }

  return { send: app => run(app, () => send(app)), sending: running };
}
