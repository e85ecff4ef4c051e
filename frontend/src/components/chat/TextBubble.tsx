import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { borderWidths, colors, radii } from '../../theme';
import { AppText } from '../AppText';
import { MessagePressable, type MessagePressableProps } from './MessagePressable';

export const BUBBLE_MAX_WIDTH = 284;

interface TextBubbleProps extends Omit<MessagePressableProps, 'children'> {
  text: string;
}

export function TextBubble({ text, style, ...pressableProps }: TextBubbleProps): ReactElement {
  const { isOwn } = pressableProps;
  return (
    <MessagePressable
      {...pressableProps}
      style={[bubbleStyles.bubble, isOwn ? bubbleStyles.own : bubbleStyles.other, style]}
    >
      <AppText variant="bubble" color={isOwn ? 'surface' : 'text'}>
        {text}
      </AppText>
    </MessagePressable>
  );
}

export const bubbleStyles = StyleSheet.create({
  bubble: {
    maxWidth: BUBBLE_MAX_WIDTH,
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: radii.xl,
    borderWidth: borderWidths.thin,
  },
  own: { borderBottomRightRadius: radii.xs, borderColor: colors.primary, backgroundColor: colors.primary },
  other: { borderBottomLeftRadius: radii.xs, borderColor: colors.border, backgroundColor: colors.surface },
});
