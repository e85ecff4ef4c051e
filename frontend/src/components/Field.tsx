import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { AppText } from './AppText';
import { FieldError } from './FieldError';

interface FieldProps {
  label: string;
  isOptional?: boolean;
  counter?: { count: number; maxCount: number };
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** Lays out a form control with its label, counter, hint and error. */
export function Field({ label, isOptional, counter, hint, error, children }: FieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <AppText variant="label" style={styles.label}>
          {label}
          {isOptional && (
            <AppText variant="bubble" color="textMuted">
              {' (optional)'}
            </AppText>
          )}
        </AppText>
        {counter && (
          <AppText variant="caption" color={counter.count > counter.maxCount ? 'danger' : 'textMuted'}>
            {`${counter.count} / ${counter.maxCount}`}
          </AppText>
        )}
      </View>
      {children}
      <FieldError message={error} />
      {!error && hint !== undefined && (
        <AppText variant="small" color="textMuted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
