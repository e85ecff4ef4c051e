import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors, sizes, spacing, stateStyles } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface OfflineBannerProps {
  title?: string;
  detail?: string;
  /** Adds a "Try again" button. */
  onRetry?: () => void;
}

export function OfflineBanner({
  title = 'Offline.',
  detail = 'Showing what we saved earlier.',
  onRetry,
}: OfflineBannerProps): ReactElement {
  return (
    <View role="status" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-offline-outline" />
      <AppText variant="small" color="heading" style={styles.text}>
        <AppText variant="smallStrong" color="heading">
          {title}
        </AppText>
        {` ${detail}`}
      </AppText>
      {onRetry && (
        <Pressable
          role="button"
          onPress={() => onRetry()}
          style={({ pressed }) => [styles.retry, pressed && stateStyles.pressed]}
        >
          <AppText variant="smallStrong" color="primaryPressed">
            Try again
          </AppText>
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.offlineBanner,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: sizes.gutter,
    backgroundColor: colors.border,
  },
  text: { flexShrink: 1, paddingVertical: spacing.xs },
  retry: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
