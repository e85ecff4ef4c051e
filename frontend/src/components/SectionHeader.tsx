import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '../theme';
import { AppText } from './AppText';

interface SectionHeaderProps {
  title: string;
  detail?: string;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({ title, detail, trailing, style }: SectionHeaderProps): ReactElement {
  return (
    <View style={[styles.header, style]}>
      <AppText variant="name" role="heading" style={styles.title}>
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="small" color="textMuted" align="right" style={styles.detail}>
          {detail}
        </AppText>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flexShrink: 1, marginRight: 'auto' },
  detail: { flex: 1 },
});
