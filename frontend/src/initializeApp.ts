import { setCredentials } from './api/credentials';
import { setServices, type Services } from './services/services';
import { subscribeToDeletionOutcome } from './store/accountDeletion';
import { subscribeToPurchaseRecovery } from './store/billingStore';
import { subscribeToChatroomEvents } from './store/chatroomStore';
import { subscribeToCityEvents } from './store/cityStore';
import { subscribeToCallEvents } from './store/calls/callEvents';
import { subscribeToConnectivity } from './store/connectivityStore';
import { subscribeToConversationEvents } from './store/conversationEvents';
import { subscribeToDiscoverEvents } from './store/discoverStore';
import { subscribeToEntitlementExpiry } from './store/entitlementExpiry';
import { subscribeToGameEvents } from './store/gameStore';
import { subscribeToGiftEvents } from './store/giftStore';
import { subscribeToPhotoEvents } from './store/hiddenPhotoStore';
import { subscribeToLikeEvents } from './store/likesStore';
import { subscribeLocationToResync } from './store/locationStore';
import { subscribeToMatchEvents } from './store/matchStore';
import { subscribeToMemberRemovals } from './store/memberRemoval';
import { subscribeToPushRegistration } from './store/notificationStore';
import { subscribeOutboxToConnectivity } from './store/outbox';
import { subscribeToProfileDetailEvents } from './store/profileDetailStore';
import { subscribeToScamWarnings } from './store/scamWarningStore';
import { subscribeToServerClock } from './store/serverClock';
import { subscribeRevocationsToConnectivity } from './store/sessionRevocation';
import { getToken, pauseSession, refreshMe, restoreSession, subscribeToAccountEvents } from './store/sessionStore';
import { subscribeToSwipeEvents } from './store/swipeStore';

/** Wires the layers together and resumes the stored session. An entry point calls it once, before rendering `App`. */
export function initializeApp(services: Services): Promise<void> {
  setServices(services);
  setCredentials({ getToken, onUnauthorized: () => void pauseSession(), onSuspended: () => void refreshMe() });

  subscribeToConnectivity();
  subscribeOutboxToConnectivity();
  subscribeRevocationsToConnectivity();
  subscribeToAccountEvents();
  subscribeToDeletionOutcome();
  subscribeToDiscoverEvents();
  subscribeToSwipeEvents();
  subscribeToMatchEvents();
  subscribeToLikeEvents();
  subscribeToProfileDetailEvents();
  subscribeToConversationEvents();
  subscribeToCallEvents();
  subscribeToCityEvents();
  subscribeToMemberRemovals();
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
