import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext, type EdgeInsets } from 'react-native-safe-area-context';

const NOTCH_INSETS: EdgeInsets = { top: 47, bottom: 34, left: 0, right: 0 };
const HOME_BUTTON_INSETS: EdgeInsets = { top: 20, bottom: 0, left: 0, right: 0 };
const MAX_HOME_BUTTON_PHONE_HEIGHT = 736;

/** Reports the size of the phone frame, and the insets that a phone of that height has. */
export function PreviewSafeAreaProvider({ children }: PropsWithChildren): ReactElement {
  const [frame, setFrame] = useState<LayoutRectangle | null>(null);
  return (
    <View style={styles.container} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
      {frame && (
        <SafeAreaFrameContext value={frame}>
          <SafeAreaInsetsContext
            value={frame.height > MAX_HOME_BUTTON_PHONE_HEIGHT ? NOTCH_INSETS : HOME_BUTTON_INSETS}
          >
            {children}
          </SafeAreaInsetsContext>
        </SafeAreaFrameContext>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
