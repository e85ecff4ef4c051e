import type { GiftCode, ReceivedGift } from '../api/generated/schema';
import { fetchGiftAllowance, fetchReceivedGifts, postGift } from '../api/gifts';
import { subscribe } from '../api/socket';
import { GIFTS } from '../utils/giftCatalog';
import { showToast } from '../utils/toast';
import { createCachedList } from './cachedList';
import { createCachedValue } from './cachedValue';
import { refreshIfUsed } from './memberLists';
import { onMemberRemoved } from './memberRemoval';
import { getConversationQueueKey } from './messageOutbox';
import { defineOutboxKind, type OutboxEntry } from './outbox';
import { getMe } from './sessionStore';

export interface OutgoingGift {
  toId: string;
  catalogCode: GiftCode;
}

export const giftAllowance = createCachedValue('giftAllowance', fetchGiftAllowance);

export const receivedGifts = createCachedList<ReceivedGift>({
  name: 'receivedGifts',
  fetchPage: fetchReceivedGifts,
  getItemId: (gift) => gift.id,
});

async function sendGift({ toId, catalogCode }: OutgoingGift, clientId: string): Promise<void> {
  const { allowance } = await postGift({ clientId, toId, catalogCode });
  giftAllowance.setValue(allowance);
  const { name, art } = GIFTS[catalogCode];
  showToast(`${name} sent.`, { art });
}

function handleRefusal({ id, refusal }: OutboxEntry<OutgoingGift>): void {
  giftOutbox.discard(id);
  // A block must look like any other failure.
  const detail = refusal?.code === 'not_found' ? undefined : refusal?.text;
  showToast('Unable to send your gift.', { tone: 'error', detail });
  void giftAllowance.refresh();
}

/** It shares each conversation's queue, so that gifts and messages arrive in the order they were sent. */
export const giftOutbox = defineOutboxKind<OutgoingGift>({
  kind: 'gift',
  getQueueKey: ({ toId }) => getConversationQueueKey(toId),
  send: sendGift,
  onRefused: handleRefusal,
});

export function subscribeToGiftEvents(): void {
  subscribe('message.new', ({ message }) => {
    if (message.kind === 'gift' && message.senderId !== getMe()?.userId) refreshIfUsed(receivedGifts);
  });
  onMemberRemoved((userId) => {
    receivedGifts.updateItems((gifts) => gifts.filter(({ profile }) => profile.userId !== userId));
    refreshIfUsed(receivedGifts);
  });
}
