import type { ChatMessage } from '../../api/generated/schema';
import { getLookup } from '../../store/conversationStore';
import { openReportSheet, requestBlock, type MemberReference } from '../../store/safetyStore';

function getSender({ senderId }: ChatMessage): MemberReference {
  return { userId: senderId, displayName: getLookup(senderId)?.profile?.displayName ?? null };
}

export function reportMessage(message: ChatMessage): void {
  openReportSheet({ targetType: 'message', targetId: message.id, ...getSender(message) });
}

export function blockSender(message: ChatMessage): void {
  void requestBlock(getSender(message));
}
