import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { IconTile } from '../../components/graphics/IconTile';
import { useIsNarrow } from '../../components/layout/useIsNarrow';
import { ListRow } from '../../components/lists/ListRow';
import { Chip } from '../../components/surfaces/Chip';
import { useAppSelector } from '../../hooks/useStore';
import { describeDocumentDate } from '../../shared/documents/dates';
import { documentName } from '../../shared/documents/names';
import { isChased, isOwing } from '../../shared/documents/standing';
import { formatMoney } from '../../shared/money/money';
import { selectDocumentView, selectSharesNumber } from '../../store/selectors/documents';
import { selectToday } from '../../store/selectors/phone';
import { DOCUMENT_LOOKS, STANDING_CHIPS } from './documentLooks';
import { FollowUpButton } from './FollowUpButton';

interface DocumentRowProps {
  documentId: string;
  /** Among many customers' documents, the customer's name leads. */
  namesCustomer?: boolean;
  /** Shows what is left to pay, with a button that asks for it. */
  offersFollowUp?: boolean;
}

export const DocumentRow = memo(function DocumentRow({
  documentId,
  namesCustomer,
  offersFollowUp,
}: DocumentRowProps): ReactElement | null {
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const today = useAppSelector(selectToday);
  const view = useAppSelector(state => selectDocumentView(state, documentId));
  const sharesNumber = useAppSelector(state => selectSharesNumber(state, documentId));
  if (!view) return null;

  const { content, standing, balance } = view;
  const amount = formatMoney(
    offersFollowUp && isOwing(standing) ? balance : content.total,
    content,
  );
  const date = describeDocumentDate(view, today);
  const wording = namesCustomer
    ? { title: content.customer.name, subtitle: `${content.number} · ${date}`, value: amount }
    : { title: documentName(content), subtitle: `${amount} · ${date}` };
  const chip = STANDING_CHIPS[standing];

  return (
    <ListRow
      {...wording}
      leading={
        !(isNarrow && namesCustomer) && (
          <IconTile
            icon={DOCUMENT_LOOKS[content.kind].icon}
            tone={offersFollowUp ? (chip.tone ?? 'neutral') : 'neutral'}
          />
        )
      }
      chip={offersFollowUp ? null : chip}
      below={
        sharesNumber && (
          <View className="items-start">
            <Chip label="Number used twice" tone="warning" icon={TriangleAlert} />
          </View>
        )
      }
      trailing={
        offersFollowUp && isChased(standing) && <FollowUpButton view={view} standing={standing} />
      }
      onPress={() => navigation.navigate('DocumentPreview', { documentId })}
    />
  );
});
