import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Notice } from '../../../components/feedback/Notice';
import { StatTile } from '../../../components/surfaces/StatTile';
import { Text } from '../../../components/text/Text';
import { useConfirm } from '../../../contexts/ConfirmContext';
import { useBusinessForm, type BusinessFieldsProps } from '../../../hooks/useBusinessForm';
import { useMoney } from '../../../hooks/useMoney';
import { useAppSelector } from '../../../hooks/useStore';
import { PRICING_FORM, type PricingField } from '../../../shared/forms/businessForms';
import { currencyOf } from '../../../shared/money/currency';
import { formatMoney } from '../../../shared/money/money';
import { formatExactPercent } from '../../../shared/numbers/formatNumber';
import { selectBusiness, selectIsReadOnly } from '../../../store/selectors/account';
import { selectLocale } from '../../../store/selectors/phone';
import { PriceExample } from '../../business/PriceExample';
import { PricingFields } from '../../business/PricingFields';
import { BusinessPage } from './BusinessPage';

const SOME_AMOUNT = 50;

function SavedPricing({ control }: BusinessFieldsProps<PricingField>): ReactElement {
  const money = useMoney();
  const locale = useAppSelector(selectLocale);
  const { hourlyRate, defaultMarginPct } = useAppSelector(selectBusiness);
  return (
    <>
      <View className="flex-row gap-2">
        <StatTile size="figure" label="Hourly rate" value={money(hourlyRate)} />
        <StatTile
          size="figure"
          label="Default margin"
          value={formatExactPercent(defaultMarginPct, locale)}
        />
      </View>
      <PriceExample control={control} />
    </>
  );
}

export function PricingScreen(): ReactElement {
  const form = useBusinessForm(PRICING_FORM);
  const confirm = useConfirm();
  const money = useMoney();
  const locale = useAppSelector(selectLocale);
  const isReadOnly = useAppSelector(selectIsReadOnly);
  const currency = useWatch({ control: form.control, name: 'currency' });

  const changesCurrency = form.formState.dirtyFields.currency === true;
  const warning =
    `Every price and cost keeps its number, so ${money(SOME_AMOUNT)} becomes ` +
    `${formatMoney(SOME_AMOUNT, { currency, locale })}. Sent quotes and invoices stay as they are.`;
  const confirmCurrency = (): Promise<boolean> =>
    confirm({
      title: `Change to ${currencyOf(currency).name}?`,
      message: `Nothing is converted. ${warning}`,
      confirmLabel: 'Change currency',
    });

  return (
    <BusinessPage
      title="Pricing"
      form={form}
      preview={isReadOnly && !form.formState.isDirty && <SavedPricing control={form.control} />}
      confirmSave={changesCurrency ? confirmCurrency : undefined}
    >
      <PricingFields
        control={form.control}
        currencyNotice={
          changesCurrency && (
            <Notice tone="warning" title="Nothing is converted" message={warning} />
          )
        }
      />
      <Text variant="secondary" className="px-2 text-center">
        Prices you have chosen stay as they are, and delivered orders keep their profit.
      </Text>
    </BusinessPage>
  );
}
