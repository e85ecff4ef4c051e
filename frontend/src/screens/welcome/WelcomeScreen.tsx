import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { useLinkingURL } from 'expo-linking';
import { useEffect, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import welcomeArt from '../../../assets/brand/welcome.webp';
import { AppText } from '../../components/AppText';
import { LightStatusBar } from '../../components/LightStatusBar';
import { handleSignInRedirect } from '../../store/signInStore';
import { colors, radii, sizes, spacing, withOpacity } from '../../theme';
import { Logo } from './Logo';
import { SignInButtons } from './SignInButtons';

const LOGO_SIZE = 60;
const LOGO_DISC_SIZE = 72;
const MIN_ART_HEIGHT = 280;
const MIN_TALL_WINDOW_HEIGHT = 700;
/** Keeps the title legible when a short screen crops the sky. */
const TITLE_SHADE = [withOpacity(colors.heading, 0.35), withOpacity(colors.heading, 0)] as const;

export function WelcomeScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const titleOffset = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT ? spacing.xxxl : 0;
  const linkingUrl = useLinkingURL();

  // On Android the redirect can arrive only as a link, also after the system has restarted the app.
  useEffect(() => {
    if (linkingUrl !== null) void handleSignInRedirect(linkingUrl);
  }, [linkingUrl]);

  return (
    <ScrollView bounces={false} style={styles.screen} contentContainerStyle={styles.content}>
      <LightStatusBar />
      <View style={styles.hero}>
        <Image source={welcomeArt} contentFit="cover" style={StyleSheet.absoluteFill} aria-hidden />
        <LinearGradient colors={TITLE_SHADE} style={[styles.title, { paddingTop: insets.top + titleOffset }]}>
          <AppText variant="display" role="heading" color="accentOnDark" align="center" maxFontSizeMultiplier={1}>
            Porchlight
          </AppText>
          <AppText color="surface" align="center">
            Meet someone who shares your values.
          </AppText>
        </LinearGradient>
      </View>
      <View style={[styles.panel, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}>
        <View style={styles.logo}>
          <Logo size={LOGO_SIZE} />
        </View>
        <AppText variant="overline" align="center" style={styles.audience}>
          Conservative singles, 18 and over
        </AppText>
        <SignInButtons />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1 },
  hero: { flexGrow: 1, minHeight: MIN_ART_HEIGHT, backgroundColor: colors.heading },
  title: { gap: spacing.xs, paddingHorizontal: sizes.gutter, paddingBottom: spacing.xxxl },
  panel: {
    marginTop: -radii.xl,
    paddingHorizontal: sizes.sheetGutter,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.background,
  },
  logo: {
    width: LOGO_DISC_SIZE,
    height: LOGO_DISC_SIZE,
    marginTop: -spacing.xxxl,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.background,
  },
  audience: { marginTop: spacing.xs, marginBottom: spacing.xl },
});
