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
export async function signInAgain(phone: Phone, email: string) {
  await phone.fill('Email', email);
  await phone.tap('Email me a code');
  await phone.fill('Sign-in code', await codeSentTo(email));
}
