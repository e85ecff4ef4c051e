import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { Pill } from '../../components/Pill';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useCurrentRoomStore } from '../../store/chatroomStore';
import { borderWidths, colors, iconSizes, sizes, spacing } from '../../theme';

const AVATAR_SIZE = 36;

/** The faces and the number of the members in the room. It opens the members list. */
export function MemberStrip(): ReactElement {
  const navigation = useNavigation();
  const members = useCurrentRoomStore((state) => state.members);
  const isJoined = useCurrentRoomStore((state) => state.status === 'joined');
  const avatarCount = useIsNarrowScreen() ? 3 : 5;
  const countLabel = isJoined ? `${members.length} here` : 'Connecting…';

  return (
    <Pressable
      role="button"
      aria-label={`Members, ${countLabel}`}
      disabled={!isJoined}
      onPress={() => navigation.navigate('RoomMembers')}
      style={({ pressed }) => [styles.strip, pressed && styles.pressed]}
    >
      <View style={styles.avatars}>
        {members.slice(0, avatarCount).map((member, index) => (
          <Avatar
            key={member.userId}
            photoKey={member.photoKey}
            size={AVATAR_SIZE}
            hasBorder
            style={index > 0 && styles.overlappingAvatar}
          />
        ))}
      </View>
      <View style={styles.count}>
        <Pill label={countLabel} dotColor={isJoined ? 'success' : 'borderEmphasis'} style={styles.pill} />
      </View>
      <AppText variant="label" color={isJoined ? 'primary' : 'textMuted'}>
        Members
      </AppText>
      <Icon name="chevron-forward" size={iconSizes.sm} color={isJoined ? 'primary' : 'textMuted'} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  strip: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: sizes.gutter,
    borderBottomWidth: borderWidths.thin,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  pressed: { backgroundColor: colors.fill },
  avatars: { flexShrink: 1, flexDirection: 'row', overflow: 'hidden' },
  overlappingAvatar: { marginLeft: -spacing.sm },
  count: { flexGrow: 1 },
  pill: { backgroundColor: colors.transparent },
});
