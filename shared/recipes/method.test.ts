import { methodParts } from './method';

const texts = (method: string) => methodParts(method).map(({ text }) => text);

test('numbers the steps once, however they were marked, and leaves headings out of the count', () => {
  expect(methodParts('1. Beat.\r\n\r\nStep 2\nFold.\nFor the icing:\n- Whisk.\n4) Pour.')).toEqual([
    { step: 1, text: 'Beat.' },
    { step: 2, text: 'Fold.' },
    { step: null, text: 'For the icing' },
    { step: 3, text: 'Whisk.' },
    { step: 4, text: 'Pour.' },
  ]);
});

test('keeps a number that is part of the step', () => {
  const steps = ['1.5 hours later, turn it out.', '2 eggs go in last.', '2:1 is the ratio.'];
  expect(texts(steps.join('\n'))).toEqual(steps);
});

test('splits a lone paragraph into its sentences', () => {
  expect(texts('Heat the oven to 180°C. Add 1 tsp. salt and 1.5 cups of milk. Bake!')).toEqual([
    'Heat the oven to 180°C.',
    'Add 1 tsp. salt and 1.5 cups of milk.',
    'Bake!',
  ]);
});

test('finds no steps in a blank method', () => {
  expect(methodParts(' \n ')).toEqual([]);
});
