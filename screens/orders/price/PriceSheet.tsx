import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Notice } from '../../../components/feedback/Notice';
import { Stepper } from '../../../components/fields/Stepper';
import { Sheet } from '../../../components/overlays/Sheet';
import { Text } from '../../../components/text/Text';
import { useMoney } from '../../../hooks/useMoney';
import { useAppSelector } from '../../../hooks/useStore';
import { LIMITS } from '../../../shared/limits';
import { moneyForEditing, roundMoney } from '../../../shared/money/money';
import { dec, toDecimalText, type Decimal } from '../../../shared/numbers/decimal';
import { formatPercent } from '../../../shared/numbers/formatNumber';
import type { Pricing } from '../../../shared/orders/pricing';
import type { DecimalText } from '../../../shared/records/fields';
import type { Delivery } from '../../../shared/records/order';
import { estimatedMinutes } from '../../../shared/time/estimates';
import { formatMinutes } from '../../../shared/time/wording';
import { selectMoneyStyle } from '../../../store/selectors/account';
import { CostGapNotice } from '../CostGapNotice';
import { ChosenPrice, type PriceInput } from './ChosenPrice';
import { CostBreakdown } from './CostBreakdown';
import { FrozenNotice } from './FrozenNotice';
import { LossNotice } from './LossNotice';
import { SuggestedPrice } from './SuggestedPrice';

const MARGIN_STEP = 5;

const AT_THE_LIMIT: Record<number, string> = {
  0: 'At 0% the price covers your costs and time, with no profit.',
  [LIMITS.marginPct]: `${LIMITS.marginPct}% is the highest target. You can still type any price.`,
};

interface PriceSheetProps {
  pricing: Pricing;
  delivery: Delivery | undefined;
  price: PriceInput;
  onMarginChange: (marginPct: DecimalText) => void;
  onAddCosts: () => void;
  footer: ReactNode;
  dirty?: boolean;
  onClose: () => void;
}

export function PriceSheet({
  pricing,
  delivery,
  price,
  onMarginChange,
  onAddCosts,
  footer,
  ...sheet
}: PriceSheetProps): ReactElement {
  const style = useAppSelector(selectMoneyStyle);
  const money = useMoney();
  const { terms, suggestedOnEstimate } = pricing;
  const margin = dec(terms.targetMarginPct).toNumber();
  const limitNote = AT_THE_LIMIT[margin];
  const estimate = formatMinutes(estimatedMinutes(terms));
  const charge = (amount: Decimal): void =>
    price.onChange(moneyForEditing(roundMoney(amount, style.currency), style));

  return (
    <Sheet
      title="Price this cake"
      footer={
        <>
          <LossNotice pricing={pricing} />
          {/* Pinned, so that it stays above the keyboard and holds still as the warning comes and goes. */}
          <ChosenPrice pricing={pricing} {...price} />
          {footer}
        </>
      }
      {...sheet}
    >
      <View className="gap-1">
        <CostBreakdown pricing={pricing} />
        <Stepper
          label="Target margin"
          value={margin}
          shown={formatPercent(margin, style.locale)}
          step={MARGIN_STEP}
          most={LIMITS.marginPct}
          onChange={next => onMarginChange(toDecimalText(next))}
        />
        {limitNote ? <Text variant="secondary">{limitNote}</Text> : null}
      </View>
      <CostGapNotice gaps={pricing.gaps} />
      <SuggestedPrice pricing={pricing} onUse={charge} onAddCosts={onAddCosts} />
      {suggestedOnEstimate && !delivery && (
        <Notice
          title={`Only ${formatMinutes(terms.trackedMinutes)} of ${estimate} is tracked so far`}
          action={{
            label: `Use ${money(suggestedOnEstimate)}, the price on your estimate`,
            onPress: () => charge(suggestedOnEstimate),
          }}
        />
      )}
      {delivery && <FrozenNotice delivery={delivery} />}
    </Sheet>
  );
}
