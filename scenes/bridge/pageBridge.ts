import type { LifecycleCommand, LifecycleEvent, SceneCommand, SceneEvent, SceneName } from './protocol';

declare global {
  interface Window {
    ReactNativeWebView: { postMessage(data: string): void };
  }
}

/** Sends `event` to the app. */
export function postEvent<Name extends SceneName = never>(event: SceneEvent<Name> | LifecycleEvent): void {
  window.ReactNativeWebView.postMessage(JSON.stringify(event));
}

/** Calls `listener` with every command that the app sends. */
export function subscribeToCommands<Name extends SceneName = never>(
  listener: (command: SceneCommand<Name> | LifecycleCommand) => void,
): void {
  // Android dispatches the message on `document` and iOS on `window`; the capture phase of `window` sees both once.
  window.addEventListener('message', (event: MessageEvent<string>) => listener(JSON.parse(event.data)), true);
}
