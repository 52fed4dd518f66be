import { listEntries } from './listEntries';

test('a list that is cut short is the start of the whole one', () => {
  const groups = [
    { title: 'Today', items: [1, 2] },
    { title: 'Tomorrow', items: [] },
    { title: 'Later', items: [3, 4, 5] },
  ];
  const whole = listEntries(groups);
  expect(whole).toHaveLength(7);
  for (let most = 0; most <= 8; most++) {
    expect(listEntries(groups, most)).toEqual(whole.slice(0, most));
  }
});
