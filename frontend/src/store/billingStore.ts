import type { Plan } from '../api/generated/schema';
import { postReceipt, postSubscriptionRefresh } from '../api/subscriptions';
import type { PurchaseResult } from '../services/billing';
import { getServices } from '../services/services';
import { confirmAction } from '../utils/dialog';
import { showToast } from '../utils/toast';
import { createCachedValue } from './cachedValue';
import { onResync } from './connectivityStore';
import { createMemberStore, waitForPersistence } from './memberStore';
import { defineOutboxKind, type OutboxEntry } from './outbox';
import { getMe, setMe } from './sessionStore';

export type PurchaseOutcome = PurchaseResult['status'] | 'unknown';

interface PurchaseState {
  /** Stored before the store is called, so that a purchase is recovered even if the app dies during it. */
  isOutcomeUnknown: boolean;
  isStoreBusy: boolean;
}

const usePurchaseStore = createMemberStore<PurchaseState>(
  { isOutcomeUnknown: false, isStoreBusy: false },
  { name: 'purchase', partialize: ({ isOutcomeUnknown }) => ({ isOutcomeUnknown }) },
);

export const planOffers = createCachedValue('planOffers', () => getServices().billing.getPlans());

async function sendReceipt(receipt: string): Promise<void> {
  const me = await postReceipt(receipt);
  setMe(me);
  if (me.isUpgraded) showToast('Welcome to Porchlight Gold.');
}

function handleRefusal({ id, refusal }: OutboxEntry<string>): void {
  receiptOutbox.discard(id);
  void confirmAction({
    title: 'We couldn’t start your plan',
    body: refusal?.text,
    confirmLabel: 'OK',
    cancelLabel: null,
  });
}

const receiptOutbox = defineOutboxKind<string>({
  kind: 'receipt',
  getQueueKey: () => 'receipt',
  send: sendReceipt,
  onRefused: handleRefusal,
});

/** Whether the member may have paid for a plan that the server has not recorded yet. Buying again must wait. */
export function useHasUnfinishedPurchase(): boolean {
  const isOutcomeUnknown = usePurchaseStore((state) => state.isOutcomeUnknown);
  return receiptOutbox.useEntries().length > 0 || isOutcomeUnknown;
}

/** Calls the store and queues the receipt that it gives. The outcome stays unknown if the store does not answer. */
async function callStore(requestPurchase: () => Promise<PurchaseResult>): Promise<PurchaseOutcome> {
  const userId = getMe()?.userId;
  usePurchaseStore.setState({ isOutcomeUnknown: true, isStoreBusy: true });
  await waitForPersistence();
  const result = await requestPurchase().catch(() => null);
  // The receipt must not reach the outbox of another member who has signed in meanwhile.
  if (getMe()?.userId !== userId) return 'cancelled';
  if (result?.status === 'purchased') receiptOutbox.enqueue(result.receipt);
  usePurchaseStore.setState({ isOutcomeUnknown: result === null, isStoreBusy: false });
  return result?.status ?? 'unknown';
}

function recoverPurchase(): Promise<PurchaseOutcome> {
  return callStore(async () => {
    const receipt = await getServices().billing.restore();
    return receipt === null ? { status: 'refused' } : { status: 'purchased', receipt };
  });
}

export async function purchasePlan(plan: Plan): Promise<PurchaseOutcome> {
  const outcome = await callStore(() => getServices().billing.purchase(plan));
  return outcome === 'unknown' ? recoverPurchase() : outcome;
}

/** Returns whether the store holds a purchase that upgrades the member. Rejects if the store or the server fails. */
export async function restorePurchase(): Promise<boolean> {
  const userId = getMe()?.userId;
  const receipt = await getServices().billing.restore();
  if (getMe()?.userId !== userId) return false;
  if (receipt !== null) setMe(await postReceipt(receipt));
  usePurchaseStore.setState({ isOutcomeUnknown: false });
  return receipt !== null && getMe()?.isUpgraded === true;
}

export async function manageSubscription(): Promise<void> {
  await getServices().billing.manage();
  setMe(await postSubscriptionRefresh());
}

export function subscribeToPurchaseRecovery(): void {
  onResync(() => {
    const { isOutcomeUnknown, isStoreBusy } = usePurchaseStore.getState();
    if (isOutcomeUnknown && !isStoreBusy) void recoverPurchase();
  });
}
