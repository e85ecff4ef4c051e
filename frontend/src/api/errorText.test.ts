import { createHttpError } from '../test-utils/mockServer';
import { formatAvailability, getErrorText } from './errorText';

test.each([
  ['2027-01-09T12:00:30', 'in a minute'],
  ['2027-01-09T21:38:00', 'at 9:38 PM'],
  ['2027-01-10T09:05:00', 'tomorrow at 9:05 AM'],
  ['2027-01-16T09:05:00', 'on Jan 16 at 9:05 AM'],
])('availableAt=%s reads "%s"', (availableAt, expectedText) => {
  expect(formatAvailability(availableAt, new Date('2027-01-09T12:00:00'))).toBe(expectedText);
});

test('the text of a limit says when it ends', () => {
  const error = createHttpError(429, 'rate_limited', { availableAt: new Date().toISOString() });

  expect(getErrorText(error)).toBe('You’re going a little fast. Try again in a minute.');
});

test('the technical message of an unexpected error is not shown', () => {
  expect(getErrorText(new TypeError('items is undefined'))).toBe('Something went wrong on our end. Please try again.');
});
