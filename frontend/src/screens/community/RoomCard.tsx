import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { RoomSummary } from '../../api/generated/schema';
import { AppText } from '../../components/AppText';
import { Pill } from '../../components/Pill';
import { colors, radii, spacing, stateStyles } from '../../theme';
import { RoomArt } from '../chatrooms/RoomArt';

export const ROOM_CARD_HEIGHT = 124;

interface RoomCardProps {
  room: RoomSummary;
  /** False while the count may be out of date. */
  isCountLive: boolean;
  onPress: () => void;
}

export function RoomCard({ room, isCountLive, onPress }: RoomCardProps): ReactElement {
  const { name, topic, banner, memberCount } = room;
  const countLabel = memberCount > 0 ? `${memberCount} here` : 'Be the first';
  return (
    <Pressable
      role="button"
      aria-label={[name, topic, ...(isCountLive ? [countLabel] : [])].join(', ')}
      onPress={onPress}
      style={({ pressed }) => [styles.card, pressed && stateStyles.pressed]}
    >
      <RoomArt banner={banner} />
      {isCountLive && <Pill tone="onDark" label={countLabel} dotColor={memberCount > 0 ? 'accentOnDark' : undefined} />}
      <View style={styles.text}>
        <AppText variant="quote" color="white">
          {name}
        </AppText>
        <AppText variant="small" color="white">
          {topic}
        </AppText>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: ROOM_CARD_HEIGHT,
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.lg,
    overflow: 'hidden',
    backgroundColor: colors.heading,
  },
  text: { maxWidth: '64%', marginTop: 'auto' },
});
