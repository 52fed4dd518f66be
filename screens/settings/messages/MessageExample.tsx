import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Icon } from '../../../components/graphics/Icon';
import { Card } from '../../../components/surfaces/Card';
import { Text } from '../../../components/text/Text';
import { useMoney } from '../../../hooks/useMoney';
import { useAppSelector } from '../../../hooks/useStore';
import { exampleTotals } from '../../../shared/documents/example';
import { pdfFileName } from '../../../shared/documents/names';
import { documentNumber } from '../../../shared/documents/numbering';
import { fillMessage, MESSAGES } from '../../../shared/messages';
import { DOCUMENT_KINDS } from '../../../shared/records/document';
import { addDays } from '../../../shared/time/days';
import { formatDay } from '../../../shared/time/wording';
import { selectBusiness } from '../../../store/selectors/account';
import { selectToday } from '../../../store/selectors/phone';
import type { MessageProps } from './MessageEditor';

const DUE_IN_DAYS = 21;
const PLACE_IN_SEQUENCE = 12;

/** The wording being typed, as an invented customer would receive it. */
export function MessageExample({ control, kind }: MessageProps): ReactElement {
  const money = useMoney();
  const business = useAppSelector(selectBusiness);
  const today = useAppSelector(selectToday);
  const typed = useWatch({ control })[MESSAGES[kind].field];

  const attached = DOCUMENT_KINDS.find(documentKind => documentKind === kind);
  const pdf = attached && { kind: attached, number: documentNumber(attached, PLACE_IN_SEQUENCE) };
  const { total, deposit, afterDeposit } = exampleTotals(business);
  const dayIn = (days: number): string => formatDay(addDays(today, days), 'long', today);
  const message = fillMessage(typed?.trim() || MESSAGES[kind].usual, {
    name: 'Alex Morgan',
    business: business.name,
    ...(pdf && {
      cake: 'Lemon layer cake',
      date: dayIn(DUE_IN_DAYS),
      number: pdf.number,
      total: money(total),
    }),
    ...(kind === 'quote' && {
      deposit: money(deposit),
      'valid until': dayIn(business.quoteValidDays),
    }),
    ...(kind === 'invoice' && { balance: money(afterDeposit), 'due date': dayIn(DUE_IN_DAYS) }),
  });

  return (
    <Card tone="neutral" className="gap-1.5">
      <Text variant="overline" className="pb-1">
        For example, to Alex Morgan
      </Text>
      {pdf && (
        <View className="flex-row items-center gap-2 self-end rounded-notice rounded-br bg-card px-3.5 py-2.5">
          <Icon icon={FileText} size={18} colour="brand" />
          <Text variant="label">{pdfFileName(pdf)}</Text>
        </View>
      )}
      <View className="max-w-[90%] self-end rounded-card rounded-br bg-brand px-3.5 py-2.5">
        <Text colour="onBrand">{message}</Text>
      </View>
    </Card>
  );
}
