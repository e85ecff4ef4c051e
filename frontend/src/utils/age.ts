import { format } from 'date-fns';

/** Returns the `yyyy-MM-dd` of `date` in the device's time zone. `toISOString` would shift the day. */
export function toCalendarDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

/** Takes two `yyyy-MM-dd` dates. As on the server, a 29 February birthday falls on 1 March in a common year. */
export function getAge(birthDate: string, today: string): number {
  const yearDifference = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  const hasHadBirthday = today.slice(5) >= birthDate.slice(5);
  return hasHadBirthday ? yearDifference : yearDifference - 1;
}
