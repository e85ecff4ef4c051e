import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { ProfileBody } from '../../components/profile/ProfileBody';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { StackHeader } from '../../components/StackHeader';
import { useProfileDraftStore } from '../../store/profileDraftStore';
import { useOwnProfile } from '../../store/profileStore';
import { spacing } from '../../theme';
import { toProfileUpdate } from '../../utils/profileDraft';

export function ProfilePreviewScreen(): ReactElement {
  const draft = useProfileDraftStore((state) => state.draft);
  const profile = { ...useOwnProfile(), ...(draft && toProfileUpdate(draft)) };
  const photoKeys = profile.photoKeys.filter((key) => !profile.hiddenPhotoKeys.includes(key));

  return (
    <Screen>
      <StackHeader title="Preview" />
      <ScreenScrollView contentContainerStyle={styles.content}>
        <AppText variant="small" color="textMuted" align="center">
          {draft ? 'How members will see you once you save' : 'How members see you'}
        </AppText>
        <ProfileBody profile={{ ...profile, photoKeys, distanceBand: null }} />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingTop: 0 },
});
