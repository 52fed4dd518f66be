import type { Phone } from './Phone';
import { codeSentTo } from './stack';

/** From any tab. */
export async function openSettings(phone: Phone, page?: string) {
  await phone.tap('Business');
  await phone.tap('Settings');
  if (page) await phone.tap(page);
}

/** From any tab, and back to Settings. */
export async function saveDeposit(phone: Phone, percent: string) {
  await openSettings(phone, 'Terms');
  await phone.fill('Deposit', percent);
  await phone.tap('Save changes');
}

/** From Welcome. */
export async function signIn(phone: Phone, email: string) {
  await phone.fill('Email', email);
  await phone.tap('Email me a code');
  await phone.fill('Sign-in code', await codeSentTo(email));
}

/** Priya's order, from any tab. */
export async function openTheOrder(phone: Phone) {
  await phone.tap('Orders');
  await phone.tap('All');
  await phone.tap(/Priya Raman/);
  return phone;
}

/** In a form with a date field of that label. */
export async function chooseDay(phone: Phone, label: string, day: string) {
  await phone.tap(new RegExp(`^${label}:`));
  await phone.pickDay(day);
  await phone.dialog.tap('Done');
}

export const previewSaying = (phone: Phone, words: RegExp) =>
  phone.role('document').getByRole('img', { name: words });
