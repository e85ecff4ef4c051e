import { registerDevMenuItems } from 'expo-dev-client';
import { useEffect, useState, type ReactElement } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { App } from '../src/App';
import { initializeApp } from '../src/initializeApp';
import { startCrashReports } from '../src/services/device/crashReports';
import { colors } from '../src/theme';
import { DevMenu } from './menu/DevMenu';
import { createPhoneServices } from './services/createPhoneServices';

startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN);
void initializeApp(createPhoneServices());

/** The menu opens from Expo's developer menu, so that it covers no control of the app. */
export default function PhoneApp(): ReactElement {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const closeMenu = () => setIsMenuOpen(false);

  useEffect(() => {
    void registerDevMenuItems([
      { name: 'Porchlight dev menu', shouldCollapse: true, callback: () => setIsMenuOpen(true) },
    ]);
  }, []);

  return (
    <>
      <App />
      <Modal visible={isMenuOpen} animationType="slide" presentationStyle="pageSheet" onRequestClose={closeMenu}>
        <SafeAreaProvider>
          <SafeAreaView style={styles.menu}>
            <DevMenu onClose={closeMenu} />
          </SafeAreaView>
        </SafeAreaProvider>
      </Modal>
    </>
  );
}

const styles = StyleSheet.create({
  menu: { flex: 1, backgroundColor: colors.surface },
});
