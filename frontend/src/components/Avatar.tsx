import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { borderWidths, colors, radii, sizes } from '../theme';
import { MemberPhoto } from './MemberPhoto';

interface AvatarProps {
  photoKey: string | null;
  size?: number;
  hasBorder?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Avatar({ photoKey, size = sizes.avatar, hasBorder = false, style }: AvatarProps): ReactElement {
  return (
    <MemberPhoto
      photoKey={photoKey}
      size="thumbnail"
      placeholderIconSize={size / 2}
      style={[styles.avatar, hasBorder && styles.border, { width: size, height: size }, style]}
    />
  );
}

const styles = StyleSheet.create({
  avatar: { borderRadius: radii.full, backgroundColor: colors.surfaceInset },
  border: { borderWidth: borderWidths.thick, borderColor: colors.white },
});
