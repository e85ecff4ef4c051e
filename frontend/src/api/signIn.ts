import { getServices } from '../services/services';
import { request } from './client';
import type { NewSession, Provider } from './generated/schema';

export async function fetchProviders(): Promise<Provider[]> {
  // Welcome asks while the previous session is still being cleared.
  return (await request('get', '/auth/providers', { outlivesSession: true })).providers;
}

export function getAuthorizationEndpoint(provider: Provider): string {
  return `${getServices().apiUrl}/auth/${provider}/authorize`;
}

export function createSession(code: string, codeVerifier: string): Promise<NewSession> {
  return request('post', '/auth/sessions', { body: { code, codeVerifier } });
}
