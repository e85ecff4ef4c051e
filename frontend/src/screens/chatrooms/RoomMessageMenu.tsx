import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { RoomChatMessage } from '../../api/generated/schema';
import { ActionMenuSheet, type MenuAction } from '../../components/ActionMenuSheet';
import { openReportSheet, requestBlock } from '../../store/safetyStore';

interface RoomMessageMenuProps {
  message: RoomChatMessage;
  isOpen: boolean;
  onClose: () => void;
}

export function RoomMessageMenu({ message, isOpen, onClose }: RoomMessageMenuProps): ReactElement {
  const navigation = useNavigation();
  const sender = { userId: message.senderId, displayName: message.profile?.displayName ?? 'Deleted member' };

  const profileAction: MenuAction = {
    label: 'View profile',
    icon: 'person-outline',
    onPress: () => navigation.navigate('ProfileDetail', { userId: sender.userId }),
  };
  const reportAction: MenuAction = {
    label: 'Report message',
    icon: 'flag-outline',
    onPress: () => openReportSheet({ targetType: 'roomMessage', targetId: message.id, ...sender }),
  };
  const blockAction: MenuAction = {
    label: `Block ${sender.displayName}`,
    icon: 'ban-outline',
    isDestructive: true,
    onPress: () => void requestBlock(sender),
  };

  return (
    <ActionMenuSheet
      isOpen={isOpen}
      onClose={onClose}
      title={sender.displayName}
      actions={message.profile === null ? [reportAction] : [profileAction, reportAction, blockAction]}
    />
  );
}
