import { formatDuration, formatElapsedTime, formatTimeOrDay } from './dates';

const NOW = new Date(2027, 0, 9, 21, 41);

test.each([
  [new Date(2027, 0, 9, 19, 46), '7:46 PM'],
  [new Date(2027, 0, 8, 23, 59), 'Yesterday'],
  [new Date(2027, 0, 4), 'Monday'],
  [new Date(2027, 0, 2), 'Jan 2'],
  [new Date(2026, 11, 25), 'Dec 25, 2026'],
])('formatTimeOrDay(%p) is "%s"', (timestamp, expectedText) => {
  expect(formatTimeOrDay(timestamp, NOW)).toBe(expectedText);
});

test.each([
  [new Date(2027, 0, 9, 21, 43), 'Just now'],
  [new Date(2027, 0, 9, 21, 29), '12 min ago'],
  [new Date(2027, 0, 9, 17, 30), '4 hr ago'],
  [new Date(2027, 0, 8, 20, 15), '8:15 PM'],
])('formatElapsedTime(%p) is "%s"', (timestamp, expectedText) => {
  expect(formatElapsedTime(timestamp, NOW)).toBe(expectedText);
});

test('a duration pads its seconds', () => {
  expect(formatDuration(728)).toBe('12:08');
});
