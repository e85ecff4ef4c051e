import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { AppText } from '../../components/AppText';
import { FittedTitle } from '../../components/FittedTitle';
import { Icon } from '../../components/Icon';
import { MemberPhoto } from '../../components/MemberPhoto';
import { MotionView } from '../../components/MotionView';
import { PhotoFrame } from '../../components/PhotoFrame';
import type { Call } from '../../store/calls/callStore';
import { iconSizes, sizes, spacing } from '../../theme';
import { CallStatus } from './CallStatus';
import { getCallTitle } from './callTexts';

const PHOTO_ASPECT_RATIO = 0.8;
const MAX_FRAME_WIDTH = 288;

/** The other member's name and photo, shown whenever there is no video of them. */
export function CallPortrait({ call }: { call: Call }): ReactElement {
  const { displayName, photoKey } = call.profile;
  const [frameWidth, setFrameWidth] = useState(0);
  const isRinging = call.phase === 'incoming' || call.phase === 'outgoing';

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setFrameWidth(Math.min(MAX_FRAME_WIDTH, layout.width, layout.height * PHOTO_ASPECT_RATIO));
  }

  return (
    <View style={styles.portrait}>
      <View style={styles.overline}>
        <Icon
          name={call.mode === 'video' ? 'videocam-outline' : 'call-outline'}
          size={iconSizes.sm}
          color="accentOnDark"
        />
        <AppText variant="overline" color="accentOnDark">
          {getCallTitle(call)}
        </AppText>
      </View>
      <FittedTitle variant="display" color="surface" align="center" numberOfLines={2}>
        {displayName}
      </FittedTitle>
      <CallStatus call={call} align="center" />
      <View style={styles.photoArea} onLayout={handleLayout}>
        <MotionView animation={isRinging ? 'swing' : null} style={styles.photo}>
          <PhotoFrame aspectRatio={PHOTO_ASPECT_RATIO} rotationDegrees={-2} style={{ width: frameWidth }}>
            <MemberPhoto photoKey={photoKey} style={StyleSheet.absoluteFill} />
          </PhotoFrame>
        </MotionView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  portrait: { flex: 1, gap: spacing.xs, paddingTop: spacing.xxxl, paddingHorizontal: sizes.sheetGutter },
  overline: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  photo: { transformOrigin: 'top' },
  photoArea: { flex: 1, alignItems: 'center', justifyContent: 'center', margin: spacing.xl },
});
