import type { LifecycleEvent, SceneCommand, SceneEvent, SceneName } from '@porchlight/scenes/protocol';
import { act } from '@testing-library/react-native/pure';
import { useEffect, useImperativeHandle } from 'react';

import type { SceneHostProps } from '../services/services';

type HostCallbacks = Pick<SceneHostProps, 'onMessage' | 'onTerminate'>;

let hostProps: HostCallbacks | null = null;
let commands: SceneCommand<SceneName>[] = [];

export function FakeSceneHost({ ref, onMessage, onTerminate }: SceneHostProps): null {
  useImperativeHandle(ref, () => ({ postMessage: (data) => void commands.push(JSON.parse(data)) }), []);
  useEffect(() => {
    hostProps = { onMessage, onTerminate };
    return () => {
      hostProps = null;
    };
  }, [onMessage, onTerminate]);
  useEffect(
    () => () => {
      commands = [];
    },
    [],
  );
  return null;
}

function getHostProps(): HostCallbacks {
  if (hostProps === null) throw new Error('no SceneView is mounted');
  return hostProps;
}

/** The page of the mounted `SceneView`. Emit `scene.ready` first, as a real page does. */
export const fakeScene = {
  isMounted: (): boolean => hostProps !== null,
  /** Returns what the app has sent since the page loaded. */
  getCommands: (): SceneCommand<SceneName>[] => commands,
  emit: (event: SceneEvent<SceneName> | LifecycleEvent): Promise<void> =>
    act(async () => getHostProps().onMessage(JSON.stringify(event))),
  terminate: (): Promise<void> => act(async () => getHostProps().onTerminate()),
};
