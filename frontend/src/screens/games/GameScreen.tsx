import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';

import type { Game } from '../../api/generated/schema';
import { LightStatusBar } from '../../components/LightStatusBar';
import { SceneView, type SceneViewHandle } from '../../components/SceneView';
import { Screen } from '../../components/Screen';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import type { StackScreenProps } from '../../navigation/routes';
import { useConnectivityStore } from '../../store/connectivityStore';
import { useIsOverlayOpen } from '../../store/overlayStore';
import { GameHud } from './GameHud';
import { GameMenu } from './GameMenu';
import { useGameRun } from './useGameRun';

export function GameScreen({ navigation, route }: StackScreenProps<'Game'>): ReactElement {
  const { game } = route.params;
  const sceneRef = useRef<SceneViewHandle<Game>>(null);
  const [isSceneReady, setIsSceneReady] = useState(false);
  const controls = useGameRun(game, (command) => sceneRef.current?.postCommand(command));
  const isPlaying = controls.run?.status === 'playing';

  const isAppActive = useConnectivityStore((state) => state.isAppActive);
  const isCovered = useIsOverlayOpen();
  const isOnScreen = useIsFocused() && isAppActive && !isCovered;
  const pause = useEffectEvent(controls.pause);
  useEffect(() => {
    if (isPlaying && !isOnScreen) pause();
  }, [isPlaying, isOnScreen]);
  useAndroidBack(isPlaying, controls.pause);

  const finish = useEffectEvent(controls.finish);
  useEffect(() => navigation.addListener('beforeRemove', () => finish()), [navigation]);

  function handleSceneStop(): void {
    setIsSceneReady(false);
    // The run is lost with the page, but its score so far counts.
    controls.finish();
  }

  return (
    <Screen edges={[]}>
      <LightStatusBar />
      <SceneView
        name={game}
        ref={sceneRef}
        onReady={() => setIsSceneReady(true)}
        onStop={handleSceneStop}
        onEvent={controls.handleSceneEvent}
      />
      <GameHud run={controls.run} onBack={() => navigation.goBack()} onPause={controls.pause} />
      {isSceneReady && <GameMenu game={game} controls={controls} />}
    </Screen>
  );
}
