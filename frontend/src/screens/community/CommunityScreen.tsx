import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { sizes, spacing } from '../../theme';
import { CityTiles } from '../city/CityTiles';
import { BusyRoadCard } from './BusyRoadCard';
import { RoomSection } from './RoomSection';

export function CommunityScreen(): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);
  return (
    <Screen>
      <TabHeader overline="Pull up a chair" title="Community" />
      <ScrollView ref={scrollViewRef} contentContainerStyle={styles.content}>
        <CityTiles />
        <BusyRoadCard />
        <RoomSection />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: sizes.gutter, paddingBottom: sizes.tabBarClearance + spacing.sm },
});
