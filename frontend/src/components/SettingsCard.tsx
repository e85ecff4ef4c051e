import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { DividedList } from './DividedList';

interface SettingsCardProps {
  title?: string;
  /** SettingsRow and SwitchRow elements, at any depth. */
  children: ReactNode;
}

export function SettingsCard({ title, children }: SettingsCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      {title !== undefined && (
        <AppText variant="overline" role="heading" style={styles.title}>
          {title}
        </AppText>
      )}
      <DividedList>{children}</DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
  title: { paddingTop: spacing.md, paddingBottom: spacing.xs },
});
