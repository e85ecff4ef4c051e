import { setCredentials } from './api/credentials';
import { setServices, type Services } from './services/services';
import { subscribeToPurchaseRecovery } from './store/billingStore';
import { subscribeToChatroomEvents } from './store/chatroomStore';
import { subscribeToCityEvents } from './store/cityStore';
import { subscribeToCallEvents } from './store/calls/callEvents';
import { subscribeToConnectivity } from './store/connectivityStore';
import { subscribeToConversationEvents } from './store/conversationEvents';
import { subscribeToEntitlementExpiry } from './store/entitlementExpiry';
import { subscribeToGameEvents } from './store/gameStore';
import { subscribeToGiftEvents } from './store/giftStore';
import { subscribeToPhotoEvents } from './store/hiddenPhotoStore';
import { subscribeLocationToResync } from './store/locationStore';
import { subscribeToPushRegistration } from './store/notificationStore';
import { subscribeOutboxToConnectivity } from './store/outbox';
import { subscribeToSafetyEvents } from './store/safetyStore';
import { subscribeToScamWarnings } from './store/scamWarningStore';
import { subscribeToServerClock } from './store/serverClock';
import { getToken, pauseSession, refreshMe, restoreSession, subscribeToAccountEvents } from './store/sessionStore';

/** Wires the layers together and resumes the stored session. An entry point calls it once, before rendering `App`. */
export function initializeApp(services: Services): Promise<void> {
  setServices(services);
  setCredentials({ getToken, onUnauthorized: () => void pauseSession(), onSuspended: () => void refreshMe() });

  subscribeToConnectivity();
  subscribeOutboxToConnectivity();
  subscribeToAccountEvents();
  subscribeToConversationEvents();
  subscribeToCallEvents();
  subscribeToCityEvents();
  subscribeToSafetyEvents();
  subscribeToScamWarnings();
  subscribeToChatroomEvents();
  subscribeToGameEvents();
  subscribeToPhotoEvents();
  subscribeLocationToResync();
  subscribeToServerClock();
  subscribeToEntitlementExpiry();
  subscribeToPurchaseRecovery();
  subscribeToGiftEvents();
  subscribeToPushRegistration();

  return restoreSession();
}
