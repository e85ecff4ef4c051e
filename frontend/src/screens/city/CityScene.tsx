import type { CityEvent } from '@porchlight/scenes/city/protocol';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';

import type { CityLocation } from '../../api/generated/schema';
import { Button } from '../../components/Button';
import { SenderMenu } from '../../components/chat/SenderMenu';
import { KeyboardAvoider } from '../../components/KeyboardAvoider';
import { SceneView, type SceneViewHandle } from '../../components/SceneView';
import { Screen } from '../../components/Screen';
import { moveViewer, onSceneCommand, replaySceneState, useCityStore, type RecentBubble } from '../../store/cityStore';
import { shadows, sizes } from '../../theme';
import { navigateToProfile } from '../../utils/memberNavigation';
import { CityComposer } from './CityComposer';
import { CityCover } from './CityCover';
import { CityHeader } from './CityHeader';
import { NearbySheet } from './NearbySheet';

/** Reads each new bubble aloud when a screen reader is on. */
function subscribeToAnnouncements(): () => void {
  return useCityStore.subscribe(({ recentBubbles: [bubble] }, previous) => {
    if (bubble !== undefined && !previous.recentBubbles.includes(bubble)) {
      AccessibilityInfo.announceForAccessibility(`${bubble.sender.displayName} said: ${bubble.body}`);
    }
  });
}

export function CityScene({ location }: { location: CityLocation }): ReactElement {
  const navigation = useNavigation();
  const sceneRef = useRef<SceneViewHandle<'city'>>(null);
  const nearbyCount = useCityStore((state) => state.nearbyMembers.length);
  const [isAwaitingFirstFrame, setIsAwaitingFirstFrame] = useState(false);
  const [openSheet, setOpenSheet] = useState<'nearby' | 'bubble' | null>(null);
  const [selectedBubble, setSelectedBubble] = useState<RecentBubble | null>(null);

  useEffect(() => onSceneCommand((command) => sceneRef.current?.postCommand(command)), []);
  useFocusEffect(useCallback(() => subscribeToAnnouncements(), []));

  function handleReady(): void {
    setIsAwaitingFirstFrame(true);
    replaySceneState();
  }

  function openBubbleMenu(bubbleId: string): void {
    const bubble = useCityStore.getState().recentBubbles.find((candidate) => candidate.bubbleId === bubbleId);
    // The viewer's own bubbles are not listed and have no menu.
    if (bubble === undefined) return;
    setSelectedBubble(bubble);
    setOpenSheet('bubble');
  }

  function closeSheet(sheet: 'nearby' | 'bubble'): void {
    setOpenSheet((current) => (current === sheet ? null : current));
  }

  function handleEvent(event: CityEvent): void {
    // A touch inside the WebView does not blur the composer by itself.
    if (event.type !== 'entered') Keyboard.dismiss();
    switch (event.type) {
      case 'entered':
        return setIsAwaitingFirstFrame(false);
      case 'moved':
        return moveViewer(event.position);
      case 'member_pressed':
        return navigateToProfile(navigation, event.userId);
      case 'bubble_pressed':
        return openBubbleMenu(event.bubbleId);
      case 'kiosk_pressed':
        return navigation.navigate('Game', { game: event.game });
    }
  }

  return (
    <Screen edges={[]}>
      <KeyboardAvoider>
        <View style={styles.scene}>
          <SceneView
            ref={sceneRef}
            name="city"
            onReady={handleReady}
            onStop={() => setIsAwaitingFirstFrame(false)}
            onEvent={handleEvent}
            loadingContent={<CityCover location={location} />}
          />
          {isAwaitingFirstFrame && <CityCover location={location} />}
          <CityHeader location={location} />
          <Button
            label={nearbyCount > 0 ? `Nearby · ${nearbyCount}` : 'Nearby'}
            icon="people-outline"
            variant="light"
            size="compact"
            onPress={() => {
              Keyboard.dismiss();
              setOpenSheet('nearby');
            }}
            style={styles.nearbyButton}
          />
        </View>
        <CityComposer />
      </KeyboardAvoider>
      <NearbySheet isOpen={openSheet === 'nearby'} onClose={() => closeSheet('nearby')} onEvent={handleEvent} />
      {selectedBubble && (
        <SenderMenu
          targetType="cityBubble"
          targetId={selectedBubble.bubbleId}
          body={selectedBubble.body}
          senderId={selectedBubble.sender.userId}
          profile={selectedBubble.sender}
          isOpen={openSheet === 'bubble'}
          onClose={() => closeSheet('bubble')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  nearbyButton: { position: 'absolute', right: sizes.gutter, bottom: sizes.gutter, ...shadows.raised },
});
