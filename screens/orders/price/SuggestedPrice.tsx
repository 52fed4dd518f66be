import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TextButton } from '../../../components/buttons/TextButton';
import { Notice } from '../../../components/feedback/Notice';
import { Card } from '../../../components/surfaces/Card';
import { Chip } from '../../../components/surfaces/Chip';
import { Figure } from '../../../components/text/Figure';
import { Text } from '../../../components/text/Text';
import { useMoney } from '../../../hooks/useMoney';
import { useAppSelector } from '../../../hooks/useStore';
import { roundMoney } from '../../../shared/money/money';
import type { Decimal } from '../../../shared/numbers/decimal';
import type { Pricing } from '../../../shared/orders/pricing';
import { selectCurrency } from '../../../store/selectors/account';

interface SuggestedPriceProps {
  pricing: Pricing;
  onUse: (price: Decimal) => void;
  onAddCosts: () => void;
}

export function SuggestedPrice({ pricing, onUse, onAddCosts }: SuggestedPriceProps): ReactElement {
  const money = useMoney();
  const suggested = roundMoney(pricing.suggestedPrice, useAppSelector(selectCurrency));
  const { price } = pricing.terms;

  if (suggested.isZero()) {
    return (
      <Notice
        tone="brand"
        title="Add a recipe, a cost or your hours for a suggested price."
        onPress={onAddCosts}
      />
    );
  }
  return (
    <Card tone="brand" padding="snug" className="flex-row items-center gap-3">
      <View accessible className="flex-1">
        <Text variant="secondary" colour="brand">
          Suggested price
        </Text>
        <Figure size="headline" colour="brand">
          {money(suggested)}
        </Figure>
        {pricing.labourMinutes.isZero() && (
          <Text variant="secondary" colour="brand">
            Without your time
          </Text>
        )}
      </View>
      {price !== null && suggested.eq(price) ? (
        <Chip label="In use" tone="brand" icon={Check} />
      ) : (
        <TextButton
          label="Use this price"
          onPress={() => onUse(suggested)}
          className="self-stretch"
        />
      )}
    </Card>
  );
}
