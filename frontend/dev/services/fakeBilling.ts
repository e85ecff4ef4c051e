import { create } from 'zustand';

import type { Billing, PlanOffer } from '../../src/services/billing';
import { getMe } from '../../src/store/sessionStore';
import { confirmAction } from '../../src/utils/dialog';
import { requestDev } from '../menu/devApi';

/** `interrupt` charges the member and then fails, as when the app loses the store's response. */
export type FakePurchaseOutcome = 'succeed' | 'refuse' | 'cancel' | 'interrupt';
export type FakePlanResponse = 'all' | 'none' | 'error' | 'pending';
export type StoreAction = 'cancel' | 'resume' | 'fail_renewal' | 'expire' | 'refund';

const OFFERS: PlanOffer[] = [
  { plan: 'd7', price: 9.99, currencyCode: 'USD' },
  { plan: 'm1', price: 24.99, currencyCode: 'USD' },
  { plan: 'm3', price: 59.99, currencyCode: 'USD' },
  { plan: 'm6', price: 89.99, currencyCode: 'USD' },
  { plan: 'm12', price: 119.99, currencyCode: 'USD' },
];

export const useFakeBillingStore = create<{ outcome: FakePurchaseOutcome; planResponse: FakePlanResponse }>()(() => ({
  outcome: 'succeed',
  planResponse: 'all',
}));

/** With `isServerNotified` the server learns of the change at once, as it would from a store's webhook. */
export function applyStoreAction(action: StoreAction, isServerNotified: boolean): Promise<void> {
  return requestDev('post', '/store/actions', { action, isServerNotified });
}

async function showManagementPage(): Promise<void> {
  const title = 'Test store';
  const me = getMe();
  if (!me?.isUpgraded) {
    await confirmAction({ title, body: 'You have no subscription.', confirmLabel: 'OK', cancelLabel: null });
    return;
  }
  const isRenewing = me.subscription?.status === 'active';
  const isConfirmed = await confirmAction({
    title,
    body: 'On a phone with a real store, this is the store’s subscription page.',
    confirmLabel: isRenewing ? 'Cancel subscription' : 'Resume subscription',
    cancelLabel: 'Done',
    isDestructive: isRenewing,
  });
  if (isConfirmed) await applyStoreAction(isRenewing ? 'cancel' : 'resume', false);
}

/** The app's side of the fake store in backend/dev/fake_store.py. */
export const fakeBilling: Billing = {
  async getPlans() {
    const { planResponse } = useFakeBillingStore.getState();
    if (planResponse === 'error') throw new Error('getPlans failed: planResponse=error');
    if (planResponse === 'pending') return new Promise(() => undefined);
    return planResponse === 'all' ? OFFERS : [];
  },

  async purchase(plan) {
    const { outcome } = useFakeBillingStore.getState();
    if (outcome === 'refuse') return { status: 'refused' };
    if (outcome === 'cancel') return { status: 'cancelled' };
    const { receipt } = await requestDev<{ receipt: string }>('post', '/store/purchases', { plan });
    if (outcome === 'interrupt') throw new Error('purchase failed after the charge: outcome=interrupt');
    return { status: 'purchased', receipt };
  },

  restore: async () => (await requestDev<{ receipt: string | null }>('get', '/store/receipt')).receipt,

  manage: showManagementPage,
};
