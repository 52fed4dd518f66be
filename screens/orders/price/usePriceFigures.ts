import type { Tone } from '../../../components/tones';
import { useMoney } from '../../../hooks/useMoney';
import { useAppSelector } from '../../../hooks/useStore';
import type { Numeric } from '../../../shared/numbers/decimal';
import { formatPercent } from '../../../shared/numbers/formatNumber';
import { priceFigures, type PriceFigures } from '../../../shared/orders/figures';
import type { Pricing } from '../../../shared/orders/pricing';
import { selectMoneyStyle } from '../../../store/selectors/account';

const PROFIT = { name: 'Profit', tone: 'success' } as const;
const LOSS = { name: 'Loss', tone: 'danger' } as const;

interface ShownFigures extends PriceFigures {
  /** In words, with a dash for a figure that there is no price to work out. */
  shown: Record<'cost' | 'price' | 'profit' | 'margin', string>;
  /** "Profit · 32.4%". */
  profitLabel: string;
  profitTone: Tone;
}

export function usePriceFigures(pricing: Pricing): ShownFigures {
  const { currency, locale } = useAppSelector(selectMoneyStyle);
  const money = useMoney();
  const figures = priceFigures(pricing, currency);
  const orDash = (amount: Numeric | null): string => (amount === null ? '–' : money(amount));
  const margin = formatPercent(figures.marginPct, locale);
  const { name, tone } = figures.isLoss ? LOSS : PROFIT;
  return {
    ...figures,
    shown: {
      cost: money(figures.cost),
      price: orDash(pricing.terms.price),
      profit: orDash(figures.profit),
      margin,
    },
    profitLabel: figures.profit ? `${name} · ${margin}` : name,
    profitTone: figures.profit ? tone : 'neutral',
  };
}
