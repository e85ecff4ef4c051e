import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Me } from '../api/generated/schema';
import { useMe } from '../store/sessionStore';
import { spacing } from '../theme';
import { formatCount } from '../utils/text';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';

interface UnderReviewNoticeProps {
  /** Shows a button when every photo is hidden. Omit it on the screen that edits photos. */
  onReplacePhoto?: () => void;
  style?: StyleProp<ViewStyle>;
}

function getNotice({ profile, supportEmail }: Me): { body: string; needsPhoto: boolean } | null {
  if (profile === null) return null;
  const hiddenCount = profile.hiddenPhotoKeys.length;
  if (profile.isUnderReview) {
    const body = `Your profile is hidden while our moderators take a look. Your conversations stay open. Questions? Write to ${supportEmail}.`;
    return { body, needsPhoto: false };
  }
  if (hiddenCount === 0) return null;
  if (hiddenCount < profile.photoKeys.length) {
    return {
      body: `Other members can’t see ${formatCount(hiddenCount, 'photo')} of yours for now.`,
      needsPhoto: false,
    };
  }
  const subject = hiddenCount === 1 ? 'Your photo is' : 'Your photos are';
  return { body: `${subject} hidden, so members see a placeholder. Add a new one to be seen again.`, needsPhoto: true };
}

/** Tells the signed-in member that their profile or a photo is hidden. It renders nothing otherwise. */
export function UnderReviewNotice({ onReplacePhoto, style }: UnderReviewNoticeProps): ReactElement | null {
  const notice = getNotice(useMe());
  if (notice === null) return null;

  return (
    <Card tone="tint" style={[styles.card, style]}>
      <Icon name="eye-off-outline" color="primary" />
      <View style={styles.text}>
        <AppText variant="label" color="primary" role="heading">
          Under review
        </AppText>
        <AppText variant="small">{notice.body}</AppText>
        {notice.needsPhoto && onReplacePhoto && (
          <Button
            label="Add a photo"
            icon="camera-outline"
            size="compact"
            onPress={onReplacePhoto}
            style={styles.action}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: spacing.xs },
  action: { alignSelf: 'flex-start', marginTop: spacing.sm },
});
