import { createTapRelay } from './noticeTaps';

const BAKE = { id: 'bake', data: { orderId: 'order-1', fireAt: '2027-03-01T09:00:00.000Z' } };

test('the tap that starts the app waits for a listener, and opens its order once', () => {
  const taps = createTapRelay();
  const open = jest.fn();
  taps.report(BAKE);
  const stop = taps.listen(open);
  taps.report(BAKE);
  stop();
  taps.listen(open);

  expect(open.mock.calls).toEqual([[{ orderId: 'order-1' }]]);
});

test('a moved reminder and a greeting each open their subject', () => {
  const taps = createTapRelay();
  const open = jest.fn();
  taps.listen(open);
  taps.report(BAKE);
  taps.report({ ...BAKE, data: { ...BAKE.data, fireAt: '2027-03-03T09:00:00.000Z' } });
  taps.report({ id: 'birthday', data: { customerId: 'priya' } });

  expect(open.mock.calls.flat()).toEqual([
    { orderId: 'order-1' },
    { orderId: 'order-1' },
    { customerId: 'priya' },
  ]);
});

test('an ordinary launch, or a notification with no subject, opens nothing', () => {
  const taps = createTapRelay();
  const open = jest.fn();
  taps.listen(open);
  taps.report(undefined);
  taps.report({ id: 'other', data: {} });

  expect(open).not.toHaveBeenCalled();
});
