import type { ReactElement } from 'react';
import {
  PAYMENT_FORM,
  PRICING_FORM,
  PROFILE_FORM,
  TERMS_FORM,
} from '../../shared/forms/businessForms';
import type { Business } from '../../shared/records/business';
import { PaymentFields } from '../business/PaymentFields';
import { PricingFields } from '../business/PricingFields';
import { ProfileFields } from '../business/ProfileFields';
import { TermsFields } from '../business/TermsFields';
import { useDraftedForm } from './useDraftedForm';

interface SetupStep {
  title: string;
  purpose: string;
  fields: ReactElement;
  /** The step's answers, or null once its errors are showing. */
  read: () => Promise<Partial<Business> | null>;
}

interface Submittable {
  handleSubmit: (
    onValid: (answers: Partial<Business>) => void,
    onInvalid: () => void,
  ) => () => unknown;
}

const reader =
  ({ handleSubmit }: Submittable): SetupStep['read'] =>
  () =>
    new Promise(resolve => handleSubmit(resolve, () => resolve(null))());

/** Every step's form lives here, so going back and forth loses nothing. */
export function useSetupSteps(): [SetupStep, ...SetupStep[]] {
  const profile = useDraftedForm(PROFILE_FORM);
  const pricing = useDraftedForm(PRICING_FORM);
  const payment = useDraftedForm(PAYMENT_FORM);
  const terms = useDraftedForm(TERMS_FORM);

  return [
    {
      title: 'Your bakery',
      purpose: 'This goes at the top of your quotes and invoices.',
      fields: <ProfileFields control={profile.control} />,
      read: reader(profile),
    },
    {
      title: 'Your prices',
      purpose: 'Each suggested price covers your ingredients, your time and a profit on top.',
      fields: <PricingFields control={pricing.control} />,
      read: reader(pricing),
    },
    {
      title: 'Getting paid',
      purpose: 'Invoices show only what you fill in. You can add these later in Settings.',
      fields: <PaymentFields control={payment.control} />,
      read: reader(payment),
    },
    {
      title: 'Your terms',
      purpose: 'Printed on quotes and invoices, so that customers know what to expect.',
      fields: <TermsFields control={terms.control} />,
      read: reader(terms),
    },
  ];
}
