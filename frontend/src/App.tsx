import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { CameraHost } from './components/camera/CameraHost';
import { DialogHost } from './components/DialogHost';
import { ToastHost } from './components/ToastHost';
import { navigationTheme } from './navigation/navigationTheme';
import { RootNavigator } from './navigation/RootNavigator';
import { ErrorBoundary } from './screens/startup/ErrorBoundary';
import { getServices } from './services/services';
import { useSessionStore } from './store/sessionStore';
import { colors, fontAssets } from './theme';

void SplashScreen.preventAutoHideAsync();

export function App(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const { status, token } = useSessionStore();
  const isReady = (areFontsLoaded || fontError !== null) && status !== 'restoring';
  const { SafeAreaProvider } = getServices();

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar style="dark" />
          {/* The key unmounts every screen and sheet of a session in the render that ends it. */}
          <ErrorBoundary key={token}>
            <NavigationContainer theme={navigationTheme}>
              <BottomSheetModalProvider>
                <RootNavigator />
              </BottomSheetModalProvider>
            </NavigationContainer>
          </ErrorBoundary>
          <CameraHost />
          <DialogHost />
          <ToastHost />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
