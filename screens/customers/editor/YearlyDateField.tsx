import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Button } from '../../../components/buttons/Button';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { ChoiceGrid } from '../../../components/fields/ChoiceGrid';
import { bind, FormText } from '../../../components/fields/formFields';
import { PickerField } from '../../../components/fields/PickerField';
import { Sheet } from '../../../components/overlays/Sheet';
import {
  formatYearlyDate,
  OCCASION_NAMES,
  UNKNOWN_YEAR,
  type OccasionKind,
} from '../../../shared/customers/occasions';
import { yearlyDateForm, yearlyDateValues } from '../../../shared/forms/customerForm';
import type { PlainDate } from '../../../shared/records/fields';
import { twoDigits } from '../../../shared/time/days';
import { daysInMonth, MONTH_NAMES } from '../../../shared/time/months';
import { OCCASION_ICONS } from '../occasionIcons';

const FormGrid = bind(ChoiceGrid);

const numbered = (label: string, index: number): { value: string; label: string } => ({
  value: twoDigits(index + 1),
  label,
});
const MONTHS = MONTH_NAMES.map(name => name.slice(0, 3)).map(numbered);
const DAYS = Array.from({ length: 31 }, (_, index) => String(index + 1)).map(numbered);

const mostDaysIn = (month: string): number => daysInMonth(`${UNKNOWN_YEAR}-${month || '01'}-01`);

interface YearlyDateProps {
  kind: OccasionKind;
  /** Empty for none. */
  value: PlainDate;
  onChange: (date: PlainDate) => void;
}

function YearlyDateSheet({
  kind,
  value,
  onChange,
  onClose,
}: YearlyDateProps & { onClose: () => void }): ReactElement {
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(yearlyDateForm),
    defaultValues: yearlyDateValues(value),
  });
  const [month, day] = useWatch({ control, name: ['month', 'day'] });

  function finish(date: PlainDate): void {
    onChange(date);
    onClose();
  }

  return (
    <Sheet
      title={OCCASION_NAMES[kind]}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={
        <ButtonRow>
          {value ? <Button label="Remove" variant="outline" onPress={() => finish('')} /> : null}
          <Button label="Done" onPress={handleSubmit(finish)} />
        </ButtonRow>
      }
    >
      <FormGrid
        control={control}
        name="month"
        label="Month"
        options={MONTHS}
        columns={6}
        onChange={chosen => Number(day) > mostDaysIn(chosen) && setValue('day', '')}
      />
      <FormGrid
        control={control}
        name="day"
        label="Day"
        options={DAYS.slice(0, mostDaysIn(month))}
        columns={7}
      />
      <FormText optional control={control} name="year" label="Year" kind="whole" maxLength={4} />
    </Sheet>
  );
}

/** A birthday or anniversary in two taps, where a calendar would need turning back for decades. */
export const YearlyDateField = bind((props: YearlyDateProps) => (
  <PickerField
    label={OCCASION_NAMES[props.kind]}
    icon={OCCASION_ICONS[props.kind]}
    shown={props.value && formatYearlyDate(props.value)}
    placeholder="Not set"
    renderSheet={close => <YearlyDateSheet {...props} onClose={close} />}
  />
));
