import Circle from 'lucide-react-native/icons/circle';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Segmented } from '../../components/fields/Segmented';
import { Stepper } from '../../components/fields/Stepper';
import { formatTinSize, type Tin } from '../../shared/orders/scaling';

const SHAPES = [
  { value: 'round', label: 'Round', icon: Circle },
  { value: 'square', label: 'Square', icon: Square },
] as const;

const INCHES = { least: 3, most: 20 };

interface TinFieldProps {
  label: string;
  value: Tin;
  onChange: (tin: Tin) => void;
}

export function TinField({ label, value: tin, onChange }: TinFieldProps): ReactElement {
  return (
    <View className="gap-2">
      <Stepper
        label={label}
        value={tin.inches}
        shown={formatTinSize(tin)}
        onChange={inches => onChange({ ...tin, inches })}
        {...INCHES}
      />
      <Segmented
        hideLabel
        label={`${label} shape`}
        options={SHAPES}
        value={tin.shape}
        onChange={shape => onChange({ ...tin, shape })}
      />
    </View>
  );
}
