import type { Billing } from '../billing';

/** The `Billing` of a build with no store. It offers no plan, so Upgrade says that purchases are unavailable. */
export const nullBilling: Billing = {
  getPlans: async () => [],
  purchase: async () => ({ status: 'refused' }),
  restore: async () => null,
  manage: () => Promise.reject(new Error('manage was called in a build with no store')),
};
