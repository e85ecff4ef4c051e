import type { NotificationKind } from '../api/generated/schema';
import { fetchNotificationSettings, putNotificationToggle, putPushToken } from '../api/notifications';
import { getServices } from '../services/services';
import { createCachedValue } from './cachedValue';
import { onResync } from './connectivityStore';
import { createMemberStore } from './memberStore';
import { getToken } from './sessionStore';

interface PushRegistration {
  /** The session that the server holds this device's push token for. */
  sessionToken: string | null;
  isUnavailable: boolean;
}

export const notificationSettings = createCachedValue('notificationSettings', fetchNotificationSettings);

export const usePushStore = createMemberStore<PushRegistration>({ sessionToken: null, isUnavailable: false });

export async function setNotificationEnabled(kind: NotificationKind, isEnabled: boolean): Promise<void> {
  notificationSettings.setValue(await putNotificationToggle(kind, isEnabled));
}

async function registerForPush(): Promise<void> {
  const sessionToken = getToken();
  if (sessionToken === usePushStore.getState().sessionToken) return;
  const pushToken = await getServices().push.register();
  if (sessionToken !== getToken()) return;
  if (pushToken !== null) await putPushToken(pushToken);
  usePushStore.setState({ sessionToken: pushToken === null ? null : sessionToken, isUnavailable: pushToken === null });
}

/** Registers once for each session. A failure, or a denied permission, is tried again on the next resync. */
export function subscribeToPushRegistration(): void {
  onResync(() => void registerForPush().catch(() => usePushStore.setState({ isUnavailable: true })));
}
