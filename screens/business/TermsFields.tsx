import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { TextButton } from '../../components/buttons/TextButton';
import { FieldRow } from '../../components/fields/FieldRow';
import { FormAmount, FormText } from '../../components/fields/formFields';
import type { BusinessFieldsProps } from '../../hooks/useBusinessForm';
import type { TermsField } from '../../shared/forms/businessForms';

const SUGGESTED_TERMS =
  'Your date is held once the deposit arrives. The balance is due by the day of collection or ' +
  'delivery. Design changes are welcome up to five days before.';

export function TermsFields({ control }: BusinessFieldsProps<TermsField>): ReactElement {
  const { field: terms } = useController({ control, name: 'terms' });
  return (
    <>
      <FieldRow>
        <FormAmount control={control} name="depositPct" label="Deposit" suffix="%" />
        <FormAmount
          control={control}
          name="quoteValidDays"
          label="Quotes valid for"
          kind="whole"
          suffix="days"
        />
      </FieldRow>
      <FormText
        optional
        control={control}
        name="terms"
        label="Default terms"
        placeholder="Deposits, changes, cancellations, allergens"
        lines={5}
      />
      {terms.value === '' && (
        <TextButton
          icon={Sparkles}
          label="Start from suggested wording"
          onPress={() => terms.onChange(SUGGESTED_TERMS)}
          className="self-start"
        />
      )}
    </>
  );
}
