import { mkdir, writeFile } from 'node:fs/promises';
import { expect } from '../../test/journeys/support/fixtures';
import type { Phone } from '../../test/journeys/support/Phone';

const FOLDER = 'docs/samples';
const MOST_BYTES = 150_000;

/** Saves the file that the preview shares, and leaves it a draft. */
async function saveSample(phone: Phone, name: string): Promise<void> {
  const dismissal = phone.text(/still a draft/);
  await phone.set({ shareOutcome: 'dismissed' });
  await phone.tap('Share');
  await dismissal.waitFor();
  const { bytes } = await phone.sharedFile(/\.pdf$/);
  expect(bytes.length).toBeLessThan(MOST_BYTES);
  await mkdir(FOLDER, { recursive: true });
  await writeFile(`${FOLDER}/${name}.pdf`, bytes);
  await dismissal.waitFor({ state: 'hidden' });
}

async function openFromOrder(phone: Phone, task: string): Promise<void> {
  await phone.tap('Orders');
  await phone.tap('Active');
  await phone.fill('Search customer or cake', 'Priya');
  await phone.tap(/Lemon & elderflower/);
  await phone.tap(task);
}

export async function sampleQuote(phone: Phone): Promise<void> {
  await openFromOrder(phone, 'Create quote PDF');
  await saveSample(phone, 'quote');
}

export async function sampleInvoices(phone: Phone): Promise<void> {
  await openFromOrder(phone, 'Create invoice');
  for (const template of ['Classic', 'Modern']) {
    await phone.role('radio', template).click();
    await saveSample(phone, `invoice-${template.toLowerCase()}`);
  }
}
