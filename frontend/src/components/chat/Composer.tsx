import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { borderWidths, colors, MAX_FONT_SCALE, sizes, spacing, typography } from '../../theme';
import { countCodePoints, formatCount } from '../../utils/text';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

const MAX_INPUT_HEIGHT = 132;
/** The remaining length is shown from this many code points before the limit. */
const COUNTER_THRESHOLD = 100;

interface ComposerProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Receives the trimmed text. The caller clears `value`. */
  onSend: (text: string) => void;
  /** Longer text stays in the input, with an error, and cannot be sent. */
  maxCodePoints: number;
  placeholder?: string;
  isSendDisabled?: boolean;
  /** Rendered before the input. */
  leading?: ReactNode;
  /** Rendered inside the input, at its end. */
  accessory?: ReactNode;
  /** Rendered below the input, where the keyboard would be. */
  panel?: ReactNode;
  onFocus?: () => void;
}

function LengthNotice({ remainingCount }: { remainingCount: number }): ReactElement {
  if (remainingCount >= 0) {
    return (
      <AppText variant="small" color="textMuted" style={styles.notice}>
        {`${formatCount(remainingCount, 'character')} left`}
      </AppText>
    );
  }
  return (
    <AppText role="alert" variant="smallStrong" color="danger" style={styles.notice}>
      {`That’s ${formatCount(-remainingCount, 'character')} too long. Trim it a little to send.`}
    </AppText>
  );
}

/** The input bar of a chat. Render it last inside a KeyboardAvoider: it pads the bottom safe area. */
export function Composer({
  value,
  onChangeText,
  onSend,
  maxCodePoints,
  placeholder = 'Message',
  isSendDisabled = false,
  leading,
  accessory,
  panel,
  onFocus,
}: ComposerProps): ReactElement {
  const insets = useSafeAreaInsets();
  const text = value.trim();
  const remainingCount = maxCodePoints - countCodePoints(text);
  const canSend = text !== '' && remainingCount >= 0 && !isSendDisabled;

  return (
    <View style={[styles.composer, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
      {remainingCount <= COUNTER_THRESHOLD && text !== '' && <LengthNotice remainingCount={remainingCount} />}
      <View style={styles.row}>
        {leading}
        <View style={[styles.inputBox, remainingCount < 0 && styles.invalidInputBox]}>
          <TextInput
            aria-label="Message"
            multiline
            value={value}
            onChangeText={onChangeText}
            onFocus={onFocus}
            placeholder={placeholder}
            placeholderTextColor={colors.textMuted}
            cursorColor={colors.primary}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[styles.input, accessory !== undefined && styles.inputBeforeAccessory]}
          />
          {accessory}
        </View>
        <IconButton
          icon="arrow-up"
          label="Send"
          variant={canSend ? 'primary' : 'muted'}
          isDisabled={!canSend}
          onPress={() => onSend(text)}
          style={styles.sendButton}
        />
      </View>
      {panel}
    </View>
  );
}

const styles = StyleSheet.create({
  composer: {
    flexShrink: 1,
    paddingTop: spacing.sm,
    borderTopWidth: borderWidths.thin,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  notice: { paddingHorizontal: sizes.gutter, paddingBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm, paddingHorizontal: spacing.md },
  inputBox: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'flex-end',
    borderRadius: sizes.touchTarget / 2,
    borderWidth: borderWidths.thin,
    borderColor: colors.border,
    backgroundColor: colors.white,
  },
  invalidInputBox: { borderColor: colors.danger },
  input: {
    ...typography.input,
    flex: 1,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingTop: 10,
    paddingBottom: 10,
    color: colors.text,
  },
  inputBeforeAccessory: { paddingRight: 0 },
  // The muted variant already shows the disabled state.
  sendButton: { opacity: 1 },
});
