import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import type { ProfileCard } from '../api/generated/schema';
import { MAX_FONT_SCALE, spacing } from '../theme';
import { AppText } from './AppText';

interface NameAndAgeProps extends Omit<ViewProps, 'children'> {
  profile: Pick<ProfileCard, 'displayName' | 'age'>;
  maxFontScale?: number;
}

/** One line in which a long name is truncated and the age is not. */
export function NameAndAge({
  profile,
  maxFontScale = MAX_FONT_SCALE,
  style,
  ...viewProps
}: NameAndAgeProps): ReactElement {
  return (
    <View style={[styles.line, style]} {...viewProps}>
      <AppText variant="name" maxFontSizeMultiplier={maxFontScale} numberOfLines={1} style={styles.name}>
        {`${profile.displayName},`}
      </AppText>
      <AppText variant="name" maxFontSizeMultiplier={maxFontScale} style={styles.age}>
        {profile.age}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { maxWidth: '100%', flexDirection: 'row', gap: spacing.xs },
  name: { flexShrink: 1 },
  age: { flexShrink: 0 },
});
