import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  useBottomSheetTimingConfigs,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBack } from '../hooks/useAndroidBack';
import { useOverlay } from '../hooks/useOverlay';
import { useSheetPresentation } from '../hooks/useSheetPresentation';
import { colors, durationsMs, radii, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { FittedTitle } from './FittedTitle';
import { IconButton } from './IconButton';

export interface SheetProps {
  isOpen: boolean;
  /** Must set `isOpen` to false. Called for the Close button, the backdrop, a downward drag and Android's Back. */
  onClose: () => void;
  /** The heading and the accessible name. */
  title: string;
  subtitle?: string;
  /** Replaces the Close button. */
  headerAction?: ReactNode;
  isHeaderHidden?: boolean;
  tone?: 'light' | 'dark';
  /** Rendered in a portal: only contexts above BottomSheetModalProvider are available. */
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessibilityLabel="Dismiss"
      style={[props.style, styles.backdrop]}
    />
  );
}

/** The default handle is announced as a slider, and has no actions. */
function Handle(): ReactElement {
  return (
    <View style={styles.handle}>
      <View style={styles.handleIndicator} />
    </View>
  );
}

function LightBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, styles.background]} />;
}

function DarkBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <LinearGradient colors={[colors.primary, colors.heading]} style={[style, styles.background]} />;
}

/** A bottom sheet that is as tall as its content, and scrolls when that exceeds the screen. */
export function Sheet({
  isOpen,
  onClose,
  title,
  subtitle,
  headerAction,
  isHeaderHidden = false,
  tone = 'light',
  children,
}: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const animationConfigs = useBottomSheetTimingConfigs({ duration: durationsMs.medium });
  const { modalRef, handleChange, handleDismiss } = useSheetPresentation(isOpen, onClose);
  useAndroidBack(isOpen, onClose);
  useOverlay(isOpen, onClose);

  return (
    <BottomSheetModal
      ref={modalRef}
      onChange={handleChange}
      onDismiss={handleDismiss}
      stackBehavior="push"
      topInset={insets.top + spacing.sm}
      keyboardBlurBehavior="restore"
      animationConfigs={animationConfigs}
      backdropComponent={Backdrop}
      backgroundComponent={tone === 'dark' ? DarkBackground : LightBackground}
      handleComponent={Handle}
      // By default the sheet is a single accessibility element, which hides its controls from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}
        >
          {!isHeaderHidden && (
            <View style={styles.header}>
              <View style={styles.headerText}>
                <FittedTitle variant="heading">{title}</FittedTitle>
                {subtitle !== undefined && (
                  <AppText variant="small" color="textMuted">
                    {subtitle}
                  </AppText>
                )}
              </View>
              {headerAction ?? <IconButton icon="close" label="Close" onPress={onClose} />}
            </View>
          )}
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.backdrop },
  background: {
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  handle: { alignItems: 'center', paddingTop: spacing.sm, paddingBottom: spacing.md },
  handleIndicator: { width: 36, height: 4, borderRadius: radii.full, backgroundColor: colors.border },
  content: { gap: spacing.lg, paddingHorizontal: sizes.sheetGutter },
  header: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  headerText: { flex: 1, gap: spacing.xs },
});
