import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { BUBBLE_MAX_WIDTH } from '../../components/chat/TextBubble';
import { Icon } from '../../components/Icon';
import { borderWidths, colors, radii, sizes, spacing } from '../../theme';

interface ScamWarningProps {
  onReport: () => void;
  onBlock: () => void;
}

function WarningAction({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  return (
    <Pressable role="button" onPress={onPress} style={({ pressed }) => [styles.action, pressed && styles.pressed]}>
      <AppText variant="smallStrong" color="primary">
        {label}
      </AppText>
    </Pressable>
  );
}

export function ScamWarning({ onReport, onBlock }: ScamWarningProps): ReactElement {
  return (
    <View style={styles.card}>
      <View style={styles.content}>
        <Icon name="warning-outline" color="danger" />
        <View style={styles.text}>
          <AppText variant="smallStrong" color="danger">
            This could be a scam
          </AppText>
          <AppText variant="small">Never send money or gift cards to someone you met online.</AppText>
        </View>
      </View>
      <View style={styles.actions}>
        <WarningAction label="Report" onPress={onReport} />
        <View style={styles.divider} />
        <WarningAction label="Block" onPress={onBlock} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    maxWidth: BUBBLE_MAX_WIDTH,
    overflow: 'hidden',
    marginTop: spacing.xs,
    borderRadius: radii.md,
    borderWidth: borderWidths.thin,
    borderColor: colors.primaryBorder,
    backgroundColor: colors.primaryTint,
  },
  content: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md },
  text: { flex: 1 },
  actions: { flexDirection: 'row', borderTopWidth: borderWidths.thin, borderTopColor: colors.primaryBorder },
  action: { flex: 1, minHeight: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  pressed: { backgroundColor: colors.primaryBorder },
  divider: { width: borderWidths.thin, backgroundColor: colors.primaryBorder },
});
