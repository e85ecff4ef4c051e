import type {
  ChatMessage,
  ConversationSummary,
  ErrorCode,
  MessageSendEvent,
  ProfileCard,
} from '../api/generated/schema';
import { createChatMessage, createProfileCard } from './factories';
import { createErrorEvent, createHttpError, getPage, mockRoute, socketServer } from './mockServer';
import { signIn } from './testApp';

export interface Peer {
  userId: string;
  profile: ProfileCard | null;
  /** Oldest first. */
  messages: ChatMessage[];
  /** While set, sends to this member are refused with it. `not_found` also hides the member, as a block does. */
  refusal: { status: number; code: ErrorCode; availableAt?: string } | null;
  summaryOverrides: Partial<ConversationSummary>;
}

/** A model of the conversations module, as one member sees it, behind the mock HTTP and socket servers. */
export class ChatServer {
  /** What happens to the next sends, in order. Once it is empty, sends are stored and acknowledged. */
  faults: ('loseEvent' | 'loseAcknowledgement')[] = [];
  private readonly peers: Peer[] = [];

  constructor(private readonly viewerId: string) {
    mockRoute('get', '/conversations', ({ query }) => {
      const summaries = this.peers
        .filter((peer) => peer.messages.length > 0 && peer.refusal?.code !== 'not_found')
        .map((peer) => this.getSummary(peer))
        .filter(({ unreadCount }) => query.filter !== 'unread' || unreadCount > 0);
      const totalUnreadCount = summaries.reduce((count, row) => count + (row.isMuted ? 0 : row.unreadCount), 0);
      return { ...getPage(summaries, query.cursor), totalUnreadCount };
    });
    mockRoute('get', '/conversations/with/{userId}', ({ path }) => {
      const peer = this.getVisiblePeer(path.userId);
      return { profile: peer.profile, conversation: peer.messages.length > 0 ? this.getSummary(peer) : null };
    });
    mockRoute('get', '/conversations/{id}/messages', ({ path, query }) => {
      const messages = this.getVisiblePeer(path.id).messages.slice(Number(query.afterSequenceNumber));
      return getPage(messages.reverse(), query.cursor);
    });
    mockRoute('put', '/conversations/{id}/mute', ({ path, body }) => {
      const peer = this.getVisiblePeer(path.id);
      peer.summaryOverrides.isMuted = body.isMuted;
      return this.getSummary(peer);
    });
    socketServer.on('message.send', (event) => this.handleSend(event));
    socketServer.on('message.typing', () => undefined);
    socketServer.on('message.read', ({ conversationId }) => {
      const peer = this.getVisiblePeer(conversationId);
      const readAt = new Date().toISOString();
      peer.messages = peer.messages.map((item) => (item.senderId === peer.userId ? { ...item, readAt } : item));
      socketServer.emit({ type: 'conversation.updated', conversation: this.getSummary(peer) });
    });
  }

  /** The id of the conversation with the member equals their user id. */
  addPeer(displayName: string): Peer {
    const profile = createProfileCard({ displayName });
    const peer: Peer = { userId: profile.userId, profile, messages: [], refusal: null, summaryOverrides: {} };
    this.peers.push(peer);
    return peer;
  }

  /** Stores a message, from `peer` unless `overrides` names a sender, and delivers it if the socket is open. */
  addMessage(peer: Peer, body: string, overrides: Partial<ChatMessage> = {}): ChatMessage {
    const message = this.storeMessage(peer, { body, ...overrides });
    socketServer.emit({ type: 'message.new', message, conversation: this.getSummary(peer) });
    return message;
  }

  private getVisiblePeer(userId: string | undefined): Peer {
    const peer = this.peers.find((candidate) => candidate.userId === userId);
    if (!peer || peer.refusal?.code === 'not_found') throw createHttpError(404, 'not_found');
    return peer;
  }

  private getSummary({ userId, profile, messages, summaryOverrides }: Peer): ConversationSummary {
    const lastMessage = messages.at(-1);
    if (!lastMessage) throw new Error(`userId=${userId} has no conversation`);
    return {
      id: userId,
      otherId: userId,
      profile,
      lastMessage,
      lastMessageAt: lastMessage.sentAt,
      unreadCount: messages.filter(({ senderId, readAt }) => senderId === userId && readAt === null).length,
      hasWritten: messages.some(({ senderId }) => senderId !== userId),
      isMatch: false,
      isMuted: false,
      isReadOnly: profile === null,
      ...summaryOverrides,
    };
  }

  private storeMessage(peer: Peer, overrides: Partial<ChatMessage>): ChatMessage {
    const message = createChatMessage({
      conversationId: peer.userId,
      sequenceNumber: peer.messages.length + 1,
      senderId: peer.userId,
      ...overrides,
    });
    peer.messages.push(message);
    return message;
  }

  private handleSend({ type, recipientId, clientId, kind, body = '', mediaKey = null }: MessageSendEvent): void {
    const fault = this.faults.shift();
    const peer = this.peers.find(({ userId }) => userId === recipientId);
    if (fault === 'loseEvent' || !peer) return;
    if (peer.refusal) {
      const { status, code, availableAt = null } = peer.refusal;
      socketServer.emit(createErrorEvent(type, createHttpError(status, code, { availableAt }), clientId));
      return;
    }
    const message =
      peer.messages.find((stored) => stored.clientId === clientId) ??
      this.storeMessage(peer, { senderId: this.viewerId, clientId, kind, body, mediaKey });
    if (fault !== 'loseAcknowledgement') {
      socketServer.emit({ type: 'message.new', message, conversation: this.getSummary(peer) });
    }
  }
}

/** Signs in as the member with the id `viewer`, who has one peer and no messages. */
export async function startChat(): Promise<{ server: ChatServer; grace: Peer }> {
  const server = new ChatServer('viewer');
  const grace = server.addPeer('Grace');
  await signIn({ userId: 'viewer' });
  return { server, grace };
}
