import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { ReceivedVisit } from '../../api/generated/schema';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Divider } from '../../components/Divider';
import { HeartBadge } from '../../components/HeartBadge';
import { NameAndAge } from '../../components/NameAndAge';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { borderWidths, colors, radii, spacing, stateStyles } from '../../theme';
import { formatDay, formatElapsedTime } from '../../utils/dates';
import { navigateToProfile } from '../../utils/memberNavigation';
import { DISTANCE_BAND_LABELS, formatNameAndAge, LEANING_LABELS } from '../../utils/profileLabels';

export const VISITOR_ROW_HEIGHT = 80;
export const VISITOR_AVATAR_SIZE = 60;
const HEART_SIZE = 26;

interface VisitorRowProps {
  visit: ReceivedVisit;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

/** The rows of one day join into one card, below that day's heading. */
export function VisitorRow({ visit, isFirstOfDay, isLastOfDay }: VisitorRowProps): ReactElement {
  const navigation = useNavigation();
  const isNarrow = useIsNarrowScreen();
  const { profile, at, likesYou } = visit;
  const name = formatNameAndAge(profile);
  const time = formatElapsedTime(at);
  const details = [LEANING_LABELS[profile.leaning], profile.distanceBand && DISTANCE_BAND_LABELS[profile.distanceBand]];

  return (
    <View>
      {isFirstOfDay && (
        <AppText variant="overline" role="heading" color="textMuted" style={styles.day}>
          {formatDay(at)}
        </AppText>
      )}
      <View style={[styles.card, isFirstOfDay && styles.cardTop, isLastOfDay && styles.cardBottom]}>
        {!isFirstOfDay && <Divider />}
        <Pressable
          role="button"
          aria-label={[name, ...details, time, likesYou && 'Likes you'].filter(Boolean).join(', ')}
          onPress={() => navigateToProfile(navigation, profile.userId)}
          style={({ pressed }) => [styles.row, pressed && stateStyles.pressed]}
        >
          <View>
            <Avatar photoKey={profile.photoKey} size={VISITOR_AVATAR_SIZE} />
            {likesYou && <HeartBadge size={HEART_SIZE} style={styles.heart} />}
          </View>
          <View style={styles.text}>
            <View style={styles.line}>
              <NameAndAge profile={profile} style={styles.name} />
              <AppText variant="caption" color="textMuted">
                {time}
              </AppText>
            </View>
            <View style={styles.line}>
              <AppText variant="small" color="textMuted" style={styles.text}>
                {details.filter(Boolean).join(' · ')}
              </AppText>
              {likesYou && !isNarrow && (
                <AppText variant="captionStrong" color="primary">
                  Likes you
                </AppText>
              )}
            </View>
          </View>
        </Pressable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  day: { marginTop: spacing.md, marginBottom: spacing.sm },
  card: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: borderWidths.thin,
    borderRightWidth: borderWidths.thin,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  cardTop: { borderTopWidth: borderWidths.thin, borderTopLeftRadius: radii.lg, borderTopRightRadius: radii.lg },
  cardBottom: {
    marginBottom: spacing.xs,
    borderBottomWidth: borderWidths.thin,
    borderBottomLeftRadius: radii.lg,
    borderBottomRightRadius: radii.lg,
  },
  row: {
    minHeight: VISITOR_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  heart: { position: 'absolute', right: -spacing.xs, bottom: -2 },
  text: { flex: 1, gap: 2 },
  name: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
});
