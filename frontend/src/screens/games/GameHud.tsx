import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { colors, radii, shadows, sizes, spacing } from '../../theme';
import { TossBanner } from './TossBanner';
import type { Run } from './useGameRun';

interface GameHudProps {
  run: Run | null;
  onBack: () => void;
  onPause: () => void;
}

/** The controls and the score over the top of the playing field. */
export function GameHud({ run, onBack, onPause }: GameHudProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isInProgress = run !== null && run.status !== 'over';
  return (
    <View style={[styles.hud, { top: insets.top + spacing.sm }]}>
      <View style={styles.row}>
        {run?.status === 'playing' ? (
          <IconButton icon="pause" label="Pause" onPress={onPause} />
        ) : (
          <IconButton icon="chevron-back" label="Back" onPress={onBack} />
        )}
        {isInProgress && (
          <View accessible aria-label={`Score ${run.score}`} style={styles.score}>
            <AppText variant="title" color="primary">
              {run.score}
            </AppText>
          </View>
        )}
      </View>
      {isInProgress && run.toss && <TossBanner toss={run.toss} />}
    </View>
  );
}

const styles = StyleSheet.create({
  hud: { position: 'absolute', left: sizes.gutter, right: sizes.gutter, gap: spacing.sm, pointerEvents: 'box-none' },
  row: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'space-between', pointerEvents: 'box-none' },
  score: {
    minWidth: sizes.rowWithSubtitle,
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
    ...shadows.raised,
  },
});
