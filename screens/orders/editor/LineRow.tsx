import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { IconButton } from '../../../components/buttons/IconButton';
import { ListRow } from '../../../components/lists/ListRow';
import { useAppSelector } from '../../../hooks/useStore';
import type { Numeric } from '../../../shared/numbers/decimal';
import { formatTimes, nameOnOrder } from '../../../shared/orders/details';
import type { Supply } from '../../../shared/records/pantry';
import type { Recipe } from '../../../shared/records/recipe';
import { selectLocale } from '../../../store/selectors/phone';

interface LineRowProps {
  /** Undefined while it has not reached this phone. */
  subject: Recipe | Supply | undefined;
  detail: string;
  times: Numeric;
  /** Completes "Change …" for screen readers. */
  measure: 'scale' | 'quantity';
  onEdit: () => void;
  onRemove: () => void;
}

export function LineRow({
  subject,
  detail,
  times,
  measure,
  onEdit,
  onRemove,
}: LineRowProps): ReactElement {
  const name = nameOnOrder(subject);
  const amount = formatTimes(times, useAppSelector(selectLocale));
  return (
    <ListRow
      title={name}
      subtitle={detail}
      trailing={
        <View className="-mr-3 flex-row items-center">
          <Button
            label={amount}
            spokenLabel={`Change ${measure} of ${name}: ${amount}`}
            variant="soft"
            size="small"
            onPress={onEdit}
            className="min-w-16"
          />
          <IconButton icon={X} label={`Remove ${name}`} variant="quiet" onPress={onRemove} />
        </View>
      }
    />
  );
}
