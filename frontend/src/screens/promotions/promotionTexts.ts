import { differenceInMinutes } from 'date-fns';

import type { PromotionKind } from '../../api/generated/schema';
import type { IconName } from '../../components/Icon';
import { formatCount } from '../../utils/text';

const MINUTES_PER_HOUR = 60;

export const PROMOTIONS: Record<PromotionKind, { name: string; icon: IconName; effect: string }> = {
  boost: { name: 'Boost', icon: 'flash-outline', effect: 'Top of the results' },
  spotlight: { name: 'Spotlight', icon: 'sunny-outline', effect: 'First in Discover' },
};

/** Returns "30 minutes" or "24 hours", with a no-break space. */
export function formatPromotionDuration(minuteCount: number): string {
  const text =
    minuteCount < MINUTES_PER_HOUR
      ? formatCount(minuteCount, 'minute')
      : formatCount(minuteCount / MINUTES_PER_HOUR, 'hour');
  return text.replace(' ', '\u00A0');
}

/** Returns "24 min left" or "23 hr left". */
export function formatRemainingTime(endsAt: string, now: Date): string {
  const minuteCount = Math.max(differenceInMinutes(endsAt, now, { roundingMethod: 'round' }), 1);
  return minuteCount < MINUTES_PER_HOUR
    ? `${minuteCount} min left`
    : `${Math.floor(minuteCount / MINUTES_PER_HOUR)} hr left`;
}
