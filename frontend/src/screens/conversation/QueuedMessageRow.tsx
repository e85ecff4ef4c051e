import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { DaySeparator } from '../../components/chat/DaySeparator';
import { QueuedMessageFooter } from '../../components/chat/MessageFooter';
import { BUBBLE_MAX_WIDTH } from '../../components/chat/TextBubble';
import { Icon } from '../../components/Icon';
import { messageOutbox } from '../../store/messageOutbox';
import { sizes, spacing, stateStyles, typography } from '../../theme';
import { QueuedImageMessage } from './ImageMessage';
import { MessageContent } from './MessageContent';
import type { MenuTarget } from './MessageMenu';
import { rowStyles } from './StoredMessageRow';
import type { QueuedMessage } from './useQueuedMessages';

const QUEUED_OPACITY = 0.8;

interface QueuedMessageRowProps {
  message: QueuedMessage;
  isFirstOfDay: boolean;
  onOpenMenu: (target: MenuTarget) => void;
}

interface RefusalNoticeProps {
  refusal: NonNullable<QueuedMessage['refusal']>;
  onRetry: () => void;
}

function RefusalNotice({ refusal, onRetry }: RefusalNoticeProps): ReactElement {
  // A block is refused as `not_found`, and the blocked member must not be told why.
  const hasReason = refusal.code !== 'not_found';
  return (
    <Pressable
      role="button"
      hitSlop={(sizes.touchTarget - typography.caption.lineHeight) / 2}
      onPress={onRetry}
      style={({ pressed }) => [styles.notice, pressed && stateStyles.pressed]}
    >
      <AppText variant="caption" color="textMuted" align="right">
        <AppText variant="captionStrong" color="danger">
          Unable to send
        </AppText>
        {' · Tap to retry'}
      </AppText>
      {hasReason && (
        <AppText variant="caption" align="right">
          {refusal.text}
        </AppText>
      )}
    </Pressable>
  );
}

export const QueuedMessageRow = memo(function QueuedMessageRow({
  message,
  isFirstOfDay,
  onOpenMenu,
}: QueuedMessageRowProps): ReactElement {
  const { clientId, kind, body, photo, refusal } = message;
  const retry = () => messageOutbox.retry(clientId);
  const handlers = {
    onPress: refusal ? retry : undefined,
    onLongPress: refusal ? () => onOpenMenu({ kind, body, refusedEntryId: clientId }) : undefined,
  };

  return (
    <View style={rowStyles.row}>
      {isFirstOfDay && <DaySeparator timestamp={message.sentAt} />}
      <View style={[styles.content, !refusal && styles.queued]}>
        {refusal && <Icon name="alert-circle-outline" color="danger" />}
        {photo ? (
          <QueuedImageMessage photo={photo} {...handlers} />
        ) : (
          <MessageContent kind={kind} body={body} isOwn {...handlers} />
        )}
      </View>
      {refusal ? <RefusalNotice refusal={refusal} onRetry={retry} /> : <QueuedMessageFooter />}
    </View>
  );
});

const styles = StyleSheet.create({
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: spacing.sm },
  queued: { opacity: QUEUED_OPACITY },
  notice: { maxWidth: BUBBLE_MAX_WIDTH, alignSelf: 'flex-end', gap: 2, paddingHorizontal: spacing.xs },
});
