import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { TextBubble } from '../../components/chat/TextBubble';
import { Icon } from '../../components/Icon';
import { roomMessageOutbox } from '../../store/chatroomStore';
import type { OutboxEntry } from '../../store/outbox';
import { iconSizes, sizes, spacing } from '../../theme';

/** The member's own message before the server has stored it. */
export function QueuedMessageRow({ entry }: { entry: OutboxEntry<{ body: string }> }): ReactElement {
  const { id, payload, refusal } = entry;
  return (
    <View style={styles.row}>
      <TextBubble text={payload.body} isOwn />
      {refusal === null ? (
        <View accessible aria-label="Waiting to send">
          <Icon name="time-outline" size={iconSizes.sm} color="textMuted" />
        </View>
      ) : (
        <>
          <AppText role="alert" variant="small" color="danger" align="right">
            {refusal.code === 'conflict' ? 'Not sent, because you were out of the room.' : `Not sent. ${refusal.text}`}
          </AppText>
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
