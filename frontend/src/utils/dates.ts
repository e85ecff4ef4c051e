import { differenceInCalendarDays, differenceInHours, differenceInMinutes, format, isSameYear } from 'date-fns';

/** A Date, or an ISO 8601 timestamp from the server. */
type Timestamp = Date | string;

const DAYS_PER_WEEK = 7;
const SECONDS_PER_MINUTE = 60;
const MINUTES_PER_HOUR = 60;

/** Returns "9:38 PM". */
export function formatTime(timestamp: Timestamp): string {
  return format(timestamp, 'h:mm a');
}

/** Returns "Jan 16", with the year when it differs from that of `now`. */
export function formatShortDate(timestamp: Timestamp, now = new Date()): string {
  return format(timestamp, isSameYear(timestamp, now) ? 'MMM d' : 'MMM d, yyyy');
}

/** Returns "March 14, 2009". */
export function formatLongDate(timestamp: Timestamp): string {
  return format(timestamp, 'MMMM d, yyyy');
}

/** Returns "Today", "Yesterday", the weekday within the past week, or else the short date. */
export function formatDay(timestamp: Timestamp, now = new Date()): string {
  const elapsedDays = differenceInCalendarDays(now, timestamp);
  if (elapsedDays === 0) {
    return 'Today';
  }
  if (elapsedDays === 1) {
    return 'Yesterday';
  }
  return elapsedDays > 0 && elapsedDays < DAYS_PER_WEEK ? format(timestamp, 'EEEE') : formatShortDate(timestamp, now);
}

/** Returns the time for a timestamp of today, and the day for any other. */
export function formatTimeOrDay(timestamp: Timestamp, now = new Date()): string {
  return differenceInCalendarDays(now, timestamp) === 0 ? formatTime(timestamp) : formatDay(timestamp, now);
}

/** Returns "Just now", "12 min ago" or "4 hr ago" for a timestamp of today, and the time for an earlier one. */
export function formatElapsedTime(timestamp: Timestamp, now = new Date()): string {
  if (differenceInCalendarDays(now, timestamp) > 0) {
    return formatTime(timestamp);
  }
  const elapsedMinutes = differenceInMinutes(now, timestamp);
  if (elapsedMinutes < 1) {
    return 'Just now';
  }
  return elapsedMinutes < MINUTES_PER_HOUR
    ? `${elapsedMinutes} min ago`
    : `${differenceInHours(now, timestamp)} hr ago`;
}

/** Returns "12:08" for 728 seconds. */
export function formatDuration(totalSeconds: number): string {
  const minutes = Math.floor(totalSeconds / SECONDS_PER_MINUTE);
  const seconds = Math.floor(totalSeconds % SECONDS_PER_MINUTE);
  return `${minutes}:${String(seconds).padStart(2, '0')}`;
}
