import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ChatMessage } from '../../api/generated/schema';
import { DaySeparator } from '../../components/chat/DaySeparator';
import { MessageFooter } from '../../components/chat/MessageFooter';
import { spacing } from '../../theme';
import { formatTime } from '../../utils/dates';
import { CallMessage } from './CallMessage';
import { ImageMessage } from './ImageMessage';
import { blockSender, reportMessage } from './messageActions';
import { MessageContent, PlaceholderBubble } from './MessageContent';
import type { MenuTarget } from './MessageMenu';
import { ScamWarning } from './ScamWarning';

interface StoredMessageRowProps {
  message: ChatMessage;
  isOwn: boolean;
  isFirstOfDay: boolean;
  hasFooter: boolean;
  hasReceipt: boolean;
  isFromNewContact: boolean;
  onOpenImage: (mediaKey: string) => void;
  onOpenMenu: (target: MenuTarget) => void;
}

function renderContent({
  message,
  isOwn,
  isFromNewContact,
  onOpenImage,
  onOpenMenu,
}: StoredMessageRowProps): ReactElement {
  const { kind, body } = message;
  const hasMenu = !isOwn || kind === 'text';
  const onLongPress = hasMenu
    ? () => onOpenMenu({ kind, body, receivedMessage: isOwn ? undefined : message })
    : undefined;

  if (message.isHidden) return <PlaceholderBubble isOwn={isOwn} text="A moderator removed this message." />;
  if (kind === 'call') return <CallMessage message={message} isOwn={isOwn} />;
  if (kind === 'image') {
    return (
      <ImageMessage
        message={message}
        isOwn={isOwn}
        isFromNewContact={isFromNewContact}
        onOpen={onOpenImage}
        onLongPress={onLongPress}
      />
    );
  }
  return <MessageContent kind={kind} body={body} isOwn={isOwn} onLongPress={onLongPress} />;
}

export const StoredMessageRow = memo(function StoredMessageRow(props: StoredMessageRowProps): ReactElement {
  const { message, isOwn, isFirstOfDay, hasFooter, hasReceipt } = props;
  const status = message.readAt === null ? 'sent' : 'read';
  return (
    <View style={rowStyles.row}>
      {isFirstOfDay && <DaySeparator timestamp={message.sentAt} />}
      {renderContent(props)}
      {message.hasScamWarning && (
        <ScamWarning onReport={() => reportMessage(message)} onBlock={() => blockSender(message)} />
      )}
      {hasFooter && (
        <MessageFooter text={formatTime(message.sentAt)} isOwn={isOwn} status={hasReceipt ? status : undefined} />
      )}
    </View>
  );
});

export const rowStyles = StyleSheet.create({
  row: { gap: spacing.xs, paddingBottom: spacing.sm },
});
