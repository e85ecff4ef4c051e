import type { ReactElement } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';

import { useOverlay } from '../hooks/useOverlay';
import { colors, radii, shadows, spacing } from '../theme';
import { closeDialog, useDialogStore } from '../utils/dialog';
import { AppText } from './AppText';
import { Button } from './Button';
import { FittedTitle } from './FittedTitle';
import { MotionView } from './MotionView';

const DIALOG_MAX_WIDTH = 340;

/** Renders the dialog that `confirmAction` requests. Mount it once, at the root. */
export function DialogHost(): ReactElement | null {
  const request = useDialogStore((state) => state.request);
  useOverlay(request !== null, closeDialog);
  if (!request) {
    return null;
  }
  const { title, body, confirmLabel, cancelLabel = 'Cancel', isDestructive } = request;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={() => closeDialog()}>
      <ScrollView style={styles.backdrop} contentContainerStyle={styles.backdropContent} bounces={false}>
        <MotionView
          animation="slideUp"
          role="alertdialog"
          aria-label={title}
          onAccessibilityEscape={() => closeDialog()}
          style={styles.dialog}
        >
          <FittedTitle variant="heading" align="center">
            {title}
          </FittedTitle>
          {body !== undefined && (
            <AppText color="textMuted" align="center">
              {body}
            </AppText>
          )}
          <View style={styles.actions}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={() => closeDialog(true)}
            />
            {cancelLabel !== null && <Button label={cancelLabel} variant="secondary" onPress={() => closeDialog()} />}
          </View>
        </MotionView>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.backdrop },
  backdropContent: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xxl },
  dialog: {
    width: '100%',
    maxWidth: DIALOG_MAX_WIDTH,
    gap: spacing.sm,
    padding: spacing.xxl,
    borderRadius: radii.xl,
    backgroundColor: colors.surface,
    ...shadows.raised,
  },
  actions: { gap: spacing.sm, marginTop: spacing.lg },
});
