import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';

import { colors, iconSizes, stateStyles } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { RowContent, type RowDescription } from './RowContent';

interface SettingsRowProps extends RowDescription {
  onPress: () => void;
  value?: string;
  /** Shows `value` as the subtitle instead of at the end of the row. */
  isValueBelow?: boolean;
  hasChevron?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function SettingsRow({
  onPress,
  value,
  isValueBelow = false,
  hasChevron = true,
  isBusy = false,
  isDisabled = false,
  ...description
}: SettingsRowProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={value === undefined ? description.label : `${description.label}, ${value}`}
      accessibilityHint={description.subtitle}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={({ pressed }) => [pressed && stateStyles.pressed, isDisabled && stateStyles.disabled]}
    >
      <RowContent {...description} subtitle={isValueBelow ? value : description.subtitle}>
        {!isValueBelow && value !== undefined && (
          <AppText variant="small" color="textMuted" align="right" style={styles.value}>
            {value}
          </AppText>
        )}
        {isBusy && <ActivityIndicator color={colors.primary} aria-hidden />}
        {!isBusy && hasChevron && <Icon name="chevron-forward" size={iconSizes.sm} color="textMuted" />}
      </RowContent>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: '40%' },
});
