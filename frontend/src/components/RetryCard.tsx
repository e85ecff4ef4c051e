import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';

interface RetryCardProps {
  title: string;
  onRetry: () => unknown;
}

/** Stands in for one section of a screen that failed to load. */
export function RetryCard({ title, onRetry }: RetryCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <AppText variant="small" color="textMuted" style={styles.title}>
        {title}
      </AppText>
      <Button label="Try again" variant="tint" size="compact" onPress={() => void onRetry()} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
