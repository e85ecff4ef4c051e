import type { TossStatus } from '@porchlight/scenes/games/protocol';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { MotionView } from '../../components/MotionView';
import { Pill } from '../../components/Pill';
import { colors, radii, shadows, spacing } from '../../theme';

const RESULT_LABELS: Record<NonNullable<TossStatus['result']>, string> = {
  ringer: 'Ringer! 3 points',
  leaner: 'Leaner! 2 points',
  close: 'Close. 1 point',
  miss: 'No points',
};

export function TossBanner({ toss }: { toss: TossStatus }): ReactElement {
  const { tossNumber, tossCount, windSpeed, result } = toss;
  return (
    <View style={styles.banner} aria-live="polite">
      <View style={styles.pills}>
        <Pill tone="dark" label={`Toss ${tossNumber} of ${tossCount}`} />
        {windSpeed === 0 ? (
          <Pill tone="dark" label="No wind" />
        ) : (
          <Pill
            tone="dark"
            icon={windSpeed > 0 ? 'arrow-forward' : 'arrow-back'}
            iconColor="accentOnDark"
            label={`Wind ${Math.abs(windSpeed)} mph ${windSpeed > 0 ? 'right' : 'left'}`}
          />
        )}
      </View>
      {result !== null && (
        <MotionView animation="scaleIn" style={styles.result}>
          <AppText variant="heading" color={result === 'miss' ? 'textMuted' : 'primary'}>
            {RESULT_LABELS[result]}
          </AppText>
        </MotionView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { alignItems: 'center', gap: spacing.xl, pointerEvents: 'none' },
  pills: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
  result: {
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
    ...shadows.raised,
  },
});
