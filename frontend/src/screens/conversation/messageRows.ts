import { differenceInMinutes, isSameDay } from 'date-fns';

import type { ChatMessage } from '../../api/generated/schema';
import type { QueuedMessage } from './useQueuedMessages';

/** A pause of this length ends a run of messages, and shows the time of its last one. */
const RUN_TIMEOUT_MINUTES = 15;

export type Row =
  | { type: 'stored'; key: string; message: ChatMessage; isFirstOfDay: boolean; hasFooter: boolean }
  | { type: 'queued'; key: string; message: QueuedMessage; isFirstOfDay: boolean };

function hasFooter(message: ChatMessage, next: ChatMessage | undefined, otherId: string): boolean {
  if (message.kind === 'call') return false;
  if (next === undefined || differenceInMinutes(next.sentAt, message.sentAt) >= RUN_TIMEOUT_MINUTES) return true;
  if (message.senderId === otherId) return false;
  const isLastRead = message.readAt !== null && next.readAt === null;
  return next.senderId === otherId || next.kind === 'call' || isLastRead;
}

/**
 * Returns the rows of an inverted list: `queuedMessages` (given oldest first), then `messages` (given newest first).
 * A message keeps its key when it is acknowledged, and is listed once while it is both queued and stored.
 */
export function buildRows(messages: ChatMessage[], queuedMessages: QueuedMessage[], otherId: string): Row[] {
  const storedRows = messages.map((message, index): Row => {
    const previous = messages[index + 1];
    return {
      type: 'stored',
      key: message.senderId === otherId ? message.id : message.clientId,
      message,
      isFirstOfDay: previous === undefined || !isSameDay(previous.sentAt, message.sentAt),
      hasFooter: hasFooter(message, messages[index - 1], otherId),
    };
  });
  const storedKeys = new Set(storedRows.map(({ key }) => key));
  const queuedRows = queuedMessages
    .filter(({ clientId }) => !storedKeys.has(clientId))
    .map((message, index, unstoredMessages): Row => {
      const previous = unstoredMessages[index - 1] ?? messages[0];
      const isFirstOfDay = previous === undefined || !isSameDay(previous.sentAt, message.sentAt);
      return { type: 'queued', key: message.clientId, message, isFirstOfDay };
    });
  return [...queuedRows.reverse(), ...storedRows];
}
