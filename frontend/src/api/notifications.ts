import { request } from './client';
import type { NotificationKind, NotificationSettings } from './generated/schema';

export function fetchNotificationSettings(): Promise<NotificationSettings> {
  return request('get', '/me/notifications');
}

export function putNotificationToggle(kind: NotificationKind, isEnabled: boolean): Promise<NotificationSettings> {
  return request('put', '/me/notifications/{kind}', { path: { kind }, body: { isEnabled } });
}

export function putPushToken(token: string): Promise<void> {
  return request('put', '/me/push-token', { body: { token } });
}
