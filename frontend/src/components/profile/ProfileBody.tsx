import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CommonTraits, PublicProfile } from '../../api/generated/schema';
import { spacing } from '../../theme';
import { describeCommonTraits } from '../../utils/commonTraits';
import { AppText } from '../AppText';
import { MemberPhoto } from '../MemberPhoto';
import { NoteCard } from '../NoteCard';
import { PhotoFrame } from '../PhotoFrame';
import { PhotoPager } from './PhotoPager';
import { ProfileCaption } from './ProfileCaption';
import { ProfileFacts } from './ProfileFacts';

export const MAIN_PHOTO_ASPECT_RATIO = 342 / 404;
/** A longer bio is set in the text font, which is easier to read at length. */
const MAX_QUOTE_LENGTH = 220;

interface ProfileBodyProps {
  profile: Omit<PublicProfile, 'userId' | 'photoKey' | 'gender'>;
  inCommon?: CommonTraits;
  /** Lies on the main photo. */
  photoOverlay?: ReactNode;
  onPhotoIndexChange?: (index: number) => void;
}

/** A profile as other members see it. Render it inside a scroll view. */
export function ProfileBody({ profile, inCommon, photoOverlay, onPhotoIndexChange }: ProfileBodyProps): ReactElement {
  const commonLines = inCommon ? describeCommonTraits(inCommon) : [];
  const secondPhotoKey = profile.photoKeys[1];

  return (
    <View style={styles.body}>
      <PhotoFrame aspectRatio={MAIN_PHOTO_ASPECT_RATIO} caption={<ProfileCaption profile={profile} />}>
        <PhotoPager photoKeys={profile.photoKeys} onIndexChange={onPhotoIndexChange} />
        {photoOverlay}
      </PhotoFrame>

      {commonLines.length > 0 && (
        <NoteCard tone="tint" rotationDegrees={-0.6} style={styles.commonNote}>
          <AppText variant="accent">In common</AppText>
          {commonLines.map((line) => (
            <AppText key={line} variant="name">
              {line}
            </AppText>
          ))}
        </NoteCard>
      )}

      {secondPhotoKey !== undefined && (
        <PhotoFrame tape="none" aspectRatio={1}>
          <MemberPhoto photoKey={secondPhotoKey} style={StyleSheet.absoluteFill} />
        </PhotoFrame>
      )}

      {profile.bio !== '' && (
        <NoteCard style={styles.bioNote}>
          <AppText variant="overline">{`About ${profile.displayName}`}</AppText>
          <AppText variant={profile.bio.length > MAX_QUOTE_LENGTH ? 'input' : 'quote'}>{profile.bio}</AppText>
        </NoteCard>
      )}

      <ProfileFacts profile={profile} sharedHobbies={inCommon?.hobbies ?? []} />
    </View>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.lg },
  commonNote: { gap: 0, paddingVertical: spacing.md },
  bioNote: { gap: spacing.sm },
});
