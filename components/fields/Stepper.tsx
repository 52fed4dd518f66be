import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { dec } from '../../shared/numbers/decimal';
import { IconButton } from '../buttons/IconButton';
import { Text } from '../text/Text';

interface StepperProps {
  label: string;
  hideLabel?: boolean;
  value: number;
  /** The value in words, such as "30%". */
  shown?: string;
  onChange: (value: number) => void;
  least?: number;
  most?: number;
  step?: number;
}

export function Stepper({
  label,
  hideLabel,
  value,
  shown = String(value),
  onChange,
  least = 0,
  most = Infinity,
  step = 1,
}: StepperProps): ReactElement {
  const move = (by: number): void => onChange(dec(value).plus(by).clamp(least, most).toNumber());
  return (
    <View className="flex-row items-center gap-1">
      {!hideLabel && <Text className="flex-1">{label}</Text>}
      <IconButton
        icon={Minus}
        label={`Decrease ${label}`}
        disabled={value <= least}
        onPress={() => move(-step)}
      />
      <Text variant="strong" aria-live="polite" className="min-w-12 px-1 text-center">
        {shown}
      </Text>
      <IconButton
        icon={Plus}
        label={`Increase ${label}`}
        disabled={value >= most}
        onPress={() => move(step)}
      />
    </View>
  );
}
