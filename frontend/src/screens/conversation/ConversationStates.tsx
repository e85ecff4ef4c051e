import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ProfileCard } from '../../api/generated/schema';
import { AppText } from '../../components/AppText';
import { FittedTitle } from '../../components/FittedTitle';
import { Icon } from '../../components/Icon';
import { MemberPhoto } from '../../components/MemberPhoto';
import { PhotoFrame } from '../../components/PhotoFrame';
import { ScreenFooter } from '../../components/ScreenFooter';
import { spacing } from '../../theme';

export function FirstMessagePrompt({ profile }: { profile: ProfileCard }): ReactElement {
  return (
    <View style={styles.prompt}>
      <PhotoFrame tape="small" rotationDegrees={-3} aspectRatio={0.85} style={styles.promptFrame}>
        <MemberPhoto photoKey={profile.photoKey} size="thumbnail" style={styles.promptPhoto} />
      </PhotoFrame>
      <FittedTitle variant="heading" align="center">
        {`Say hello to ${profile.displayName}`}
      </FittedTitle>
      <AppText color="textMuted" align="center">
        A question about something in their profile is a good way to start.
      </AppText>
    </View>
  );
}

/** Replaces the composer of a conversation that takes no more messages. */
export function ReadOnlyNotice({ isMemberDeleted }: { isMemberDeleted: boolean }): ReactElement {
  return (
    <ScreenFooter isRaised style={styles.notice}>
      <Icon name="lock-closed-outline" color="textMuted" />
      <AppText variant="small" color="textMuted" style={styles.noticeText}>
        {isMemberDeleted
          ? 'This member deleted their account. You can still read your messages.'
          : 'This match has ended. You can read your messages, and write again if you match again.'}
      </AppText>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  prompt: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm, padding: spacing.xxxl },
  promptFrame: { width: 148, marginBottom: spacing.lg },
  promptPhoto: { flex: 1 },
  notice: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  noticeText: { flex: 1 },
});
