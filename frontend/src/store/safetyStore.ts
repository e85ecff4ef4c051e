import { hasErrorCode } from '../api/ApiError';
import { getErrorText } from '../api/errorText';
import type {
  BlockedMember,
  RecentSender,
  RemovalScope,
  ReportCreate,
  ReportReason,
  ReportTargetType,
} from '../api/generated/schema';
import { blockMember, createReport, fetchBlockedMembers, fetchRecentSenders, unblockMember } from '../api/safety';
import { subscribe } from '../api/socket';
import { createEmitter, type Unsubscribe } from '../utils/createEmitter';
import { confirmAction } from '../utils/dialog';
import { showToast } from '../utils/toast';
import { createCachedList } from './cachedList';
import { useConnectivityStore } from './connectivityStore';
import { createMemberStore } from './memberStore';
import { defineOutboxKind } from './outbox';

export const BLOCK_EXPLANATION =
  'You won’t see each other anywhere on Porchlight, and they won’t be told. You can unblock them in Settings.';

export interface MemberReference {
  userId: string;
  /** Null for a deleted member. */
  displayName: string | null;
}

export interface ReportTarget extends MemberReference {
  targetType: ReportTargetType;
  /** The user id of a profile, the key of a photo or the id of a message. */
  targetId: string;
  /** Suppresses the offer to block. */
  isBlocked?: boolean;
}

export interface ReportDraft {
  target: ReportTarget;
  reason: ReportReason | null;
  note: string;
}

interface ReportState {
  /** It outlives the sheet, so that reopening it for the same target restores what was typed. */
  draft: ReportDraft | null;
  isSheetOpen: boolean;
  step: 'form' | 'blockOffer';
}

export const useReportStore = createMemberStore<ReportState>({ draft: null, isSheetOpen: false, step: 'form' });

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

const removalEmitter = createEmitter<{ userId: string; scope: RemovalScope }>();

/**
 * Calls `listener` when a member must leave the screen, possibly more than once. The scope `everywhere` is a block or
 * a suspension. The scope `profile` is a profile under review, whose conversations and room presence remain.
 */
export function onMemberRemoved(listener: (userId: string, scope: RemovalScope) => void): Unsubscribe {
  return removalEmitter.subscribe(({ userId, scope }) => listener(userId, scope));
}

export function getMemberName({ displayName }: Pick<MemberReference, 'displayName'>): string {
  return displayName ?? 'this member';
}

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
  if (isBlocked) removalEmitter.emit({ userId, scope: 'everywhere' });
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

const reportOutbox = defineOutboxKind<{ target: ReportTarget; body: ReportCreate }>({
  kind: 'report',
  isPriority: true,
  getQueueKey: ({ target }) => `report:${target.targetId}`,
  send: ({ body }) => createReport(body),
  onRefused({ id, payload: { target, body } }, error) {
    reportOutbox.discard(id);
    if (hasErrorCode(error, 'already_reported')) {
      showToast('You’ve already reported this.', { tone: 'info', detail: getErrorText(error) });
      return;
    }
    const draft = { target, reason: body.reason, note: body.note ?? '' };
    if (useReportStore.getState().draft?.target.targetId === target.targetId) useReportStore.setState({ draft });
    showToast('Your report wasn’t sent.', {
      tone: 'error',
      detail: getErrorText(error),
      onPress: () => useReportStore.setState({ draft, isSheetOpen: true, step: 'form' }),
    });
  },
});

function changeBlock({ userId, displayName }: MemberReference, isBlocked: boolean): void {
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

export function openReportSheet(target: ReportTarget): void {
  const { draft } = useReportStore.getState();
  const isSameTarget = draft?.target.targetId === target.targetId;
  useReportStore.setState({
    draft: isSameTarget ? { ...draft, target } : { target, reason: null, note: '' },
    isSheetOpen: true,
    step: 'form',
  });
}

export function closeReportSheet(): void {
  useReportStore.setState({ isSheetOpen: false });
}

export function updateReportDraft(changes: Partial<Omit<ReportDraft, 'target'>>): void {
  useReportStore.setState(({ draft }) => ({ draft: draft && { ...draft, ...changes } }));
}

/** Queues the report, thanks the reporter and offers to block the reported member. */
export function submitReport(target: ReportTarget, reason: ReportReason, note: string): void {
  useReportStore.setState({
    draft: { target, reason: null, note: '' },
    isSheetOpen: !target.isBlocked,
    step: target.isBlocked ? 'form' : 'blockOffer',
  });
  reportOutbox.enqueue({ target, body: { targetType: target.targetType, targetId: target.targetId, reason, note } });
  const { isOnline } = useConnectivityStore.getState();
  showToast('Thank you for your report.', {
    detail: isOnline ? 'Our moderators will take a look.' : 'We’ll send it when you’re back online.',
  });
}

export function acceptBlockOffer(member: MemberReference): void {
  closeReportSheet();
  changeBlock(member, true);
}

export function subscribeToSafetyEvents(): void {
  subscribe('member.removed', removalEmitter.emit);
}
