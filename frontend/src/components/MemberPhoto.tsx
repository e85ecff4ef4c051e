import { Image, type ImageProps } from 'expo-image';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { getMediaSource, type MediaSize } from '../api/mediaSource';
import { useConnectivityStore } from '../store/connectivityStore';
import { useIsPhotoHidden } from '../store/hiddenPhotoStore';
import { colors, durationsMs, iconSizes } from '../theme';
import { Icon, type IconName } from './Icon';

interface MemberPhotoProps extends Pick<ImageProps, 'blurRadius' | 'contentFit' | 'contentPosition' | 'priority'> {
  /** Null, or a photo that fails to load, shows a placeholder. */
  photoKey: string | null;
  size?: MediaSize;
  /** Omit it when the surrounding control already names the member. */
  accessibilityLabel?: string;
  placeholderIcon?: IconName;
  placeholderIconSize?: number;
  style?: StyleProp<ViewStyle>;
}

/** An image from the server, requested with the session token. */
export function MemberPhoto({
  photoKey,
  size = 'full',
  accessibilityLabel,
  placeholderIcon = 'person',
  placeholderIconSize = iconSizes.xxl,
  style,
  ...imageProps
}: MemberPhotoProps): ReactElement {
  const source = useMemo(() => (photoKey === null ? null : getMediaSource(photoKey, size)), [photoKey, size]);
  const isHidden = useIsPhotoHidden(photoKey);
  // A failure counts only for this photo and connection state: a recycled cell or a reconnection tries again.
  const isSocketConnected = useConnectivityStore((state) => state.isSocketConnected);
  const attemptId = `${photoKey}:${isSocketConnected}`;
  const [failedAttemptId, setFailedAttemptId] = useState<string | null>(null);

  return (
    <View aria-hidden={accessibilityLabel === undefined} style={[styles.frame, style]}>
      {source === null || isHidden || failedAttemptId === attemptId ? (
        <Icon name={placeholderIcon} size={placeholderIconSize} color="borderEmphasis" />
      ) : (
        <Image
          source={source}
          recyclingKey={photoKey}
          accessible={accessibilityLabel !== undefined}
          accessibilityLabel={accessibilityLabel}
          cachePolicy="memory-disk"
          transition={durationsMs.short}
          onError={() => setFailedAttemptId(attemptId)}
          style={StyleSheet.absoluteFill}
          {...imageProps}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', backgroundColor: colors.divider },
});
