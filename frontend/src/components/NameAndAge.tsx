import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import type { ProfileCard } from '../api/generated/schema';
import { AppText } from './AppText';

interface NameAndAgeProps extends Omit<ViewProps, 'children'> {
  profile: Pick<ProfileCard, 'displayName' | 'age'>;
}

/** One line in which a long name is truncated and the age is not. */
export function NameAndAge({ profile, style, ...viewProps }: NameAndAgeProps): ReactElement {
  return (
    <View style={[styles.line, style]} {...viewProps}>
      <AppText variant="name" numberOfLines={1} style={styles.name}>
        {profile.displayName}
      </AppText>
      <AppText variant="name">{`, ${profile.age}`}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { maxWidth: '100%', flexDirection: 'row' },
  name: { flexShrink: 1 },
});
