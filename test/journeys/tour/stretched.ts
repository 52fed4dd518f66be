import { dec } from '../../../shared/numbers/decimal';
import type { Changes } from '../../../shared/records/tables';

const NAME_LENGTH = 60;
const PADDING = ' Oluwadamilola Featherstonehaugh-Montgomery Wolverhampton';
const MONEY = /^(amount|balance|deposit|paid|total|hourlyRate)$|(cost|price)$/i;
/** The demo's £210.00 cake comes to ₦1,250,000.00. */
const NAIRA_PER_POUND = dec(1_250_000).div(210);

function stretch(key: string, value: unknown) {
  if (typeof value !== 'string') return value;
  if (key === 'currency') return 'NGN';
  if (key === 'name' || key === 'title') return value.padEnd(NAME_LENGTH, PADDING);
  return MONEY.test(key) ? NAIRA_PER_POUND.times(value).toFixed(2) : value;
}

/** The same bakery with 60-character names and amounts in the millions. */
export const stretched = (records: Changes): Changes =>
  JSON.parse(JSON.stringify(records, stretch));
