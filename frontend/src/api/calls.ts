import { request } from './client';
import type { CallInviteEvent, CallPreferences, CallSummary } from './generated/schema';
import { sendAndWait } from './socket';

export function fetchCallPreferences(): Promise<CallPreferences> {
  return request('get', '/me/call-preferences');
}

export function saveCallPreferences(body: CallPreferences): Promise<CallPreferences> {
  return request('put', '/me/call-preferences', { body });
}

export async function sendInvitation(fields: Omit<CallInviteEvent, 'type'>): Promise<CallSummary> {
  const event = { type: 'call.invite', ...fields } as const;
  const response = await sendAndWait(event, 'call.updated', ({ call }) => call.id === fields.clientId);
  return response.call;
}
