import { formatCappedCount } from './text';

test.each([
  [99, '99'],
  [100, '99+'],
])('a count of %i is shown as %s', (count, expectedText) => {
  expect(formatCappedCount(count)).toBe(expectedText);
});
