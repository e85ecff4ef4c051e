import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { ChatMessage } from '../../api/generated/schema';
import { AppText } from '../../components/AppText';
import { MessagePressable } from '../../components/chat/MessagePressable';
import { Icon } from '../../components/Icon';
import { MemberPhoto } from '../../components/MemberPhoto';
import { getServices } from '../../services/services';
import type { QueuedPhoto } from '../../store/messageOutbox';
import { revealImage, useIsImageRevealed } from '../../store/revealedImageStore';
import { colors, iconSizes, radii, spacing } from '../../theme';
import { PlaceholderBubble } from './MessageContent';

const IMAGE_WIDTH = 212;
const COVER_HEIGHT = 160;
const MIN_IMAGE_HEIGHT = 120;
const MAX_IMAGE_HEIGHT = 284;
const COVER_BLUR_RADIUS = 40;

/** The size comes from the stored dimensions, so that the row keeps its height while the image loads. */
function getImageStyle(width: number | null, height: number | null): ViewStyle {
  const scaledHeight = width && height ? (IMAGE_WIDTH * height) / width : COVER_HEIGHT;
  return { height: Math.min(Math.max(scaledHeight, MIN_IMAGE_HEIGHT), MAX_IMAGE_HEIGHT) };
}

interface ImageMessageProps {
  message: ChatMessage;
  isOwn: boolean;
  /** The viewer has not written to the sender, so the image stays covered until it is tapped. */
  isFromNewContact: boolean;
  onOpen: (mediaKey: string) => void;
  onLongPress: (() => void) | undefined;
}

export function ImageMessage({
  message,
  isOwn,
  isFromNewContact,
  onOpen,
  onLongPress,
}: ImageMessageProps): ReactElement {
  const { mediaKey, mediaWidth, mediaHeight } = message;
  const isRevealed = useIsImageRevealed(mediaKey);
  if (mediaKey === null) return <PlaceholderBubble isOwn={isOwn} text="This photo is no longer available." />;

  if (isFromNewContact && !isRevealed) {
    return (
      <MessagePressable
        isOwn={isOwn}
        onPress={() => revealImage(mediaKey)}
        onLongPress={onLongPress}
        style={[styles.frame, styles.coveredFrame]}
      >
        <MemberPhoto
          photoKey={mediaKey}
          size="thumbnail"
          blurRadius={COVER_BLUR_RADIUS}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.cover}>
          <Icon name="eye-outline" size={iconSizes.xl} color="surface" />
          <AppText variant="label" color="surface">
            Tap to reveal
          </AppText>
          <AppText variant="caption" color="surface" align="center">
            Photo from someone new
          </AppText>
        </View>
      </MessagePressable>
    );
  }

  return (
    <MessagePressable
      isOwn={isOwn}
      accessibilityLabel="Open photo"
      onPress={() => onOpen(mediaKey)}
      onLongPress={onLongPress}
      style={[styles.frame, getImageStyle(mediaWidth, mediaHeight)]}
    >
      <MemberPhoto photoKey={mediaKey} placeholderIcon="image-outline" style={styles.image} />
    </MessagePressable>
  );
}

interface QueuedImageMessageProps {
  photo: QueuedPhoto;
  onPress: (() => void) | undefined;
  onLongPress: (() => void) | undefined;
}

export function QueuedImageMessage({ photo, ...handlers }: QueuedImageMessageProps): ReactElement {
  return (
    <MessagePressable
      isOwn
      accessibilityLabel="Your photo"
      {...handlers}
      style={[styles.frame, getImageStyle(photo.width, photo.height)]}
    >
      <Image
        source={getServices().outboxFiles.getFileUri(photo.fileId)}
        recyclingKey={photo.fileId}
        aria-hidden
        style={styles.image}
      />
    </MessagePressable>
  );
}

const styles = StyleSheet.create({
  frame: { width: IMAGE_WIDTH, overflow: 'hidden', borderRadius: radii.xl, backgroundColor: colors.divider },
  coveredFrame: { minHeight: COVER_HEIGHT, borderBottomLeftRadius: radii.xs },
  image: { flex: 1 },
  cover: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.md,
    backgroundColor: colors.scrim,
  },
});
