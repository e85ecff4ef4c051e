import { isAfter } from 'date-fns';

import type { GiftAllowance } from '../../api/generated/schema';
import { useCachedValue } from '../../hooks/useCachedValue';
import { giftAllowance, giftOutbox } from '../../store/giftStore';

/** Returns the allowance at `now`, less the gifts that are queued. It is null until the server has answered once. */
export function useGiftAllowance(now: Date): GiftAllowance | null {
  const { value: allowance } = useCachedValue(giftAllowance);
  const queuedCount = giftOutbox.useEntries().length;
  if (allowance === null) return null;
  const hasLimitLifted = allowance.availableAt !== null && !isAfter(allowance.availableAt, now);
  return {
    dailyCount: allowance.dailyCount,
    remainingCount: Math.max((hasLimitLifted ? 1 : allowance.remainingCount) - queuedCount, 0),
    availableAt: hasLimitLifted ? null : allowance.availableAt,
  };
}
