import { request } from './client';
import type { BlockedMemberPage, RecentSenderPage, ReportCreate, ScamWarningPage } from './generated/schema';

export function blockMember(userId: string): Promise<void> {
  return request('put', '/blocks/{userId}', { path: { userId } });
}

export function unblockMember(userId: string): Promise<void> {
  return request('delete', '/blocks/{userId}', { path: { userId } });
}

export function fetchBlockedMembers(cursor: string | null): Promise<BlockedMemberPage> {
  return request('get', '/blocks', { query: { cursor } });
}

export function fetchRecentSenders(cursor: string | null): Promise<RecentSenderPage> {
  return request('get', '/recent-senders', { query: { cursor } });
}

export async function createReport(body: ReportCreate): Promise<void> {
  await request('post', '/reports', { body });
}

export function fetchScamWarnings(): Promise<ScamWarningPage> {
  return request('get', '/scam-warnings');
}

export function deleteScamWarning(id: string): Promise<void> {
  return request('delete', '/scam-warnings/{id}', { path: { id } });
}
