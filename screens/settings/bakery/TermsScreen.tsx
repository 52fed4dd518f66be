import { useMemo, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Hairline } from '../../../components/lists/Hairline';
import { ValueRow } from '../../../components/lists/ValueRow';
import { Text } from '../../../components/text/Text';
import { useBusinessForm, type BusinessFieldsProps } from '../../../hooks/useBusinessForm';
import { useMoney } from '../../../hooks/useMoney';
import { useAppSelector } from '../../../hooks/useStore';
import { exampleTotals } from '../../../shared/documents/example';
import { TERMS_FORM, type TermsField } from '../../../shared/forms/businessForms';
import { formatExactPercent } from '../../../shared/numbers/formatNumber';
import { addDays } from '../../../shared/time/days';
import { formatDay } from '../../../shared/time/wording';
import { selectBusiness } from '../../../store/selectors/account';
import { selectLocale, selectToday } from '../../../store/selectors/phone';
import { TermsFields } from '../../business/TermsFields';
import { BusinessPage } from './BusinessPage';
import { Preview } from './Preview';

function QuoteExample({ control }: BusinessFieldsProps<TermsField>): ReactElement | null {
  const money = useMoney();
  const business = useAppSelector(selectBusiness);
  const locale = useAppSelector(selectLocale);
  const today = useAppSelector(selectToday);
  const rules = useMemo(() => TERMS_FORM.rules(locale), [locale]);
  const { data: typed } = rules.safeParse(useWatch({ control }));
  if (!typed) return null;

  const { total, deposit, afterDeposit } = exampleTotals({ ...business, ...typed });
  const validUntil = addDays(today, typed.quoteValidDays);
  return (
    <Preview caption="For example, a quote sent today">
      <View>
        <ValueRow strong label="Total" value={money(total)} valueColour="brand" />
        {deposit.gt(0) && (
          <>
            <ValueRow
              label="Deposit to book"
              note={formatExactPercent(typed.depositPct, locale)}
              value={money(deposit)}
            />
            <ValueRow label="Balance" value={money(afterDeposit)} />
          </>
        )}
        <ValueRow label="Valid until" value={formatDay(validUntil, 'weekday', today)} />
      </View>
      {typed.terms ? (
        <>
          <Hairline />
          <Text selectable variant="secondary">
            {typed.terms}
          </Text>
        </>
      ) : null}
    </Preview>
  );
}

export function TermsScreen(): ReactElement {
  const form = useBusinessForm(TERMS_FORM);
  return (
    <BusinessPage
      title="Terms"
      form={form}
      preview={<QuoteExample control={form.control} />}
      previewLast
    >
      <TermsFields control={form.control} />
    </BusinessPage>
  );
}
