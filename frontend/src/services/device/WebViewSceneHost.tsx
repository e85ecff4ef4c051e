import { getSceneHtml } from '@porchlight/scenes/html';
import { useImperativeHandle, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import { colors } from '../../theme';
import type { SceneHostProps } from '../services';

const PAGE_URL = 'about:blank';
// A URL outside the allowlist would open in the system browser, so every URL passes it and is then refused.
const ALL_ORIGINS = ['*'];

export function WebViewSceneHost({ ref, name, onMessage, onTerminate }: SceneHostProps): ReactElement {
  const webViewRef = useRef<WebView>(null);
  const source = useMemo(() => ({ html: getSceneHtml(name), baseUrl: PAGE_URL }), [name]);
  useImperativeHandle(ref, () => ({ postMessage: (data) => webViewRef.current?.postMessage(data) }), []);

  return (
    <WebView
      ref={webViewRef}
      source={source}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={({ url }) => url === PAGE_URL}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onContentProcessDidTerminate={onTerminate}
      onRenderProcessGone={onTerminate}
      scrollEnabled={false}
      bounces={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
      allowsLinkPreview={false}
      automaticallyAdjustContentInsets={false}
      contentInsetAdjustmentBehavior="never"
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: colors.heading },
});
