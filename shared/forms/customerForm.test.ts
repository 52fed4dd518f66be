import {
  customerForm,
  customerFromSearch,
  customerValues,
  yearlyDateForm,
  yearlyDateValues,
} from './customerForm';

test('a name is enough', () => {
  expect(customerForm.parse(customerValues({ name: ' Tom ', phone: ' ' }))).toEqual({
    name: 'Tom',
    phone: null,
    email: null,
    birthday: null,
    anniversary: null,
    notes: '',
  });
});

test('each mistake is put beside its field', () => {
  const { error } = customerForm.safeParse(customerValues({ phone: 'ask Sam', email: 'tom@' }));
  expect(error?.issues.map(({ path }) => path[0])).toEqual(['name', 'phone', 'email']);
});

test.each([
  ['Studio 54', 'name'],
  ['07700 900123', 'phone'],
  ['tom1234567@example.com', 'email'],
])('a search for %s starts a customer with that %s', (query, field) => {
  expect(customerFromSearch(query)).toEqual({ [field]: query });
});

test.each([
  { month: '02', day: '29', year: '' },
  { month: '03', day: '14', year: '1948' },
])('the yearly date %j reopens as it was picked', values => {
  expect(yearlyDateValues(yearlyDateForm.parse(values))).toEqual(values);
});

test.each([
  [{ month: '02', day: '29', year: '1990' }, 'There is no such day in that year'],
  [{ month: '03', day: '14', year: '88' }, 'Enter the whole year, such as 1988'],
  [{ month: '03', day: '', year: '' }, 'Choose a day'],
])('the yearly date %j is refused', (values, message) => {
  expect(yearlyDateForm.safeParse(values).error?.issues).toMatchObject([{ message }]);
});
