import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Icon } from '../../../components/graphics/Icon';
import { Card } from '../../../components/surfaces/Card';
import { Text } from '../../../components/text/Text';
import { useAppSelector } from '../../../hooks/useStore';
import { EXAMPLE_CUSTOMER, exampleMessage } from '../../../shared/documents/example';
import { MESSAGES } from '../../../shared/messages';
import { selectBusiness } from '../../../store/selectors/account';
import { selectLocale, selectToday } from '../../../store/selectors/phone';
import type { MessageProps } from './MessageEditor';

/** The wording being typed, as an invented customer would receive it. */
export function MessageExample({ control, kind }: MessageProps): ReactElement {
  const business = useAppSelector(selectBusiness);
  const locale = useAppSelector(selectLocale);
  const today = useAppSelector(selectToday);
  const typed = useWatch({ control })[MESSAGES[kind].field];

  const { message, fileName } = exampleMessage(kind, typed ?? '', business, { locale, today });

  return (
    <Card tone="neutral" className="gap-1.5">
      <Text variant="overline" className="pb-1">
        For example, to {EXAMPLE_CUSTOMER}
      </Text>
      {fileName !== null && (
        <View className="flex-row items-center gap-2 self-end rounded-notice rounded-br bg-card px-3.5 py-2.5">
          <Icon icon={FileText} size={18} colour="brand" />
          <Text variant="label">{fileName}</Text>
        </View>
      )}
      <View className="max-w-[90%] self-end rounded-card rounded-br bg-brand px-3.5 py-2.5">
        <Text colour="onBrand">{message}</Text>
      </View>
    </Card>
  );
}
