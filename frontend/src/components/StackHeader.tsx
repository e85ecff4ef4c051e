import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface StackHeaderProps {
  title?: string;
  /** Rendered in place of a title. */
  children?: ReactNode;
  trailing?: ReactNode;
  /** Defaults to the navigator's `goBack`. */
  onBack?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function StackHeader({ title, children, trailing, onBack, style }: StackHeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={[styles.header, style]}>
      <IconButton icon="chevron-back" label="Back" onPress={onBack ?? (() => navigation.goBack())} />
      <View style={styles.title}>
        {title !== undefined && (
          <AppText variant="name" role="heading" align="center" numberOfLines={2}>
            {title}
          </AppText>
        )}
        {children}
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.stackHeader,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: sizes.gutter,
  },
  title: { flex: 1 },
  trailing: { minWidth: sizes.touchTarget, flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.sm },
});
