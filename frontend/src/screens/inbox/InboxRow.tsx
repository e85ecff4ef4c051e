import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { ConversationSummary } from '../../api/generated/schema';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Skeleton } from '../../components/Skeleton';
import { useMessageDraft } from '../../store/messageDraftStore';
import { messageOutbox } from '../../store/messageOutbox';
import { useIsTyping } from '../../store/typingStore';
import { borderWidths, colors, iconSizes, radii, shadows, spacing } from '../../theme';
import { formatTimeOrDay } from '../../utils/dates';
import { getDisplayName } from '../../utils/memberName';
import { getMessagePreview, type MessagePreview } from './messagePreview';
import { Stamp, STAMP_HEIGHT, STAMP_WIDTH } from './Stamp';

const ROW_MIN_HEIGHT = 92;

interface InboxRowProps {
  conversation: ConversationSummary;
  onPress: (conversation: ConversationSummary) => void;
  onLongPress: (conversation: ConversationSummary) => void;
}

function usePreview({ id, otherId, lastMessage, unreadCount }: ConversationSummary): MessagePreview {
  const isTyping = useIsTyping(id);
  const draft = useMessageDraft(otherId).trim();
  const queuedEntry = messageOutbox.useEntries().findLast(({ payload }) => payload.recipientId === otherId);

  if (isTyping) return { text: 'Typing…' };
  if (unreadCount === 0) {
    if (queuedEntry?.refusal) return { text: 'Unable to send', icon: 'alert-circle-outline' };
    if (queuedEntry) return { text: 'Waiting to send', icon: 'time-outline' };
    if (draft !== '') return { text: `Draft: ${draft}`, icon: 'pencil-outline' };
  }
  return getMessagePreview(lastMessage, lastMessage.senderId !== otherId);
}

export const InboxRow = memo(function InboxRow({ conversation, onPress, onLongPress }: InboxRowProps): ReactElement {
  const { profile, unreadCount, isMuted, lastMessageAt } = conversation;
  const isUnread = unreadCount > 0;
  const preview = usePreview(conversation);
  const displayName = getDisplayName(profile);
  const time = formatTimeOrDay(lastMessageAt);
  const labelParts = [displayName, isUnread && `${unreadCount} unread`, isMuted && 'muted', preview.text, time];

  return (
    <Pressable
      role="button"
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => onPress(conversation)}
      onLongPress={() => onLongPress(conversation)}
      style={({ pressed }) => [styles.row, isUnread && styles.unreadRow, pressed && styles.pressedRow]}
    >
      <Stamp photoKey={profile?.photoKey ?? null} isUnread={isUnread} />
      <View style={styles.content}>
        <View style={styles.line}>
          <AppText variant="name" color={profile ? 'heading' : 'textMuted'} numberOfLines={1} style={styles.name}>
            {displayName}
          </AppText>
          {isMuted && <Icon name="notifications-off-outline" size={iconSizes.sm} color="textMuted" />}
          <AppText
            variant={isUnread ? 'captionStrong' : 'caption'}
            color={isUnread ? 'primary' : 'textMuted'}
            style={styles.time}
          >
            {time}
          </AppText>
        </View>
        <View style={styles.line}>
          {preview.icon && <Icon name={preview.icon} size={iconSizes.sm} color={isUnread ? 'text' : 'textMuted'} />}
          <AppText
            variant={isUnread ? 'label' : 'bubble'}
            color={isUnread ? 'text' : 'textMuted'}
            numberOfLines={1}
            style={styles.preview}
          >
            {preview.text}
          </AppText>
          <Badge count={unreadCount} style={isMuted && styles.mutedBadge} />
        </View>
      </View>
    </Pressable>
  );
});

export function InboxRowSkeleton(): ReactElement {
  return (
    <View style={styles.row}>
      <Skeleton width={STAMP_WIDTH} height={STAMP_HEIGHT} radius={radii.xs} />
      <View style={[styles.content, styles.skeletonContent]}>
        <Skeleton width="40%" height={spacing.lg} />
        <Skeleton width="75%" height={spacing.md} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: ROW_MIN_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
    borderWidth: borderWidths.thin,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
  unreadRow: { borderColor: colors.borderEmphasis, backgroundColor: colors.white },
  pressedRow: { backgroundColor: colors.surfaceInset },
  content: { flex: 1, gap: spacing.xs },
  skeletonContent: { gap: spacing.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flexShrink: 1 },
  time: { flexShrink: 0, marginLeft: 'auto' },
  preview: { flex: 1 },
  mutedBadge: { backgroundColor: colors.textMuted },
});
