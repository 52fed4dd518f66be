import Circle from 'lucide-react-native/icons/circle';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Segmented } from '../../components/fields/Segmented';
import { Stepper } from '../../components/fields/Stepper';
import type { Tin } from '../../shared/orders/scaling';

const SHAPES = [
  { value: 'round', label: 'Round', icon: Circle },
  { value: 'square', label: 'Square', icon: Square },
] as const;

const INCHES = { least: 3, most: 20 };
const CM_PER_INCH = 2.54;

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
        shown={`${tin.inches} in · ${Math.round(tin.inches * CM_PER_INCH)} cm`}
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
