import type { ChatMessage } from '../../api/generated/schema';
import { requestBlock } from '../../store/blockStore';
import { getLookup } from '../../store/conversationStore';
import { openReportSheet } from '../../store/reportStore';
import type { MemberReference } from '../../utils/memberName';

function getSender({ senderId }: ChatMessage): MemberReference {
  return { userId: senderId, displayName: getLookup(senderId)?.profile?.displayName ?? null };
}

export function reportMessage(message: ChatMessage): void {
  openReportSheet({ targetType: 'message', targetId: message.id, ...getSender(message) });
}

export function blockSender(message: ChatMessage): void {
  void requestBlock(getSender(message));
}
