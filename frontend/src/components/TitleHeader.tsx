import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '../theme';
import { AppText } from './AppText';
import { FittedTitle } from './FittedTitle';

interface TitleHeaderProps {
  overline: string;
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
  isOnDark?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** An overline above a screen title. It has no padding of its own. */
export function TitleHeader({ overline, title, subtitle, trailing, isOnDark, style }: TitleHeaderProps): ReactElement {
  return (
    <View style={[styles.header, style]}>
      <View style={styles.text}>
        <AppText variant="overline" color={isOnDark ? 'tabBar' : 'primary'}>
          {overline}
        </AppText>
        <FittedTitle variant="title" color={isOnDark ? 'accentOnDark' : 'heading'}>
          {title}
        </FittedTitle>
        {subtitle !== undefined && (
          <AppText color={isOnDark ? 'border' : 'textMuted'} style={styles.subtitle}>
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
  subtitle: { marginTop: spacing.sm },
});
