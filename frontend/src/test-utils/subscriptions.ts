import { addDays } from 'date-fns';

import type { Me, OwnSubscription } from '../api/generated/schema';

/** Returns the fields of `Me` that make a member upgraded. */
export function createUpgrade(overrides: Partial<OwnSubscription> = {}): Pick<Me, 'isUpgraded' | 'subscription'> {
  const periodEnd = addDays(new Date(), 30).toISOString();
  return { isUpgraded: true, subscription: { plan: 'm1', status: 'active', periodEnd, ...overrides } };
}
