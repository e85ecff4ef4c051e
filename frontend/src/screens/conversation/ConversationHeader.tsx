import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ConversationLookup } from '../../api/generated/schema';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { ConversationMenu } from '../../components/chat/ConversationMenu';
import { IconButton } from '../../components/IconButton';
import { LightStatusBar } from '../../components/LightStatusBar';
import { colors, sizes, spacing, stateStyles } from '../../theme';
import { getDisplayName } from '../../utils/memberName';
import { navigateToProfile } from '../../utils/memberNavigation';
import { DISTANCE_BAND_LABELS } from '../../utils/profileLabels';
import { CallButtons } from '../calls/CallButtons';

const HEADER_HEIGHT = 60;
const AVATAR_SIZE = 40;

interface ConversationHeaderProps {
  userId: string;
  lookup: ConversationLookup | undefined;
}

function MemberButton({ profile }: Pick<ConversationLookup, 'profile'>): ReactElement {
  const navigation = useNavigation();
  const details = profile?.distanceBand && DISTANCE_BAND_LABELS[profile.distanceBand];
  return (
    <Pressable
      role="button"
      aria-label={profile ? `${profile.displayName}, view profile` : undefined}
      disabled={profile === null}
      onPress={() => profile && navigateToProfile(navigation, profile.userId)}
      style={({ pressed }) => [styles.member, pressed && stateStyles.pressed]}
    >
      <Avatar photoKey={profile?.photoKey ?? null} size={AVATAR_SIZE} />
      <View style={styles.memberText}>
        <AppText variant="name" color="accentOnDark" numberOfLines={1}>
          {getDisplayName(profile)}
        </AppText>
        {details && (
          <AppText variant="caption" color="border" numberOfLines={1}>
            {details}
          </AppText>
        )}
      </View>
    </Pressable>
  );
}

export function ConversationHeader({ userId, lookup }: ConversationHeaderProps): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <View style={[styles.header, { paddingTop: insets.top, minHeight: insets.top + HEADER_HEIGHT }]}>
      <LightStatusBar />
      <IconButton icon="chevron-back" label="Back" variant="plainOnDark" onPress={navigation.goBack} />
      {lookup && (
        <>
          <MemberButton profile={lookup.profile} />
          {lookup.profile && !lookup.conversation?.isReadOnly && <CallButtons profile={lookup.profile} />}
          <IconButton
            icon="ellipsis-horizontal"
            label="Conversation options"
            variant="plainOnDark"
            onPress={() => setIsMenuOpen(true)}
          />
          <ConversationMenu userId={userId} {...lookup} isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.heading,
  },
  member: { flex: 1, minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  memberText: { flex: 1, paddingVertical: spacing.xs },
});
