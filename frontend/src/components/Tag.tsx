import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../theme';
import { AppText } from './AppText';

interface TagProps {
  label: string;
  isHighlighted?: boolean;
}

export function Tag({ label, isHighlighted = false }: TagProps): ReactElement {
  return (
    <View style={[styles.tag, isHighlighted && styles.highlighted]}>
      <AppText variant="smallStrong" color={isHighlighted ? 'primary' : 'text'}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    minHeight: sizes.tag,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.fill,
  },
  highlighted: { backgroundColor: colors.primaryTint },
});
