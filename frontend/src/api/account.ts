import { request } from './client';
import type { Me } from './generated/schema';

/** Fetches the account of `token`, or of the current session. */
export function fetchMe(token?: string): Promise<Me> {
  return request('get', '/me', { token });
}

export function revokeSession(token: string): Promise<void> {
  return request('delete', '/auth/sessions/current', { token });
}
