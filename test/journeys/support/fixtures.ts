import { test as base, expect } from '@playwright/test';
import { Baker } from './Baker';
import { Phones } from './Phones';
import { freshEmail } from './stack';

interface Fixtures {
  /** Any error that one of them logs fails the journey. */
  phones: Phones;
  /** A new account, set up as Rye & Rose: GBP, 15.00 an hour, a 30% margin. */
  baker: Baker;
}

export { expect };

export const test = base.extend<Fixtures>({
  async phones({ browser }, use) {
    const phones = new Phones(browser);
    await use(phones);
    await phones.close();
    expect(phones.errors, 'errors in the console').toEqual([]);
  },
  async baker({ phones, timezoneId }, use) {
    const baker = await Baker.signIn(freshEmail(), phones);
    await baker.updateBusiness({
      name: 'Rye & Rose',
      hourlyRate: '15',
      phoneCountry: 'GB',
      timeZone: timezoneId,
    });
    await use(baker);
  },
});
