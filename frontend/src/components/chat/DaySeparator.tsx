import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { formatDay } from '../../utils/dates';
import { AppText } from '../AppText';

export function DaySeparator({ timestamp }: { timestamp: string }): ReactElement {
  return (
    <AppText variant="overline" color="textMuted" align="center" style={styles.separator}>
      {formatDay(timestamp)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  separator: { paddingTop: spacing.md, paddingBottom: spacing.xs },
});
