import { useMemo } from 'react';

import type { MessageKind } from '../../api/generated/schema';
import { giftOutbox } from '../../store/giftStore';
import { messageOutbox, type QueuedPhoto } from '../../store/messageOutbox';
import type { OutboxEntry } from '../../store/outbox';

/** A message that the server has not acknowledged. */
export interface QueuedMessage {
  clientId: string;
  kind: MessageKind;
  body: string;
  photo?: QueuedPhoto;
  sentAt: string;
  refusal: OutboxEntry['refusal'];
}

function getEntryFields({
  id,
  createdAt,
  refusal,
}: OutboxEntry): Pick<QueuedMessage, 'clientId' | 'sentAt' | 'refusal'> {
  return { clientId: id, sentAt: createdAt, refusal };
}

/** Returns the queued messages and gifts to `userId`, oldest first. */
export function useQueuedMessages(userId: string): QueuedMessage[] {
  const messageEntries = messageOutbox.useEntries();
  const giftEntries = giftOutbox.useEntries();

  return useMemo(() => {
    const messages = messageEntries
      .filter(({ payload }) => payload.recipientId === userId)
      .map((entry): QueuedMessage => ({ ...entry.payload, ...getEntryFields(entry) }));
    const gifts = giftEntries
      .filter(({ payload }) => payload.toId === userId)
      .map((entry): QueuedMessage => ({ kind: 'gift', body: entry.payload.catalogCode, ...getEntryFields(entry) }));
    return [...messages, ...gifts].sort((a, b) => Date.parse(a.sentAt) - Date.parse(b.sentAt));
  }, [messageEntries, giftEntries, userId]);
}
