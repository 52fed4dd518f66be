import clsx from 'clsx';
import MapPin from 'lucide-react-native/icons/map-pin';
import Store from 'lucide-react-native/icons/store';
import Truck from 'lucide-react-native/icons/truck';
import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';
import { DateField } from '../../../components/fields/DateField';
import { FieldRow } from '../../../components/fields/FieldRow';
import {
  FormAmount,
  FormSegmented,
  FormText,
  FormTime,
} from '../../../components/fields/formFields';
import { DateSheet } from '../../../components/overlays/DateSheet';
import { SNUG_TEXT_GROWTH } from '../../../components/text/Text';
import { useAppSelector } from '../../../hooks/useStore';
import { FULFILMENT_NAMES } from '../../../shared/orders/details';
import { dayOf, localDate } from '../../../shared/time/days';
import { selectToday } from '../../../store/selectors/phone';
import { CustomerField } from '../../customers/CustomerField';
import { useDayNote } from '../useDayNote';
import type { OrderControl } from './useOrderEditor';

const FULFILMENTS = [
  { value: 'collection', label: FULFILMENT_NAMES.collection, icon: Store },
  { value: 'delivery', label: FULFILMENT_NAMES.delivery, icon: Truck },
];

interface CakeFieldsProps {
  control: OrderControl;
  orderId: string;
  /** Opens with the calendar up, since a repeat order lacks only its date. */
  asksForDate: boolean;
}

export function CakeFields({ control, orderId, asksForDate }: CakeFieldsProps): ReactElement {
  const today = useAppSelector(selectToday);
  const noteFor = useDayNote(orderId);
  const dueOn = useController({ control, name: 'dueOn' });
  const isDelivery = useWatch({ control, name: 'fulfilment' }) === 'delivery';
  const [isAsking, setIsAsking] = useState(asksForDate);
  const fitsOneRow = useWindowDimensions().fontScale <= SNUG_TEXT_GROWTH;

  return (
    <>
      <CustomerField control={control} name="customerId" />
      <View className={clsx('gap-3', fitsOneRow && 'flex-row')}>
        <FormText
          control={control}
          name="title"
          label="Cake"
          placeholder="Such as birthday cake"
          className={clsx(fitsOneRow && 'flex-[5]')}
        />
        <FormAmount
          control={control}
          name="servings"
          label="Servings"
          kind="whole"
          className={clsx(fitsOneRow && 'flex-[2]')}
        />
      </View>
      <FieldRow>
        <DateField
          clearable
          label="Due date"
          value={dueOn.field.value}
          onChange={dueOn.field.onChange}
          error={dueOn.fieldState.error?.message}
          noteFor={noteFor}
        />
        <FormTime control={control} name="dueTime" label="Time" />
      </FieldRow>
      <FormSegmented
        hideLabel
        control={control}
        name="fulfilment"
        label="Collection or delivery"
        options={FULFILMENTS}
      />
      {isDelivery && (
        <FormText
          control={control}
          name="deliveryAddress"
          label="Delivery address"
          kind="name"
          icon={MapPin}
        />
      )}
      <FormText
        control={control}
        name="allergies"
        label="Allergies"
        placeholder="Anything that a guest must avoid"
        lines={2}
      />
      {isAsking && (
        <DateSheet
          mode="date"
          title="Due date"
          initial={localDate(today)}
          noteFor={moment => noteFor(dayOf(moment))}
          onChange={moment => moment && dueOn.field.onChange(dayOf(moment))}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
