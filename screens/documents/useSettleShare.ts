import { useChoose } from '../../contexts/ConfirmContext';
import { useAct } from '../../hooks/useAct';
import type { ShareOutcome } from '../../services/sharing';
import { documentName } from '../../shared/documents/names';
import type { OrderDocument } from '../../shared/records/document';
import { markSent, withdrawCopy } from '../../store/actions/documents';

/** Records how sharing a copy ended, and asks the baker where the phone cannot tell. */
export function useSettleShare(): (copy: OrderDocument, outcome: ShareOutcome) => Promise<void> {
  const act = useAct();
  const choose = useChoose();

  const ask = (copy: OrderDocument): Promise<ShareOutcome | null> =>
    choose({
      title: 'Did you send it?',
      message: `${documentName(copy)} for ${copy.content?.customer.name ?? 'your customer'}. Once sent, it stays on file exactly as it is.`,
      choices: [
        { value: 'sent', label: 'Yes, I sent it' },
        { value: 'dismissed', label: 'No, keep the draft' },
      ],
      cancelLabel: 'Ask me later',
    });

  return async (copy, outcome) => {
    const answer = outcome === 'unknown' ? await ask(copy) : outcome;
    if (answer === 'sent') act(markSent(copy.id), { done: `${documentName(copy)} sent` });
    if (answer === 'dismissed')
      act(withdrawCopy(copy.id), { done: 'Not sent. It’s still a draft.' });
  };
}
