import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { colors, durationsMs, iconSizes, radii, shadows, sizes, spacing } from '../theme';
import type { ToastGraphic, ToastTone } from '../utils/toast';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { MotionView } from './MotionView';

const TONE_ICONS: Record<ToastTone, IconName> = {
  success: 'checkmark-circle',
  error: 'alert-circle',
  info: 'information-circle',
};

const INSTANT_ANIMATION = { type: 'timing', duration: 0 } as const;

function renderToast(tone: ToastTone, params: ToastConfigParams<ToastGraphic>): ReactElement | null {
  // The library keeps a hidden toast mounted off screen, where screen readers would still reach its text.
  if (!params.isVisible) {
    return null;
  }
  const isError = tone === 'error';
  const { art, icon = TONE_ICONS[tone] } = params.props;
  return (
    <Pressable role="alert" onPress={params.onPress} style={[styles.toast, isError && styles.error]}>
      {art ? (
        <MotionView animation="scaleIn" delayMs={durationsMs.short}>
          <Image source={art} contentFit="contain" aria-hidden style={styles.art} />
        </MotionView>
      ) : (
        <Icon name={icon} size={iconSizes.xl} color={isError ? 'surface' : 'accentOnDark'} />
      )}
      <View style={styles.text}>
        <AppText variant="label" color="surface">
          {params.text1}
        </AppText>
        {params.text2 !== undefined && (
          <AppText variant="small" color="surface">
            {params.text2}
          </AppText>
        )}
      </View>
    </Pressable>
  );
}

const toastConfig: ToastConfig = {
  success: (params) => renderToast('success', params),
  error: (params) => renderToast('error', params),
  info: (params) => renderToast('info', params),
};

/** Renders the toasts of `showToast`. Mount it once, after BottomSheetModalProvider, so that it covers sheets. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  // The offset keeps the header's buttons reachable while a toast is visible.
  return (
    <Toast
      config={toastConfig}
      animationConfig={isMotionReduced ? INSTANT_ANIMATION : undefined}
      topOffset={insets.top + sizes.stackHeader + spacing.sm}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    minHeight: sizes.button,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: sizes.gutter,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.heading,
    ...shadows.raised,
  },
  error: { backgroundColor: colors.danger },
  art: { width: sizes.avatar, height: sizes.avatar },
  text: { flex: 1 },
});
