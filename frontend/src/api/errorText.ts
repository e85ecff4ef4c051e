import { differenceInCalendarDays, differenceInSeconds } from 'date-fns';

import { formatShortDate, formatTime } from '../utils/dates';
import { ApiError, type ApiErrorCode } from './ApiError';

const FALLBACK_TEXT = 'Something went wrong on our end. Please try again.';
const IMMINENT_THRESHOLD_SECONDS = 60;

/** The text that members see for each code. A code that is missing here gets `FALLBACK_TEXT`. */
const ERROR_TEXTS: Partial<Record<ApiErrorCode, string>> = {
  unreachable: 'Porchlight isn’t answering right now. Check your connection and try again.',
  unauthorized: 'Please sign in again.',
  upgrade_required: 'This is part of Porchlight Gold.',
  account_suspended: 'Your account is suspended.',
  profile_required: 'Finish your profile first.',
  profile_under_review: 'You can’t do this while your profile is under review.',
  not_found: 'That’s no longer available.',
  conflict: 'That changed a moment ago. Please take another look.',
  payload_too_large: 'That file is too large. Choose a photo under 10 MB.',
  invalid_request: 'Something in there doesn’t look right. Please check it and try again.',
  rate_limited: 'You’re going a little fast.',

  invalid_authorization_code: 'That sign-in has expired. Please try again.',

  underage: 'You must be 18 or older to join Porchlight.',
  birth_date_locked: 'Contact support to correct your birth date.',
  media_unavailable: 'That photo is no longer available. Please add it again.',
  invalid_image: 'That file isn’t a photo we can open. Try a JPEG, HEIC or PNG.',
  storage_limit_reached: 'You’ve added as many photos as you can in a week.',
  location_limit_reached: 'Your area has changed too many times today.',

  already_matched: 'You two have already matched.',

  conversation_read_only: 'This conversation is closed.',
  message_limit_reached: 'You’ve reached today’s message limit.',
  contact_limit_reached: 'You’ve written to as many new people as a new account can in a day.',

  already_reported: 'Our moderators are looking into it.',
  report_limit_reached: 'You’ve reached today’s report limit.',
  room_message_limit_reached: 'That’s a lot of messages at once.',

  calls_unavailable: 'Calls are unavailable right now.',
  call_in_progress: 'You’re already on a call.',
  call_limit_reached: 'Your last few calls weren’t answered. A message may work better.',

  impossible_score: 'We couldn’t verify that score.',

  gift_limit_reached: 'You’ve sent all of today’s gifts.',

  receipt_invalid: 'The store couldn’t confirm that purchase. Contact support if you were charged.',
  receipt_expired: 'That subscription has ended. Choose a plan to start again.',
  receipt_in_use: 'That purchase belongs to another Porchlight account. Sign in to that account to use it.',
  browsing_locked: 'Invisible browsing ended with your Gold plan. Turn it off or renew to keep browsing.',
  profile_hidden: 'Your profile is hidden, so nobody would see it. Turn off “Hide my profile” in Settings first.',
  promotion_limit_reached: 'You’ve already used this one.',
};

/** Returns "in a minute", "at 9:38 PM", "tomorrow at 9:38 PM" or "on Jan 16 at 9:38 PM". */
export function formatAvailability(availableAt: string, now = new Date()): string {
  if (differenceInSeconds(availableAt, now) <= IMMINENT_THRESHOLD_SECONDS) return 'in a minute';
  const time = `at ${formatTime(availableAt)}`;
  const dayCount = differenceInCalendarDays(availableAt, now);
  if (dayCount === 0) return time;
  return dayCount === 1 ? `tomorrow ${time}` : `on ${formatShortDate(availableAt, now)} ${time}`;
}

/** Returns the text that a member sees for anything that was thrown. The text of a limit says when it lifts. */
export function getErrorText(error: unknown): string {
  if (!(error instanceof ApiError)) return FALLBACK_TEXT;
  const text = ERROR_TEXTS[error.code] ?? FALLBACK_TEXT;
  const { availableAt } = error.details;
  return availableAt ? `${text} Try again ${formatAvailability(availableAt)}.` : text;
}
