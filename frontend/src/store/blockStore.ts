import { getErrorText } from '../api/errorText';
import type { BlockedMember, RecentSender } from '../api/generated/schema';
import { blockMember, fetchBlockedMembers, fetchRecentSenders, unblockMember } from '../api/safety';
import { confirmAction } from '../utils/dialog';
import { getMemberName, type MemberReference } from '../utils/memberName';
import { showToast } from '../utils/toast';
import { createCachedList } from './cachedList';
import { emitMemberRemoved } from './memberRemoval';
import { defineOutboxKind } from './outbox';

export const BLOCK_EXPLANATION =
  'You won’t see each other anywhere on Porchlight, and they won’t be told. You can unblock them in Settings.';

export const blockedMemberList = createCachedList<BlockedMember>({
  name: 'blockedMembers',
  fetchPage: fetchBlockedMembers,
  getItemId: ({ userId }) => userId,
});

export const recentSenderList = createCachedList<RecentSender>({
  name: 'recentSenders',
  fetchPage: fetchRecentSenders,
  getItemId: ({ userId }) => userId,
});

interface BlockChange extends MemberReference {
  isBlocked: boolean;
}

function applyBlockChange({ userId, displayName, isBlocked }: BlockChange): void {
  const blockedMember = { userId, displayName, blockedAt: new Date().toISOString() };
  blockedMemberList.updateItems((members) => {
    const otherMembers = members.filter((member) => member.userId !== userId);
    return isBlocked ? [blockedMember, ...otherMembers] : otherMembers;
  });
  recentSenderList.updateItems((senders) =>
    senders.map((sender) => (sender.userId === userId ? { ...sender, isBlocked } : sender)),
  );
  if (isBlocked) emitMemberRemoved({ userId, scope: 'everywhere' });
}

const blockOutbox = defineOutboxKind<BlockChange>({
  kind: 'block',
  isPriority: true,
  getQueueKey: ({ userId }) => `block:${userId}`,
  async send(change, entryId) {
    await (change.isBlocked ? blockMember(change.userId) : unblockMember(change.userId));
    // A list that was fetched while the entry waited shows the earlier state.
    const entries = blockOutbox.getEntries().filter(({ payload }) => payload.userId === change.userId);
    if (entries.at(-1)?.id === entryId) applyBlockChange(change);
  },
  onRefused({ id, payload }, error) {
    blockOutbox.discard(id);
    const verb = payload.isBlocked ? 'block' : 'unblock';
    showToast(`We couldn’t ${verb} ${getMemberName(payload)}.`, { tone: 'error', detail: getErrorText(error) });
    void blockedMemberList.refresh();
    void recentSenderList.refresh();
  },
});

export function changeBlock({ userId, displayName }: MemberReference, isBlocked: boolean): void {
  const change = { userId, displayName, isBlocked };
  blockOutbox.enqueue(change);
  applyBlockChange(change);
  showToast(`You ${isBlocked ? 'blocked' : 'unblocked'} ${getMemberName(change)}.`);
}

/** Asks for confirmation, then blocks `member`. Resolves to whether it did. */
export async function requestBlock(member: MemberReference): Promise<boolean> {
  const isConfirmed = await confirmAction({
    title: `Block ${getMemberName(member)}?`,
    body: BLOCK_EXPLANATION,
    confirmLabel: 'Block',
    isDestructive: true,
  });
  if (isConfirmed) changeBlock(member, true);
  return isConfirmed;
}

export async function requestUnblock(member: MemberReference): Promise<void> {
  const isConfirmed = await confirmAction({
    title: `Unblock ${getMemberName(member)}?`,
    body: 'You’ll be able to see and message each other again, and your conversation will return.',
    confirmLabel: 'Unblock',
  });
  if (isConfirmed) changeBlock(member, false);
}
