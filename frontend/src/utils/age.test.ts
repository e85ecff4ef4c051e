import { getAge, toCalendarDate } from './age';

test.each([
  ['2009-03-14', '2027-03-13', 17],
  ['2009-03-14', '2027-03-14', 18],
  ['2008-02-29', '2026-02-28', 17],
  ['2008-02-29', '2026-03-01', 18],
  ['2008-02-29', '2028-02-29', 20],
])('a member born on %s is, on %s, %i years old', (birthDate, today, expectedAge) => {
  expect(getAge(birthDate, today)).toBe(expectedAge);
});

test.each([0, 23])('the calendar date at local hour %i is the local day', (hour) => {
  expect(toCalendarDate(new Date(1990, 4, 15, hour))).toBe('1990-05-15');
});
