import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { ProfileCard } from '../api/generated/schema';
import { useMe } from '../store/sessionStore';
import { borderWidths, colors, radii, spacing, stateStyles } from '../theme';
import { navigateToProfile } from '../utils/memberNavigation';
import { formatNameAndAge, LEANING_LABELS } from '../utils/profileLabels';
import { AppText } from './AppText';
import { Avatar } from './Avatar';
import { Icon } from './Icon';
import { NameAndAge } from './NameAndAge';

interface MemberRowProps {
  profile: ProfileCard;
  leading?: ReactNode;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  /** Continues the accessible name, to cover `leading` and `trailing`. */
  accessibilityDetail?: string;
}

/** A card that opens a member's profile. The viewer's own row is tinted and opens My profile. */
export function MemberRow({ profile, leading, trailing, accessibilityDetail }: MemberRowProps): ReactElement {
  const navigation = useNavigation();
  const { userId } = profile;
  const isViewer = useMe().userId === userId;
  const name = isViewer ? 'You' : formatNameAndAge(profile);

  return (
    <Pressable
      role="button"
      aria-label={accessibilityDetail === undefined ? name : `${name}, ${accessibilityDetail}`}
      onPress={() => (isViewer ? navigation.navigate('MyProfile') : navigateToProfile(navigation, userId))}
      style={({ pressed }) => [styles.row, isViewer && styles.viewerRow, pressed && stateStyles.pressed]}
    >
      {leading}
      <Avatar photoKey={profile.photoKey} />
      <View style={styles.text}>
        {isViewer ? <AppText variant="name">{name}</AppText> : <NameAndAge profile={profile} />}
        <AppText variant="small" color="textMuted" numberOfLines={1}>
          {LEANING_LABELS[profile.leaning]}
        </AppText>
      </View>
      {trailing ?? <Icon name="chevron-forward" color="textMuted" />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.lg,
    borderWidth: borderWidths.thin,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  viewerRow: { borderColor: colors.primaryBorder, backgroundColor: colors.primaryTint },
  text: { flex: 1 },
});
