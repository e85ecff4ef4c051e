import type {
  LifecycleCommand,
  LifecycleEvent,
  SceneCommand,
  SceneEvent,
  SceneName,
} from '@porchlight/scenes/protocol';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useImperativeHandle, useRef, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { getServices, type SceneHostHandle } from '../services/services';
import { colors } from '../theme';
import { EmptyState } from './EmptyState';

/** A page that stops this many times within `CRASH_WINDOW_MS` is reloaded only on request. */
const MAX_CRASH_COUNT = 3;
const CRASH_WINDOW_MS = 60_000;

export interface SceneViewHandle<Name extends SceneName> {
  /** A command that precedes `onReady` is lost. */
  postCommand(command: SceneCommand<Name>): void;
}

interface SceneViewProps<Name extends SceneName> {
  ref?: Ref<SceneViewHandle<Name>>;
  name: Name;
  /** Called after every load. A page that reloads after a lost WebGL context has none of its earlier state. */
  onReady(): void;
  /** Called when the page stops, before it reloads or shows its failure. */
  onStop?(): void;
  onEvent(event: SceneEvent<Name>): void;
  /** Replaces the spinner that covers the page while it loads. */
  loadingContent?: ReactNode;
}

/** Fills its parent with a three.js page, which is paused while the screen does not have focus. */
export function SceneView<Name extends SceneName>({
  ref,
  name,
  onReady,
  onStop,
  onEvent,
  loadingContent,
}: SceneViewProps<Name>): ReactElement {
  const { SceneHost } = getServices();
  const hostRef = useRef<SceneHostHandle>(null);
  const crashTimesRef = useRef<number[]>([]);
  const [status, setStatus] = useState<'loading' | 'ready' | 'failed'>('loading');
  const [loadCount, setLoadCount] = useState(0);
  const isFocused = useIsFocused();

  useImperativeHandle(
    ref,
    () => ({ postCommand: (command) => hostRef.current?.postMessage(JSON.stringify(command)) }),
    [],
  );

  useEffect(() => {
    const command: LifecycleCommand = { type: 'scene.visibility', isVisible: isFocused };
    if (status === 'ready') hostRef.current?.postMessage(JSON.stringify(command));
  }, [status, isFocused]);

  function reloadPage(): void {
    setStatus('loading');
    setLoadCount((count) => count + 1);
  }

  function handleCrash(): void {
    const now = Date.now();
    crashTimesRef.current = [...crashTimesRef.current.filter((time) => now - time < CRASH_WINDOW_MS), now];
    onStop?.();
    if (crashTimesRef.current.length < MAX_CRASH_COUNT) {
      reloadPage();
    } else {
      setStatus('failed');
    }
  }

  function handleMessage(data: string): void {
    const event: SceneEvent<Name> | LifecycleEvent = JSON.parse(data);
    switch (event.type) {
      case 'scene.ready':
        setStatus('ready');
        onReady();
        break;
      case 'scene.context_lost':
        handleCrash();
        break;
      case 'scene.failed':
        console.warn(`scene ${name} failed: ${event.message}`);
        handleCrash();
        break;
      default:
        onEvent(event);
    }
  }

  if (status === 'failed') {
    return (
      <View style={[StyleSheet.absoluteFill, styles.failure]}>
        <EmptyState
          art="error"
          title="The scene won’t load"
          body="Closing other apps can help. Then give it another try."
          action={{ label: 'Try again', onPress: reloadPage }}
        />
      </View>
    );
  }
  return (
    <View style={StyleSheet.absoluteFill}>
      <SceneHost key={loadCount} ref={hostRef} name={name} onMessage={handleMessage} onTerminate={handleCrash} />
      {status === 'loading' && (
        <View style={[StyleSheet.absoluteFill, styles.loading]}>
          {loadingContent ?? <ActivityIndicator size="large" color={colors.accentOnDark} aria-label="Loading" />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  loading: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.heading },
  failure: { backgroundColor: colors.background },
});
