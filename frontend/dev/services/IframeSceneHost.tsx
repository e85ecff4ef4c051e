import { getSceneHtml } from '@porchlight/scenes/html';
import { useEffect, useImperativeHandle, useMemo, useRef, type ReactElement } from 'react';

import type { SceneHostProps } from '../../src/services/services';

/** Supplies the global that react-native-webview injects on a phone. */
const BRIDGE_SCRIPT = `<script>window.ReactNativeWebView = { postMessage: (data) => parent.postMessage(data, '*') };</script>`;
const FRAME_STYLE = { width: '100%', height: '100%', border: 0 };

export function IframeSceneHost({ ref, name, onMessage }: SceneHostProps): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const html = useMemo(() => getSceneHtml(name).replace('</head>', `${BRIDGE_SCRIPT}</head>`), [name]);
  // A sandboxed frame has an opaque origin, which only '*' addresses.
  useImperativeHandle(
    ref,
    () => ({ postMessage: (data) => frameRef.current?.contentWindow?.postMessage(data, '*') }),
    [],
  );

  useEffect(() => {
    function handleMessage(event: MessageEvent<string>): void {
      if (event.source === frameRef.current?.contentWindow) onMessage(event.data);
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  return <iframe ref={frameRef} title="3D scene" sandbox="allow-scripts" srcDoc={html} style={FRAME_STYLE} />;
}
