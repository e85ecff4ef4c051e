import {
  NavigationContainerRefContext,
  type NavigationContainerRef,
  type ParamListBase,
} from '@react-navigation/native';
import { use, useEffect } from 'react';

import type { NotificationEvent } from '../../api/generated/schema';
import { subscribe } from '../../api/socket';
import { getServices } from '../../services/services';
import { getCall } from '../../store/calls/callStore';
import { useConnectivityStore } from '../../store/connectivityStore';
import { useMatchSheetStore } from '../../store/matchStore';
import { getOpenConversationUserId } from '../../store/openConversationStore';
import { closeOverlays } from '../../store/overlayStore';
import { navigateToConversation } from '../../utils/memberNavigation';
import { showToast } from '../../utils/toast';
import { NOTIFICATIONS } from './notificationTexts';

type Navigator = NavigationContainerRef<ParamListBase>;
type Notification = Omit<NotificationEvent, 'type'>;

function openNotification(navigator: Navigator, { kind, actorId }: Notification): void {
  // A screen above the call would hide its controls.
  if (getCall() !== null) return;
  closeOverlays();
  if (kind === 'like' || kind === 'match') {
    const params = { segment: kind === 'like' ? 'likesYou' : 'matches' };
    navigator.navigate('Tabs', { screen: 'Likes', params }, { pop: true });
  } else if (actorId === null) {
    navigator.navigate('Tabs', { screen: 'Inbox' }, { pop: true });
  } else {
    navigateToConversation(navigator, actorId);
  }
}

/** Whether the call screen, the Match sheet or the open conversation already tells the member. */
function isAlreadyOnScreen({ kind, actorId }: Notification): boolean {
  if (kind === 'match') return useMatchSheetStore.getState().isOpen;
  return kind === 'incoming_call' || (actorId !== null && actorId === getOpenConversationUserId());
}

function showBanner(navigator: Navigator, notification: Notification): void {
  if (!useConnectivityStore.getState().isAppActive || isAlreadyOnScreen(notification)) return;
  const { kind, actorName } = notification;
  const { icon, getBannerText } = NOTIFICATIONS[kind];
  showToast(getBannerText(actorName ?? 'Someone'), { icon, onPress: () => openNotification(navigator, notification) });
}

/** Shows a banner for each notification, and opens its screen when the member taps the banner or the push. */
export function useNotificationBanners(): void {
  const navigator = use(NavigationContainerRefContext);

  useEffect(() => {
    if (navigator === undefined) return undefined;
    // While the app is open, a notification can arrive both over the socket and as a push.
    const receivedIds = new Set<string>();
    const handleArrival = (notification: Notification) => {
      if (!receivedIds.has(notification.id)) showBanner(navigator, notification);
      receivedIds.add(notification.id);
    };
    const subscriptions = [
      subscribe('notification.new', handleArrival),
      getServices().push.onReceive(({ isOpened, ...fields }) => {
        const notification = { ...fields, actorName: null };
        if (isOpened) {
          openNotification(navigator, notification);
        } else {
          handleArrival(notification);
        }
      }),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [navigator]);
}
