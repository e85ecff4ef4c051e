import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GameStanding, LeaderboardEntry } from '../../api/generated/schema';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { getListProps } from '../../components/listProps';
import { ListStateView } from '../../components/ListStateView';
import { MemberRow } from '../../components/MemberRow';
import { MemberRowsSkeleton } from '../../components/MemberRowsSkeleton';
import { Screen } from '../../components/Screen';
import { ScreenFooter } from '../../components/ScreenFooter';
import { StackHeader } from '../../components/StackHeader';
import { TitleHeader } from '../../components/TitleHeader';
import { useCachedList } from '../../hooks/useCachedList';
import type { StackScreenProps } from '../../navigation/routes';
import { leaderboards, useGameStore } from '../../store/gameStore';
import { colors, iconSizes, radii, sizes, spacing, type ColorName } from '../../theme';
import { formatCount } from '../../utils/text';
import { formatStanding, GAME_TEXTS } from './gameTexts';

const MEDAL_COLORS: Partial<Record<number, ColorName>> = { 1: 'accentOnDark', 2: 'border', 3: 'tabBar' };

export function LeaderboardScreen({ navigation, route }: StackScreenProps<'Leaderboard'>): ReactElement {
  const { game } = route.params;
  const list = useCachedList(leaderboards.getList(game));
  const standing = useGameStore((state) => state.standings[game]);

  return (
    <Screen>
      <StackHeader title="Leaderboard" />
      <ListStateView
        list={list}
        hasTabBar={false}
        errorTitle="We couldn’t load the leaderboard"
        skeleton={<MemberRowsSkeleton />}
        empty={
          <EmptyState
            art="search"
            title="No scores yet"
            body="Play a round and the top spot is yours."
            action={{ label: 'Play', icon: 'play', onPress: () => navigation.goBack() }}
          />
        }
      >
        <FlashList
          data={list.items}
          keyExtractor={(entry) => entry.profile.userId}
          renderItem={({ item }) => <EntryRow entry={item} />}
          contentContainerStyle={styles.list}
          ListHeaderComponent={<TitleHeader overline="Top scores" title={GAME_TEXTS[game].name} style={styles.title} />}
          {...getListProps(list)}
        />
      </ListStateView>
      {standing && <StandingFooter standing={standing} />}
    </Screen>
  );
}

function EntryRow({ entry: { rank, score, profile } }: { entry: LeaderboardEntry }): ReactElement {
  return (
    <MemberRow
      profile={profile}
      accessibilityDetail={`rank ${rank}, ${formatCount(score, 'point')}`}
      leading={
        <View style={[styles.rank, { backgroundColor: colors[MEDAL_COLORS[rank] ?? 'transparent'] }]}>
          <AppText variant="label">{rank}</AppText>
        </View>
      }
      trailing={
        <AppText variant="heading" color="primary" style={styles.score}>
          {score}
        </AppText>
      }
    />
  );
}

function StandingFooter({ standing }: { standing: GameStanding }): ReactElement {
  return (
    <ScreenFooter isRaised style={styles.footer}>
      <Icon name="ribbon-outline" size={iconSizes.xl} color="primary" />
      <View style={styles.footerText}>
        <AppText variant="label">{formatStanding(standing)}</AppText>
        {standing.bestScore !== null && standing.rank === null && (
          <AppText variant="small" color="textMuted">
            You’re left off the leaderboard while your profile is hidden.
          </AppText>
        )}
      </View>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: sizes.gutter },
  title: { paddingTop: spacing.sm, paddingBottom: spacing.lg },
  rank: {
    minWidth: sizes.rowTile,
    minHeight: sizes.rowTile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  score: { paddingRight: spacing.xs },
  footer: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  footerText: { flexShrink: 1 },
});
