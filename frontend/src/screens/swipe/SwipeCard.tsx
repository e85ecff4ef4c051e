import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import type { ProfileCard, Verdict } from '../../api/generated/schema';
import { IconButton } from '../../components/IconButton';
import { MemberPhoto } from '../../components/MemberPhoto';
import { PhotoFrame } from '../../components/PhotoFrame';
import { ProfileCaption } from '../../components/profile/ProfileCaption';
import { reportProfile } from '../../store/reportStore';
import { spacing } from '../../theme';
import { navigateToProfile } from '../../utils/memberNavigation';
import { DISTANCE_BAND_LABELS, formatNameAndAge, LEANING_LABELS } from '../../utils/profileLabels';
import { useCardMotion, type CardPosition } from './useCardMotion';
import { VerdictStamp } from './VerdictStamp';

const MAX_TAP_DISTANCE = 8;
/** A short screen crops the photo, and faces tend to be in its upper part. */
const FACE_POSITION = { top: '25%', left: '50%' } as const;

interface SwipeCardProps {
  profile: ProfileCard;
  position: CardPosition;
  undoneVerdict: Verdict | null;
  onVerdict: (verdict: Verdict) => void;
}

export function SwipeCard({ profile, ...motionOptions }: SwipeCardProps): ReactElement {
  const navigation = useNavigation();
  const { pan, offsetX, cardStyle, detailStyle } = useCardMotion(motionOptions);
  const { userId, displayName } = profile;
  const isTop = motionOptions.position === 'top';

  const openProfile = () => navigateToProfile(navigation, userId);
  const tap = Gesture.Tap().enabled(isTop).maxDistance(MAX_TAP_DISTANCE).runOnJS(true).onStart(openProfile);

  return (
    <Animated.View aria-hidden={!isTop} style={[styles.card, !isTop && styles.inactive, cardStyle]}>
      <GestureDetector gesture={Gesture.Race(pan, tap)}>
        <View
          accessible
          role="button"
          aria-label={`${formatNameAndAge(profile)}, ${LEANING_LABELS[profile.leaning]}`}
          aria-valuetext={profile.distanceBand === null ? undefined : DISTANCE_BAND_LABELS[profile.distanceBand]}
          accessibilityHint="Opens the profile"
          accessibilityActions={[{ name: 'activate' }]}
          onAccessibilityAction={openProfile}
          style={styles.fill}
        >
          <PhotoFrame
            tape={motionOptions.position === 'next' ? 'none' : 'regular'}
            style={styles.fill}
            caption={
              <Animated.View style={[styles.caption, detailStyle]}>
                <ProfileCaption profile={profile} />
              </Animated.View>
            }
          >
            <MemberPhoto
              photoKey={profile.photoKey}
              priority="high"
              contentPosition={FACE_POSITION}
              style={StyleSheet.absoluteFill}
            />
            <VerdictStamp verdict="hot" offsetX={offsetX} />
            <VerdictStamp verdict="not" offsetX={offsetX} />
          </PhotoFrame>
        </View>
      </GestureDetector>
      {isTop && (
        <IconButton
          icon="alert-circle-outline"
          label={`Report ${displayName}`}
          variant="plain"
          color="textMuted"
          onPress={() => reportProfile(profile)}
          style={styles.report}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  inactive: { pointerEvents: 'none' },
  fill: { flex: 1 },
  caption: { paddingRight: spacing.xxl },
  report: { position: 'absolute', right: spacing.xs, bottom: spacing.xs },
});
