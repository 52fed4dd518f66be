import fc from 'fast-check';
import { aBusiness, aCustomer, aDocument, aShoppingTick } from '../../test/support/records';
import { shiftInstant } from '../time/days';
import { groupChanges } from './changes';
import { checkPush } from './checkPush';
import { isClockAhead, lowerTimes } from './clockAhead';
import { judge } from './judge';

const NOON = '2027-03-01T12:00:00.000Z';
const at = seconds => shiftInstant(NOON, seconds * 1000);

describe('checking a push', () => {
  const business = aBusiness();

  test('names each bad record and keeps the rest', () => {
    const good = aCustomer({ businessId: business.id });
    const nul = { ...aCustomer(), name: 'A\0' };
    const halfEmoji = { ...aCustomer(), notes: '🎂'.slice(0, 1) };
    const other = aBusiness();
    const { accepted, rejected } = checkPush(
      { customers: [nul, good, halfEmoji, null], businesses: [other], cakes: [{ id: 'x' }] },
      business.id,
    );
    expect(accepted).toEqual({ customers: [good] });
    expect(rejected.map(({ id }) => id)).toEqual([nul.id, halfEmoji.id, '', other.id, 'x']);
    expect(rejected[0].reason).toMatch(/^name: /);
  });

  test('keeps the later version of a repeated id', () => {
    const later = aCustomer({ businessId: business.id, updatedAt: at(2) });
    const earlier = { ...later, name: 'Old', updatedAt: at(1) };
    expect(checkPush({ customers: [later, earlier] }, business.id).accepted.customers).toEqual([
      later,
    ]);
  });

  test('writes every instant the same way', () => {
    const customer = { ...aCustomer(), updatedAt: '2027-03-01T13:00:00+01:00' };
    expect(checkPush({ customers: [customer] }, business.id).accepted.customers[0].updatedAt).toBe(
      NOON,
    );
  });
});

describe('a sent document', () => {
  const sent = aDocument({ status: 'sent', updatedAt: at(1) });
  const edit = fields => ({ ...sent, updatedAt: at(2), ...fields });

  test.each([{ total: '61' }, { number: 'Q-0002' }, { status: 'draft' }, { deletedAt: NOON }])(
    'is locked against %j',
    fields => expect(judge(edit(fields), sent)).toBe('locked'),
  );

  test('can be marked paid', () => expect(judge(edit({ status: 'paid' }), sent)).toBe('wins'));

  test('beats a later deletion of its draft', () => {
    expect(judge(sent, edit({ status: 'draft', deletedAt: at(2) }))).toBe('wins');
  });
});

describe('a clock that runs ahead', () => {
  test('is allowed a minute, in stamps and stock events alike', () => {
    expect(isClockAhead({ customers: [aCustomer({ updatedAt: at(60) })] }, NOON)).toBe(false);
    expect(isClockAhead({ customers: [aCustomer({ updatedAt: at(61) })] }, NOON)).toBe(true);
    expect(isClockAhead({ shoppingTicks: [aShoppingTick({ tickedAt: at(61) })] }, NOON)).toBe(true);
  });

  test('has its times lowered without changing their order', () => {
    const ticks = fc
      .uniqueArray(fc.integer({ min: 1, max: 1e8 }), { minLength: 1 })
      .map(times => times.map(time => aShoppingTick({ tickedAt: at(time), updatedAt: at(time) })));
    const order = records =>
      [...records].sort((a, b) => a.tickedAt.localeCompare(b.tickedAt)).map(({ id }) => id);
    fc.assert(
      fc.property(ticks, records => {
        const changes = records.map(record => ({ table: 'shoppingTicks' as const, record }));
        const lowered = groupChanges(lowerTimes(changes, NOON));
        expect(isClockAhead(lowered, NOON)).toBe(false);
        expect(order(lowered.shoppingTicks)).toEqual(order(records));
      }),
    );
  });
});
