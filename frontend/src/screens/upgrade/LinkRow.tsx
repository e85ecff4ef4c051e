import { Fragment, type ReactElement } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '../../components/AppText';
import { borderWidths, colors, sizes, spacing, stateStyles } from '../../theme';

interface Link {
  label: string;
  onPress: () => void;
  isBusy?: boolean;
}

interface LinkRowProps {
  links: Link[];
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function LinkRow({ links, isDisabled = false, style }: LinkRowProps): ReactElement {
  return (
    <View style={[styles.row, style]}>
      {links.map(({ label, onPress, isBusy = false }, index) => (
        <Fragment key={label}>
          {index > 0 && <View style={styles.separator} />}
          <Pressable
            role="button"
            aria-label={label}
            aria-busy={isBusy}
            disabled={isDisabled}
            onPress={() => onPress()}
            style={({ pressed }) => [styles.link, pressed && stateStyles.pressed]}
          >
            {isBusy ? (
              <ActivityIndicator color={colors.primary} aria-hidden />
            ) : (
              <AppText variant="smallStrong" color={isDisabled ? 'textMuted' : 'primary'} align="center">
                {label}
              </AppText>
            )}
          </Pressable>
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  link: { flex: 1, minHeight: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  separator: { width: borderWidths.thin, height: spacing.lg, backgroundColor: colors.border },
});
