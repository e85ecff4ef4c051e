import { getErrorText } from '../api/errorText';
import type { MatchSummary, ProfileCard, Verdict } from '../api/generated/schema';
import { deleteVerdict, saveVerdict } from '../api/likes';
import { createEmitter } from '../utils/createEmitter';
import { confirmAction } from '../utils/dialog';
import { showToast } from '../utils/toast';
import { announceMatch, matchList, removeMatch } from './matchStore';
import { refreshIfUsed } from './memberLists';
import { defineOutboxKind } from './outbox';

type RatedMember = Pick<ProfileCard, 'userId' | 'displayName'>;

interface VerdictChange extends RatedMember {
  /** Null withdraws the verdict. */
  verdict: Verdict | null;
  /** The match that the withdrawal ends. */
  matchId?: string;
}

const changeEmitter = createEmitter<VerdictChange>();
const refusalEmitter = createEmitter<VerdictChange>();

/** Calls `listener` as soon as the member gives or withdraws a verdict, before the server knows of it. */
export const onVerdictChange = changeEmitter.subscribe;
export const onVerdictRefused = refusalEmitter.subscribe;

const verdictOutbox = defineOutboxKind<VerdictChange>({
  kind: 'verdict',
  getQueueKey: ({ userId }) => `verdict:${userId}`,
  async send({ userId, verdict, matchId }) {
    if (verdict === null) return deleteVerdict(userId, matchId);
    const { match } = await saveVerdict(userId, verdict);
    if (match !== null) announceMatch(match);
  },
  onRefused({ id, payload }, error) {
    verdictOutbox.discard(id);
    refusalEmitter.emit(payload);
    refreshIfUsed(matchList);
    // A pass on a member who has left has the effect that it was meant to have.
    if (payload.verdict === 'not') return;
    const action = payload.verdict === 'hot' ? 'send your like to' : 'take back your choice for';
    showToast(`We couldn’t ${action} ${payload.displayName}.`, { tone: 'error', detail: getErrorText(error) });
  },
});

function changeVerdict(change: VerdictChange): void {
  // A like that was undone offline must never arrive: it would notify the member, and could make a match.
  for (const { id, payload } of verdictOutbox.getEntries()) {
    if (payload.userId === change.userId && payload.verdict !== null) verdictOutbox.discard(id);
  }
  verdictOutbox.enqueue(change);
  changeEmitter.emit(change);
}

/** Returns the latest verdict on each member that the server has not acknowledged. Null is a withdrawal. */
export function getPendingVerdicts(): Map<string, Verdict | null> {
  return new Map(verdictOutbox.getEntries().map(({ payload }) => [payload.userId, payload.verdict]));
}

export function rateMember({ userId, displayName }: RatedMember, verdict: Verdict): void {
  changeVerdict({ userId, displayName, verdict });
}

export function withdrawVerdict({ userId, displayName }: RatedMember): void {
  changeVerdict({ userId, displayName, verdict: null });
}

export async function requestWithdrawal(member: RatedMember): Promise<void> {
  const isConfirmed = await confirmAction({
    title: 'Take back your like?',
    body: `You can like ${member.displayName} again later.`,
    confirmLabel: 'Take it back',
  });
  if (isConfirmed) withdrawVerdict(member);
}

export async function requestUnmatch({ id, profile: { userId, displayName } }: MatchSummary): Promise<void> {
  const isConfirmed = await confirmAction({
    title: `Unmatch with ${displayName}?`,
    body: 'This takes back your like. You can both still read your messages, but neither of you can write until you match again.',
    confirmLabel: 'Unmatch',
    isDestructive: true,
  });
  if (!isConfirmed) return;
  changeVerdict({ userId, displayName, verdict: null, matchId: id });
  removeMatch(userId);
}
