import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FittedTitle } from '../../components/FittedTitle';
import { MemberPhoto } from '../../components/MemberPhoto';
import { PhotoFrame } from '../../components/PhotoFrame';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useOwnProfile } from '../../store/profileStore';
import { useMe } from '../../store/sessionStore';
import { spacing, stateStyles } from '../../theme';
import { formatNameAndAge, LEANING_LABELS, RELIGION_LABELS } from '../../utils/profileLabels';

const PHOTO_ASPECT_RATIO = 0.8;

export function ProfileSummary(): ReactElement {
  const navigation = useNavigation();
  const { isUpgraded } = useMe();
  const profile = useOwnProfile();
  const photoKey = profile.photoKeys.find((key) => !profile.hiddenPhotoKeys.includes(key)) ?? null;
  const leaning = LEANING_LABELS[profile.leaning];
  const isNarrow = useIsNarrowScreen();
  const separator = isNarrow ? '\n' : ' · ';

  return (
    <View style={styles.summary}>
      <Pressable
        role="button"
        aria-label="Preview my profile"
        onPress={() => navigation.navigate('ProfilePreview')}
        style={({ pressed }) => [styles.photoButton, pressed && stateStyles.pressed]}
      >
        <PhotoFrame tape="small" rotationDegrees={-2} aspectRatio={PHOTO_ASPECT_RATIO}>
          <MemberPhoto photoKey={photoKey} style={StyleSheet.absoluteFill} />
        </PhotoFrame>
      </Pressable>
      <View style={styles.details}>
        <AppText variant="overline">{isUpgraded ? 'Gold member' : 'Free member'}</AppText>
        <FittedTitle variant={isNarrow ? 'heading' : 'title'}>{formatNameAndAge(profile)}</FittedTitle>
        <AppText color="textMuted">
          {profile.religion === 'undisclosed' ? leaning : `${leaning}${separator}${RELIGION_LABELS[profile.religion]}`}
        </AppText>
        <Button
          label="Edit profile"
          icon="create-outline"
          variant="secondary"
          size="compact"
          onPress={() => navigation.navigate('EditProfile')}
          style={styles.editButton}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl, paddingVertical: spacing.sm },
  photoButton: { width: '41%', marginLeft: spacing.xs },
  details: { flex: 1 },
  editButton: { alignSelf: 'flex-start', marginTop: spacing.lg },
});
