import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { RoomChatMessage } from '../../api/generated/schema';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { DaySeparator } from '../../components/chat/DaySeparator';
import { TextBubble } from '../../components/chat/TextBubble';
import { sizes, spacing, stateStyles } from '../../theme';
import { formatTime } from '../../utils/dates';
import { getDisplayName } from '../../utils/memberName';
import { navigateToProfile } from '../../utils/memberNavigation';

const AVATAR_SIZE = 36;

interface RoomMessageRowProps {
  message: RoomChatMessage;
  isOwn: boolean;
  isFirstOfDay: boolean;
  onOpenMenu: (message: RoomChatMessage) => void;
}

export const RoomMessageRow = memo(function RoomMessageRow({
  message,
  isOwn,
  isFirstOfDay,
  onOpenMenu,
}: RoomMessageRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {isFirstOfDay && <DaySeparator timestamp={message.at} />}
      {isOwn ? (
        <TextBubble text={message.body} isOwn accessibilityLabel={`You: ${message.body}`} />
      ) : (
        <OtherMemberMessage message={message} onOpenMenu={onOpenMenu} />
      )}
    </View>
  );
});

function OtherMemberMessage({
  message,
  onOpenMenu,
}: Pick<RoomMessageRowProps, 'message' | 'onOpenMenu'>): ReactElement {
  const navigation = useNavigation();
  const { profile, senderId, body } = message;
  const name = getDisplayName(profile);
  return (
    <View style={styles.otherMessage}>
      <Pressable
        role="button"
        aria-label={`View ${name}’s profile`}
        disabled={profile === null}
        hitSlop={(sizes.touchTarget - AVATAR_SIZE) / 2}
        onPress={() => navigateToProfile(navigation, senderId)}
        style={({ pressed }) => pressed && stateStyles.pressed}
      >
        <Avatar photoKey={profile?.photoKey ?? null} size={AVATAR_SIZE} />
      </Pressable>
      <View style={styles.content}>
        <View style={styles.byline}>
          <AppText variant="captionStrong" color="heading" numberOfLines={1} style={styles.name}>
            {name}
          </AppText>
          <AppText variant="caption" color="textMuted" style={styles.time}>
            {formatTime(message.at)}
          </AppText>
        </View>
        <TextBubble
          text={body}
          isOwn={false}
          accessibilityLabel={`${name}: ${body}`}
          onPress={() => onOpenMenu(message)}
          onLongPress={() => onOpenMenu(message)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: sizes.gutter, paddingBottom: spacing.md },
  otherMessage: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  content: { flex: 1, gap: spacing.xs },
  byline: { flexDirection: 'row', gap: spacing.sm, paddingLeft: spacing.xs },
  time: { flexShrink: 0 },
  name: { flexShrink: 1 },
});
