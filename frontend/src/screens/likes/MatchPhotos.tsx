import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import type { ProfileCard } from '../../api/generated/schema';
import { AppText } from '../../components/AppText';
import { HeartBadge } from '../../components/HeartBadge';
import { MemberPhoto } from '../../components/MemberPhoto';
import { MotionView } from '../../components/MotionView';
import { PhotoFrame } from '../../components/PhotoFrame';
import { useFontScale } from '../../hooks/useFontScale';
import { durationsMs, shadows, spacing } from '../../theme';

const PHOTO_ASPECT_RATIO = 164 / 205;
const COLLAGE_WIDTH = 340;
const COLLAGE_HEIGHT = 340;
const HEART_SIZE = 56;
/** Window height that the sheet's text and buttons need; the collage shrinks to fit the remainder. */
const RESERVED_HEIGHT = 370;
const MIN_SCALE = 0.55;

type PicturedMember = Pick<ProfileCard, 'displayName' | 'photoKey'>;

interface PrintProps {
  member: PicturedMember;
  rotationDegrees: number;
}

function Print({ member, rotationDegrees }: PrintProps): ReactElement {
  return (
    <PhotoFrame
      tape="small"
      aspectRatio={PHOTO_ASPECT_RATIO}
      rotationDegrees={rotationDegrees}
      caption={
        <AppText variant="accent" align="center" numberOfLines={1} allowFontScaling={false} style={styles.caption}>
          {member.displayName}
        </AppText>
      }
    >
      <MemberPhoto photoKey={member.photoKey} size="thumbnail" style={StyleSheet.absoluteFill} />
    </PhotoFrame>
  );
}

export function MatchPhotos({ viewer, member }: { viewer: PicturedMember; member: PicturedMember }): ReactElement {
  const { width, height } = useSafeAreaFrame();
  const reservedHeight = RESERVED_HEIGHT * useFontScale();
  const fittingScale = Math.min(
    1,
    (width - 2 * spacing.xl) / COLLAGE_WIDTH,
    (height - reservedHeight) / COLLAGE_HEIGHT,
  );
  const scale = Math.max(MIN_SCALE, fittingScale);

  return (
    <View aria-hidden style={[styles.area, { height: COLLAGE_HEIGHT * scale }]}>
      <View style={[styles.collage, { transform: [{ scale }] }]}>
        <MotionView animation="tiltInFromLeft" delayMs={durationsMs.short} style={[styles.print, styles.viewerPrint]}>
          <Print member={viewer} rotationDegrees={-6} />
        </MotionView>
        <MotionView animation="tiltInFromRight" delayMs={durationsMs.medium} style={[styles.print, styles.memberPrint]}>
          <Print member={member} rotationDegrees={5} />
        </MotionView>
        <MotionView animation="scaleIn" delayMs={durationsMs.spring} style={styles.heart}>
          <HeartBadge size={HEART_SIZE} style={shadows.raised} />
        </MotionView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { alignItems: 'center', justifyContent: 'center', marginVertical: spacing.lg },
  collage: { width: COLLAGE_WIDTH, height: COLLAGE_HEIGHT },
  print: { position: 'absolute', width: 180 },
  viewerPrint: { top: spacing.sm, left: 0 },
  memberPrint: { bottom: 0, right: 0 },
  caption: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
  heart: { position: 'absolute', top: '48%', left: (COLLAGE_WIDTH - HEART_SIZE) / 2 },
});
