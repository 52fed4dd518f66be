import type { ReactElement } from 'react';
import { Switch } from '../../../components/fields/Switch';
import { Section } from '../../../components/layout/Section';
import { Rows } from '../../../components/lists/Rows';
import { Text } from '../../../components/text/Text';
import { useAct } from '../../../hooks/useAct';
import { useAppSelector } from '../../../hooks/useStore';
import {
  OPTIONAL_BOOKING_FIELDS,
  type OptionalBookingField,
} from '../../../shared/records/business';
import { updateBusiness } from '../../../store/actions/business';
import { selectBusiness } from '../../../store/selectors/account';

const QUESTIONS: Record<OptionalBookingField, { label: string; hint: string }> = {
  cakeType: { label: 'Cake type', hint: 'Birthday, wedding, cupcakes' },
  servings: { label: 'Servings', hint: 'How many it should feed' },
  flavours: { label: 'Flavours', hint: 'Sponge, filling and icing' },
  designNotes: { label: 'Design notes', hint: 'Colours, theme and wording' },
  allergies: { label: 'Allergies or diets', hint: 'Flagged on the order' },
  photos: { label: 'Reference photos', hint: 'Up to three cakes that they like' },
};

export function BookingQuestions(): ReactElement {
  const act = useAct();
  const asked = useAppSelector(selectBusiness).bookingFields;

  function turn(turned: OptionalBookingField, isOn: boolean): void {
    const bookingFields = OPTIONAL_BOOKING_FIELDS.filter(field =>
      field === turned ? isOn : asked.includes(field),
    );
    act(updateBusiness({ bookingFields }));
  }

  return (
    <Section title="What to ask">
      <Text variant="secondary" className="pb-3 pt-0.5">
        The form always asks for a name, a phone number or email, and the date.
      </Text>
      <Rows card>
        {OPTIONAL_BOOKING_FIELDS.map(field => (
          <Switch
            key={field}
            {...QUESTIONS[field]}
            value={asked.includes(field)}
            onChange={isOn => turn(field, isOn)}
          />
        ))}
      </Rows>
    </Section>
  );
}
