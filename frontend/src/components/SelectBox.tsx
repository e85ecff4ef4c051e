import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { inputStyles } from './inputStyles';

interface SelectBoxProps {
  /** The selected value, or null to show `placeholder`. */
  text: string | null;
  placeholder: string;
  icon: IconName;
  isActive?: boolean;
  isInvalid?: boolean;
}

/** The closed appearance of a field whose value comes from a picker. */
export function SelectBox({ text, placeholder, icon, isActive, isInvalid }: SelectBoxProps): ReactElement {
  return (
    <View
      aria-hidden
      style={[
        inputStyles.box,
        styles.box,
        (isActive || isInvalid) && inputStyles.emphasized,
        isInvalid && inputStyles.invalid,
      ]}
    >
      <AppText variant="input" color={text === null ? 'textMuted' : 'text'} style={styles.text}>
        {text ?? placeholder}
      </AppText>
      <Icon name={icon} color="textMuted" />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
