import { compareByName, normaliseSearchText } from './text';

test('orders numbers in names by value', () => {
  expect(compareByName({ name: 'Plot 2' }, { name: 'plot 10' })).toBeLessThan(0);
});

test('removes case, accents and outer spaces from search text', () => {
  expect(normaliseSearchText(' Maïs Été ')).toBe('mais ete');
});
