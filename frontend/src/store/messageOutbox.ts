import { hasErrorCode } from '../api/ApiError';
import { sendMessageEvent } from '../api/conversations';
import type { MessageSendEvent } from '../api/generated/schema';
import { uploadPhoto } from '../api/media';
import type { LocalPhoto } from '../services/photoFiles';
import { getServices } from '../services/services';
import { showToast } from '../utils/toast';
import { getLookup } from './conversationStore';
import { getOpenConversationUserId } from './openConversationStore';
import { defineOutboxKind, type OutboxEntry } from './outbox';

/** A photo whose file is in `outboxFiles`. */
export interface QueuedPhoto extends Omit<LocalPhoto, 'uri'> {
  fileId: string;
}

interface OutgoingMessage {
  recipientId: string;
  kind: MessageSendEvent['kind'];
  body: string;
  /** The file of an image message. */
  photo?: QueuedPhoto;
  /** Set once `photo` is uploaded, so that a resend does not upload it again. */
  mediaKey?: string;
}

/** Returns the outbox queue of everything that becomes a message to `userId`. */
export function getConversationQueueKey(userId: string): string {
  return `conversation:${userId}`;
}

async function sendMessage(message: OutgoingMessage, clientId: string): Promise<void> {
  const { recipientId, kind, body, photo } = message;
  let { mediaKey } = message;
  if (photo && mediaKey === undefined) {
    const uri = getServices().outboxFiles.getFileUri(photo.fileId);
    mediaKey = (await uploadPhoto({ ...photo, uri })).key;
    messageOutbox.updatePayload(clientId, { ...message, mediaKey });
  }
  await sendMessageEvent({ clientId, recipientId, kind, body, mediaKey });
}

function handleRefusal({ id, payload }: OutboxEntry<OutgoingMessage>, error: unknown): void {
  // The server deletes an upload that no message has claimed, so a retry must upload the photo again.
  if (hasErrorCode(error, 'media_unavailable')) messageOutbox.updatePayload(id, { ...payload, mediaKey: undefined });
  if (getOpenConversationUserId() !== payload.recipientId) {
    const displayName = getLookup(payload.recipientId)?.profile?.displayName;
    showToast('Unable to send.', {
      tone: 'error',
      detail: displayName && `Your message to ${displayName} wasn’t sent.`,
    });
  }
}

export const messageOutbox = defineOutboxKind<OutgoingMessage>({
  kind: 'message',
  getQueueKey: ({ recipientId }) => getConversationQueueKey(recipientId),
  send: sendMessage,
  onRefused: handleRefusal,
  onRemoved: ({ photo }) => photo && getServices().outboxFiles.deleteFile(photo.fileId),
});

export function queuePhoto(recipientId: string, { uri, ...fields }: LocalPhoto): void {
  try {
    const photo = { ...fields, fileId: getServices().outboxFiles.saveFile(uri) };
    messageOutbox.enqueue({ recipientId, kind: 'image', body: '', photo });
  } catch {
    showToast('We couldn’t save that photo.', { tone: 'error', detail: 'Free up some space and try again.' });
  }
}

export function discardMessagesTo(userId: string): void {
  const entries = messageOutbox.getEntries().filter(({ payload }) => payload.recipientId === userId);
  entries.forEach(({ id }) => messageOutbox.discard(id));
}
