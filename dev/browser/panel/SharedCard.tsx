import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import type { ShareOutcome, ShareTarget } from '../../../services/sharing';
import type { Share } from '../phoneState';
import { readSharedFile } from '../standIns/sharing';
import { PanelCard, PanelRow } from './PanelCard';
import { ROW_ACTION } from './styles';
import { usePhone } from './usePhone';

const OUTCOMES: Record<ShareOutcome, string> = {
  sent: 'sent',
  dismissed: 'dismissed',
  unknown: 'perhaps sent',
};

function describe(target: ShareTarget): string {
  if (target.app === 'whatsapp') return target.phone ? `WhatsApp to +${target.phone}` : 'WhatsApp';
  if (target.app === 'email') return target.address ? `Email to ${target.address}` : 'Email';
  return 'Share sheet';
}

async function open(
  shareId: string,
  { name, mimeType }: NonNullable<Share['file']>,
): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([await readSharedFile(shareId)], { type: mimeType }));
  if (mimeType === 'application/pdf') link.target = '_blank';
  else link.download = name;
  link.click();
}

export function SharedCard(): ReactElement {
  const { shares, openedLinks, clipboard } = usePhone();
  const link = openedLinks.at(-1);
  return (
    <PanelCard
      icon={Send}
      title="Shared"
      whenEmpty="Quotes, invoices, messages and links that leave the app show here."
      scrolls
    >
      {shares.toReversed().map(({ id, file, text, target, outcome }) => {
        const route = `${describe(target)} · ${OUTCOMES[outcome]}`;
        return file ? (
          <PanelRow key={id} title={file.name} detail={text ? `${route} · ${text}` : route}>
            <button
              aria-label={`Open ${file.name}`}
              onClick={() => void open(id, file)}
              className={ROW_ACTION}
            >
              Open
            </button>
          </PanelRow>
        ) : (
          <PanelRow key={id} title={route} detail={text ?? ''} />
        );
      })}
      {link && (
        <PanelRow title="Last link opened" detail={link}>
          <a href={link} target="_blank" className={ROW_ACTION}>
            Visit
          </a>
        </PanelRow>
      )}
      {clipboard !== '' && <PanelRow title="Copied" detail={clipboard} />}
    </PanelCard>
  );
}
