import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View, type NativeScrollEvent } from 'react-native';

import type { ProfileDetail } from '../../api/generated/schema';
import { ActionMenuSheet } from '../../components/ActionMenuSheet';
import { Button } from '../../components/Button';
import { Pill } from '../../components/Pill';
import { MAIN_PHOTO_ASPECT_RATIO, ProfileBody } from '../../components/profile/ProfileBody';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { requestBlock } from '../../store/blockStore';
import { recordVisit } from '../../store/likesStore';
import { reportProfile } from '../../store/reportStore';
import { borderWidths, colors, spacing } from '../../theme';
import { ProfileActions } from './ProfileActions';
import { getProfileMenuActions } from './profileMenuActions';

interface ProfileViewProps {
  detail: ProfileDetail;
  isOwn: boolean;
  isMenuOpen: boolean;
  onMenuClose: () => void;
  /** Called when the name under the photo scrolls out of view or back into it. */
  onNameHiddenChange: (isHidden: boolean) => void;
}

export function ProfileView({
  detail,
  isOwn,
  isMenuOpen,
  onMenuClose,
  onNameHiddenChange,
}: ProfileViewProps): ReactElement {
  const navigation = useNavigation();
  const [photoIndex, setPhotoIndex] = useState(0);
  const { profile, inCommon, likesYou, match } = detail;
  const { userId } = profile;

  useEffect(() => recordVisit(userId), [userId]);

  async function blockMember(): Promise<void> {
    if (await requestBlock(profile)) navigation.goBack();
  }

  function handleScroll({ contentOffset, layoutMeasurement }: NativeScrollEvent): void {
    onNameHiddenChange(contentOffset.y > layoutMeasurement.width / MAIN_PHOTO_ASPECT_RATIO);
  }

  return (
    <>
      <ScreenScrollView
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => handleScroll(nativeEvent)}
        contentContainerStyle={!isOwn && styles.aboveFooter}
      >
        <ProfileBody
          profile={profile}
          inCommon={isOwn ? undefined : inCommon}
          onPhotoIndexChange={setPhotoIndex}
          photoOverlay={
            likesYou && match === null && <Pill label="Likes you" icon="heart" tone="tint" style={styles.likesYou} />
          }
        />
        {!isOwn && (
          <View style={styles.safetyActions}>
            <Button
              label="Report"
              icon="alert-circle-outline"
              variant="textMuted"
              size="compact"
              onPress={() => reportProfile(profile)}
            />
            <View style={styles.separator} />
            <Button label="Block" icon="ban-outline" variant="textMuted" size="compact" onPress={blockMember} />
          </View>
        )}
      </ScreenScrollView>
      {!isOwn && <ProfileActions detail={detail} />}
      <ActionMenuSheet
        isOpen={isMenuOpen}
        onClose={onMenuClose}
        title={profile.displayName}
        actions={getProfileMenuActions(detail, photoIndex, blockMember)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  aboveFooter: { gap: spacing.sm, paddingBottom: spacing.sm },
  likesYou: { position: 'absolute', left: spacing.md, bottom: spacing.md },
  safetyActions: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  separator: { width: borderWidths.thin, height: spacing.xl, backgroundColor: colors.border },
});
