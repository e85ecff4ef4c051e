import { request } from './client';
import type { MatchPage, ReceivedLikePage, ReceivedVisitPage, Verdict, VerdictResult } from './generated/schema';

export function saveVerdict(userId: string, verdict: Verdict): Promise<VerdictResult> {
  return request('put', '/likes/{userId}', { path: { userId }, body: { verdict } });
}

/** The server refuses to end a match unless `matchId` names it. */
export function deleteVerdict(userId: string, matchId?: string): Promise<void> {
  return request('delete', '/likes/{userId}', { path: { userId }, query: { matchId } });
}

export function fetchReceivedLikes(cursor: string | null): Promise<ReceivedLikePage> {
  return request('get', '/likes/received', { query: { cursor } });
}

export function fetchMatches(cursor: string | null): Promise<MatchPage> {
  return request('get', '/matches', { query: { cursor } });
}

export function fetchUnseenMatches(): Promise<MatchPage> {
  return request('get', '/matches', { query: { isUnseen: true } });
}

export function markMatchSeen(id: string): Promise<void> {
  return request('put', '/matches/{id}/seen', { path: { id } });
}

export function createVisit(visitedId: string): Promise<void> {
  return request('post', '/visits', { body: { visitedId } });
}

export function fetchVisits(cursor: string | null): Promise<ReceivedVisitPage> {
  return request('get', '/visits', { query: { cursor } });
}
