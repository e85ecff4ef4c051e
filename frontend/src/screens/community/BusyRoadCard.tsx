import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import busyRoadBanner from '../../../assets/banners/busy-road.webp';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { radii, spacing } from '../../theme';
import { useStanding } from '../games/useStanding';

export function BusyRoadCard(): ReactElement {
  const navigation = useNavigation();
  const bestScore = useStanding('busy_road')?.bestScore ?? null;
  return (
    <Card style={styles.card}>
      <Image source={busyRoadBanner} contentFit="cover" contentPosition="right" aria-hidden style={styles.art} />
      <View style={styles.text}>
        <AppText variant="name">Busy Road</AppText>
        <AppText variant="small" color="textMuted">
          {bestScore === null ? 'Free to play' : `Your best: ${bestScore}`}
        </AppText>
      </View>
      <Button
        label="Play"
        accessibilityLabel="Play Busy Road"
        icon="play-outline"
        variant="tint"
        size="compact"
        onPress={() => navigation.navigate('Game', { game: 'busy_road' })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.sm, paddingRight: spacing.md },
  art: { width: 96, flexShrink: 1, height: 60, borderRadius: radii.sm },
  text: { flexGrow: 1 },
});
