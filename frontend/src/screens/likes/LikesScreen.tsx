import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TabHeader } from '../../components/TabHeader';
import { useCachedList } from '../../hooks/useCachedList';
import type { LikesSegment, TabScreenProps } from '../../navigation/routes';
import { receivedLikeList } from '../../store/likesStore';
import { sizes, spacing } from '../../theme';
import { MatchGrid } from './MatchGrid';
import { ReceivedLikes } from './ReceivedLikes';
import { Visitors } from './Visitors';

export function LikesScreen({ navigation, route }: TabScreenProps<'Likes'>): ReactElement {
  const segment = route.params?.segment ?? 'matches';
  const receivedLikes = useCachedList(receivedLikeList);

  return (
    <Screen>
      <TabHeader overline="Who noticed you" title="Likes" />
      <SegmentedControl<LikesSegment>
        segments={[
          { value: 'matches', label: 'Matches' },
          { value: 'likesYou', label: 'Likes you', badgeCount: receivedLikes.totalCount ?? 0 },
          { value: 'visitors', label: 'Visitors' },
        ]}
        value={segment}
        onChange={(value) => navigation.setParams({ segment: value })}
        style={styles.segments}
      />
      {segment === 'matches' && <MatchGrid />}
      {segment === 'likesYou' && <ReceivedLikes list={receivedLikes} />}
      {segment === 'visitors' && <Visitors />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { marginHorizontal: sizes.gutter, marginBottom: spacing.xs },
});
