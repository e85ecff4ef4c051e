import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { QueuedMessageFooter } from '../../components/chat/MessageFooter';
import { TextBubble } from '../../components/chat/TextBubble';
import { roomMessageOutbox } from '../../store/chatroomStore';
import type { OutboxEntry } from '../../store/outbox';
import { sizes, spacing } from '../../theme';

/** The member's own message before the server has stored it. */
export function QueuedMessageRow({ entry }: { entry: OutboxEntry<{ body: string }> }): ReactElement {
  const { id, payload, refusal } = entry;
  return (
    <View style={styles.row}>
      <TextBubble text={payload.body} isOwn />
      {refusal === null ? (
        <QueuedMessageFooter />
      ) : (
        <>
          <View accessible role="alert">
            <AppText variant="captionStrong" color="danger" align="right">
              Unable to send
            </AppText>
            <AppText variant="caption" align="right">
              {refusal.code === 'conflict' ? 'You were out of the room.' : refusal.text}
            </AppText>
          </View>
          <View style={styles.actions}>
            <Button label="Delete" variant="textMuted" size="compact" onPress={() => roomMessageOutbox.discard(id)} />
            <Button label="Send again" variant="tint" size="compact" onPress={() => roomMessageOutbox.retry(id)} />
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end', gap: spacing.xs, paddingHorizontal: sizes.gutter, paddingBottom: spacing.md },
  actions: { flexDirection: 'row', gap: spacing.xs },
});
