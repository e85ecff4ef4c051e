import { Image } from 'expo-image';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { App } from '../src/App';
import { emptyStateArt } from '../src/components/emptyStateArt';
import { initializeApp } from '../src/initializeApp';
import { colors, radii, shadows, spacing } from '../src/theme';
import { DevMenu } from './menu/DevMenu';
import { DevMenuButton } from './preview/DevMenuButton';
import './preview/preview.css';
import { createBrowserServices } from './services/createBrowserServices';

const PHONE_WIDTH = 390;
const PHONE_HEIGHT = 844;
const MENU_WIDTH = 320;
const MIN_FRAMED_WINDOW_WIDTH = PHONE_WIDTH + MENU_WIDTH + 3 * spacing.xxxl;

// The sign-in pop-up ends on this page: it posts its result to the opener, which closes it.
maybeCompleteAuthSession();
void initializeApp(createBrowserServices());

/** A wide window shows the app in a phone frame beside the dev menu. A narrow window is the phone. */
export default function PreviewApp(): ReactElement {
  const isFramed = useWindowDimensions().width >= MIN_FRAMED_WINDOW_WIDTH;
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <View style={[styles.page, isFramed && styles.framedPage]}>
      {/* A phone bundles this image. A browser must fetch it while it is still online. */}
      <Image source={emptyStateArt.offline} aria-hidden style={styles.preloadedImage} />
      {isFramed && <View style={styles.spacer} />}
      <View style={isFramed ? styles.frame : styles.fullScreen}>
        <App />
      </View>
      {isFramed && (
        <View style={styles.sideMenu}>
          <DevMenu />
        </View>
      )}
      {!isFramed && <DevMenuButton onPress={() => setIsMenuOpen(true)} />}
      {!isFramed && isMenuOpen && (
        <View style={StyleSheet.absoluteFill}>
          <DevMenu onClose={() => setIsMenuOpen(false)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, flexDirection: 'row', backgroundColor: colors.border },
  framedPage: { alignItems: 'center', justifyContent: 'center', gap: spacing.xxxl, padding: spacing.lg },
  // Balances the menu, so that the phone is centered under dialogs, which a browser centers in the window.
  spacer: { flexBasis: MENU_WIDTH, flexShrink: 1 },
  preloadedImage: { position: 'absolute', width: 1, height: 1, opacity: 0 },
  fullScreen: { flex: 1, overflow: 'hidden' },
  frame: {
    width: PHONE_WIDTH,
    height: '100%',
    maxHeight: PHONE_HEIGHT,
    overflow: 'hidden',
    borderRadius: 44,
    outlineWidth: spacing.sm,
    outlineStyle: 'solid',
    outlineColor: colors.heading,
    ...shadows.raised,
  },
  sideMenu: { width: MENU_WIDTH, height: '100%', maxHeight: PHONE_HEIGHT, overflow: 'hidden', borderRadius: radii.xl },
});
