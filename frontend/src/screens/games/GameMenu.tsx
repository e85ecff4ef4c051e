import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Game } from '../../api/generated/schema';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Pill } from '../../components/Pill';
import { useIsOnline } from '../../store/connectivityStore';
import { useGameStore } from '../../store/gameStore';
import { spacing } from '../../theme';
import { GamePanel } from './GamePanel';
import { formatStanding, GAME_TEXTS } from './gameTexts';
import type { GameRunControls } from './useGameRun';
import { useStanding } from './useStanding';

interface GameMenuProps {
  game: Game;
  controls: GameRunControls;
}

/** The start, pause or game-over panel. It renders nothing during play. */
export function GameMenu({ game, controls }: GameMenuProps): ReactElement | null {
  const { run } = controls;
  const { name, tagline, endTitle } = GAME_TEXTS[game];
  const standing = useStanding(game);

  if (run === null) {
    return (
      <GamePanel overline={tagline} title={name}>
        <Instructions game={game} />
        {standing?.bestScore != null && <Pill tone="tint" icon="ribbon-outline" label={formatStanding(standing)} />}
        <StartActions game={game} controls={controls} label="Start" />
      </GamePanel>
    );
  }
  if (run.status === 'playing') return null;
  if (run.status === 'paused') {
    return (
      <GamePanel overline={name} title="Paused">
        <Instructions game={game} />
        <Button label="Resume" icon="play" onPress={controls.resume} />
        <Button label="End game" variant="text" size="compact" onPress={controls.finish} />
      </GamePanel>
    );
  }
  return (
    <GamePanel
      overline={name}
      title={endTitle}
      trailing={
        <AppText variant="display" color="primary" aria-label={`Final score ${run.score}`}>
          {run.score}
        </AppText>
      }
    >
      <ScoreOutcome game={game} runId={run.id} />
      <StartActions game={game} controls={controls} label="Play again" />
    </GamePanel>
  );
}

function Instructions({ game }: { game: Game }): ReactElement {
  return (
    <View style={styles.instructions}>
      {GAME_TEXTS[game].instructions.map(({ icon, text }) => (
        <View key={text} style={styles.row}>
          <Icon name={icon} color="primary" />
          <AppText style={styles.flexible}>{text}</AppText>
        </View>
      ))}
    </View>
  );
}

function ScoreOutcome({ game, runId }: { game: Game; runId: string }): ReactElement {
  const isOnline = useIsOnline();
  const outcome = useGameStore(({ lastOutcome }) => (lastOutcome?.runId === runId ? lastOutcome : null));
  const standing = useGameStore((state) => state.standings[game]);

  if (outcome?.refusalText) return <FieldError message={`Score not saved. ${outcome.refusalText}`} />;
  if (outcome === null || standing === undefined) {
    return (
      <AppText color="textMuted">
        {isOnline ? 'Saving your score…' : 'We’ll save your score when you’re back online.'}
      </AppText>
    );
  }
  return (
    <View style={[styles.row, styles.wrapping]}>
      {outcome.isPersonalBest && <Pill tone="tint" icon="sparkles" label="New best!" />}
      <AppText color="textMuted">{formatStanding(standing)}</AppText>
    </View>
  );
}

function StartActions({ game, controls, label }: GameMenuProps & { label: string }): ReactElement {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  return (
    <>
      {!isOnline && <FieldError message="You’re offline. Reconnect to play." />}
      {isOnline && controls.startErrorText !== null && <FieldError message={controls.startErrorText} />}
      <View style={styles.row}>
        <Button
          label={label}
          icon="play"
          isBusy={controls.isStarting}
          isDisabled={!isOnline}
          onPress={() => void controls.start()}
          style={styles.flexible}
        />
        <IconButton
          icon="trophy-outline"
          label="Leaderboard"
          variant="square"
          isDisabled={controls.isStarting}
          onPress={() => navigation.navigate('Leaderboard', { game })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  instructions: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wrapping: { flexWrap: 'wrap' },
  flexible: { flex: 1 },
});
