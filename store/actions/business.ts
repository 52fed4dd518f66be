import type { Business } from '../../shared/records/business';
import { selectBusiness } from '../selectors/account';
import { selectTimeZone } from '../selectors/phone';
import { defineAction } from '../writing/defineAction';

/** Also records the phone's zone, in which the server places bookings. */
export const updateBusiness = defineAction((draft, fields: Partial<Business>): Business =>
  draft.update('businesses', selectBusiness(draft.state).id, {
    ...fields,
    timeZone: selectTimeZone(draft.state),
  }),
);
