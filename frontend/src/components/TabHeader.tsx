import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useMe } from '../store/sessionStore';
import { radii, shadows, sizes, spacing, stateStyles } from '../theme';
import { Avatar } from './Avatar';
import { TitleHeader } from './TitleHeader';

interface TabHeaderProps {
  overline: string;
  title: string;
  /** Rendered before the avatar. */
  trailing?: ReactNode;
  isOnDark?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The header of a tab. Its avatar opens My profile. */
export function TabHeader({ trailing, style, ...titleProps }: TabHeaderProps): ReactElement {
  const navigation = useNavigation();
  const { profile } = useMe();
  return (
    <TitleHeader
      {...titleProps}
      style={[styles.header, style]}
      trailing={
        <>
          {trailing}
          <Pressable
            role="button"
            aria-label="My profile"
            onPress={() => navigation.navigate('MyProfile')}
            style={({ pressed }) => [styles.avatarButton, pressed && stateStyles.pressed]}
          >
            <Avatar photoKey={profile?.photoKeys[0] ?? null} hasBorder />
          </Pressable>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.tabHeader, paddingHorizontal: sizes.gutter, paddingVertical: spacing.sm },
  avatarButton: { borderRadius: radii.full, ...shadows.card },
});
