import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { iconSizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface FieldErrorProps {
  message?: string | null;
}

export function FieldError({ message }: FieldErrorProps): ReactElement | null {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  if (!message) {
    return null;
  }
  return (
    <View role="alert" accessible style={styles.row}>
      <Icon name="alert-circle-outline" size={iconSizes.md} color="danger" />
      <AppText variant="smallStrong" color="danger" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  message: { flex: 1 },
});
