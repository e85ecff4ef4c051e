import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ProfileCard } from '../../api/generated/schema';
import { iconSizes, spacing } from '../../theme';
import { DISTANCE_BAND_LABELS, formatNameAndAge, LEANING_LABELS } from '../../utils/profileLabels';
import { AppText } from '../AppText';
import { FittedTitle } from '../FittedTitle';
import { Icon } from '../Icon';

interface ProfileCaptionProps {
  profile: Pick<ProfileCard, 'displayName' | 'age' | 'leaning' | 'distanceBand'>;
}

/** The text below the photo in a large PhotoFrame. */
export function ProfileCaption({ profile }: ProfileCaptionProps): ReactElement {
  return (
    <View style={styles.caption}>
      <FittedTitle variant="title">{formatNameAndAge(profile)}</FittedTitle>
      <View style={styles.details}>
        <AppText variant="label">{LEANING_LABELS[profile.leaning]}</AppText>
        {profile.distanceBand !== null && (
          <View style={styles.distance}>
            <Icon name="location-outline" size={iconSizes.sm} color="textMuted" />
            <AppText color="textMuted">{DISTANCE_BAND_LABELS[profile.distanceBand]}</AppText>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { paddingHorizontal: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.sm },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  distance: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
