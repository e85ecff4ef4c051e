import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { getErrorText } from '../../api/errorText';
import type { ConversationLookup, ConversationSummary } from '../../api/generated/schema';
import { requestBlock } from '../../store/blockStore';
import { useIsOnline } from '../../store/connectivityStore';
import { setMuted } from '../../store/conversationStore';
import { reportProfile } from '../../store/reportStore';
import { getDisplayName } from '../../utils/memberName';
import { navigateToProfile } from '../../utils/memberNavigation';
import { showToast } from '../../utils/toast';
import { ActionMenuSheet, type MenuAction } from '../ActionMenuSheet';

interface ConversationMenuProps extends ConversationLookup {
  userId: string;
  isOpen: boolean;
  onClose: () => void;
}

async function toggleMuted({ id, isMuted }: ConversationSummary): Promise<void> {
  try {
    await setMuted(id, !isMuted);
    showToast(isMuted ? 'Conversation unmuted.' : 'Conversation muted.');
  } catch (error) {
    showToast(getErrorText(error), { tone: 'error' });
  }
}

export function ConversationMenu({
  userId,
  profile,
  conversation,
  ...sheetProps
}: ConversationMenuProps): ReactElement {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const member = { userId, displayName: profile?.displayName ?? null };
  const actions: MenuAction[] = [];

  if (profile) {
    const onPress = () => navigateToProfile(navigation, userId);
    actions.push({ label: 'View profile', icon: 'person-outline', onPress });
  }
  if (!conversation?.isReadOnly) {
    const onPress = () => navigation.navigate('GiftCatalog', { userId });
    actions.push({ label: 'Send a gift', icon: 'gift-outline', onPress });
  }
  if (profile && conversation) {
    actions.push({
      label: conversation.isMuted ? 'Unmute' : 'Mute',
      subtitle: isOnline ? undefined : 'Available when you’re back online',
      icon: conversation.isMuted ? 'notifications-outline' : 'notifications-off-outline',
      isDisabled: !isOnline,
      onPress: () => void toggleMuted(conversation),
    });
  }
  actions.push(
    {
      label: 'Report',
      icon: 'alert-circle-outline',
      onPress: () => reportProfile(member),
    },
    { label: 'Block', icon: 'ban-outline', isDestructive: true, onPress: () => void requestBlock(member) },
  );

  return <ActionMenuSheet title={getDisplayName(profile)} actions={actions} {...sheetProps} />;
}
