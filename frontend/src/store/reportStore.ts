import { hasErrorCode } from '../api/ApiError';
import { getErrorText } from '../api/errorText';
import type { ReportCreate, ReportReason, ReportTargetType } from '../api/generated/schema';
import { createReport } from '../api/safety';
import type { MemberReference } from '../utils/memberName';
import { showToast } from '../utils/toast';
import { changeBlock } from './blockStore';
import { useConnectivityStore } from './connectivityStore';
import { createMemberStore } from './memberStore';
import { defineOutboxKind } from './outbox';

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

export function openReportSheet(target: ReportTarget): void {
  const { draft } = useReportStore.getState();
  const isSameTarget = draft?.target.targetId === target.targetId;
  useReportStore.setState({
    draft: isSameTarget ? { ...draft, target } : { target, reason: null, note: '' },
    isSheetOpen: true,
    step: 'form',
  });
}

export function reportProfile({ userId, displayName }: MemberReference): void {
  openReportSheet({ targetType: 'profile', targetId: userId, userId, displayName });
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
