import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { Sheet } from '../../../components/overlays/Sheet';
import { StatTile } from '../../../components/surfaces/StatTile';
import type { Pricing } from '../../../shared/orders/pricing';
import { CostGapNotice } from '../CostGapNotice';
import { CostBreakdown } from './CostBreakdown';
import { usePriceFigures } from './usePriceFigures';

interface LockedPriceSheetProps {
  pricing: Pricing;
  onClose: () => void;
}

/** After the trial the costs can still be read, with nothing to type in vain. */
export function LockedPriceSheet({ pricing, onClose }: LockedPriceSheetProps): ReactElement {
  const navigation = useNavigation();
  const { shown, profitLabel, profitTone } = usePriceFigures(pricing);
  return (
    <Sheet
      title="Costs and price"
      onClose={onClose}
      footer={
        <Button
          icon={Lock}
          label="Upgrade to change the price"
          onPress={() => navigation.navigate('Upgrade')}
        />
      }
    >
      <View className="gap-1">
        <CostBreakdown pricing={pricing} />
      </View>
      <CostGapNotice gaps={pricing.gaps} />
      <View className="flex-row gap-2.5">
        <StatTile size="figure" label="Your price" value={shown.price} tone="brand" />
        <StatTile size="figure" label={profitLabel} value={shown.profit} tone={profitTone} />
      </View>
    </Sheet>
  );
}
