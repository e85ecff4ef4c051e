import { request } from './client';
import type { Me, PrivacyUpdate } from './generated/schema';

export function putPrivacy(body: PrivacyUpdate): Promise<Me> {
  return request('put', '/me/privacy', { body });
}
