import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii } from '../theme';
import { Icon } from './Icon';

const BORDER_RATIO = 1 / 14;

export function HeartBadge({ size, style }: { size: number; style?: StyleProp<ViewStyle> }): ReactElement {
  return (
    <View style={[styles.badge, { width: size, height: size, borderWidth: Math.round(size * BORDER_RATIO) }, style]}>
      <Icon name="heart" size={size / 2} color="surface" />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
});
