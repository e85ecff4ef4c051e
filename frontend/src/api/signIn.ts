import { getServices } from '../services/services';
import { request } from './client';
import type { NewSession, Provider } from './generated/schema';

export async function fetchProviders(): Promise<Provider[]> {
  return (await request('get', '/auth/providers')).providers;
}

export function getAuthorizationEndpoint(provider: Provider): string {
  return `${getServices().apiUrl}/auth/${provider}/authorize`;
}

export function createSession(code: string, codeVerifier: string): Promise<NewSession> {
  return request('post', '/auth/sessions', { body: { code, codeVerifier } });
}
