import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components/buttons/IconButton';
import { Notice } from '../../../components/feedback/Notice';
import { Chip } from '../../../components/surfaces/Chip';
import { Text } from '../../../components/text/Text';
import { useAppSelector } from '../../../hooks/useStore';
import { useWhenWritable } from '../../../hooks/useWhenWritable';
import { describeDocumentDate } from '../../../shared/documents/dates';
import { isOwing } from '../../../shared/documents/standing';
import type { DocumentView } from '../../../shared/documents/view';
import { formatMoney } from '../../../shared/money/money';
import { selectToday } from '../../../store/selectors/phone';
import { STANDING_CHIPS } from '../documentLooks';
import { DraftChoicesSheet } from './DraftChoicesSheet';
import { PreviewMenu } from './PreviewMenu';

export function PreviewSummary({ view }: { view: DocumentView }): ReactElement {
  const { content, standing, balance } = view;
  const today = useAppSelector(selectToday);
  const whenWritable = useWhenWritable();
  const [sheet, setSheet] = useState<'menu' | 'choices' | null>(null);
  const close = (): void => setSheet(null);
  const edit = (): void => whenWritable(() => setSheet('choices'));
  const wouldBeOverdue = standing === 'draft' && balance.gt(0) && (content.dueOn ?? today) < today;
  const asksForPayment =
    isOwing(standing) || (standing === 'draft' && content.kind === 'invoice' && balance.gt(0));
  const amount = asksForPayment
    ? `${formatMoney(balance, content)} to pay`
    : formatMoney(content.total, content);

  return (
    <>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant="strong" numberOfLines={1}>
            {content.customer.name}
          </Text>
          <Text variant="secondary">{`${amount} · ${describeDocumentDate(view, today)}`}</Text>
        </View>
        <Chip {...STANDING_CHIPS[standing]} />
        <IconButton icon={Ellipsis} label="Options" onPress={() => setSheet('menu')} />
        {sheet === 'menu' && <PreviewMenu view={view} onEdit={edit} onClose={close} />}
        {sheet === 'choices' && <DraftChoicesSheet view={view} onClose={close} />}
      </View>
      {wouldBeOverdue && <Notice tone="caution" title="The due date has passed" onPress={edit} />}
    </>
  );
}
