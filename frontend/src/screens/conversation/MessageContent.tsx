import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { MessageKind } from '../../api/generated/schema';
import { AppText } from '../../components/AppText';
import { MessagePressable, type MessagePressableProps } from '../../components/chat/MessagePressable';
import { bubbleStyles, TextBubble } from '../../components/chat/TextBubble';
import { GiftDisc } from '../../components/GiftDisc';
import { colors, radii, spacing } from '../../theme';
import { findGif } from '../../utils/gifs';
import { findGift } from '../../utils/giftCatalog';
import { findSticker } from '../../utils/stickers';

const STICKER_SIZE = 96;
const GIF_SIZE = 180;
const GIFT_DISC_SIZE = 64;

interface MessageContentProps extends Pick<MessagePressableProps, 'isOwn' | 'onPress' | 'onLongPress'> {
  kind: MessageKind;
  body: string;
}

export function PlaceholderBubble({ isOwn, text }: { isOwn: boolean; text: string }): ReactElement {
  return (
    <MessagePressable isOwn={isOwn} style={[bubbleStyles.bubble, styles.placeholder]}>
      <AppText variant="small" color="textMuted">
        {text}
      </AppText>
    </MessagePressable>
  );
}

/** A text, sticker, GIF or gift message. */
export function MessageContent({ kind, body, ...pressableProps }: MessageContentProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  if (kind === 'text') {
    return (
      <TextBubble text={body} accessibilityLabel={pressableProps.isOwn ? `You: ${body}` : body} {...pressableProps} />
    );
  }

  const sticker = kind === 'sticker' && findSticker(body);
  if (sticker) {
    return (
      <MessagePressable accessibilityLabel={`Sticker: ${sticker.label}`} {...pressableProps}>
        <Image source={sticker.source} recyclingKey={body} aria-hidden style={styles.sticker} />
      </MessagePressable>
    );
  }

  const gif = kind === 'gif' && findGif(body);
  if (gif) {
    return (
      <MessagePressable accessibilityLabel={`GIF: ${gif.label}`} {...pressableProps}>
        <Image source={gif.source} recyclingKey={body} autoplay={!isMotionReduced} aria-hidden style={styles.gif} />
      </MessagePressable>
    );
  }

  const gift = kind === 'gift' && findGift(body);
  if (gift) {
    return (
      <MessagePressable
        {...pressableProps}
        style={[bubbleStyles.bubble, bubbleStyles.other, pressableProps.isOwn && styles.ownGift, styles.gift]}
      >
        <GiftDisc code={body} size={GIFT_DISC_SIZE} />
        <View style={styles.giftText}>
          <AppText variant="overline">{pressableProps.isOwn ? 'You sent a gift' : 'A gift for you'}</AppText>
          <AppText variant="name">{gift.name}</AppText>
        </View>
      </MessagePressable>
    );
  }

  return <PlaceholderBubble isOwn={pressableProps.isOwn} text="Update Porchlight to see this message." />;
}

const styles = StyleSheet.create({
  placeholder: { borderColor: colors.border, borderStyle: 'dashed' },
  sticker: { width: STICKER_SIZE, height: STICKER_SIZE, marginVertical: spacing.xs },
  gif: { width: GIF_SIZE, height: GIF_SIZE, borderRadius: radii.xl },
  gift: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  ownGift: { borderBottomLeftRadius: radii.xl, borderBottomRightRadius: radii.xs },
  giftText: { flexShrink: 1, paddingRight: spacing.xs },
});
