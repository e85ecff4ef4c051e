import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { ProfileCard } from '../../api/generated/schema';
import { requestBlock } from '../../store/blockStore';
import { openReportSheet } from '../../store/reportStore';
import { getDisplayName } from '../../utils/memberName';
import { navigateToProfile } from '../../utils/memberNavigation';
import { ActionMenuSheet, type MenuAction } from '../ActionMenuSheet';

const MAX_EXCERPT_LENGTH = 140;

interface SenderMenuProps {
  targetType: 'roomMessage' | 'cityBubble';
  targetId: string;
  body: string;
  senderId: string;
  /** Null if the sender has deleted their account. */
  profile: Pick<ProfileCard, 'displayName'> | null;
  isOpen: boolean;
  onClose: () => void;
}

function getExcerpt(body: string): string {
  const codePoints = [...body];
  return codePoints.length > MAX_EXCERPT_LENGTH ? `${codePoints.slice(0, MAX_EXCERPT_LENGTH).join('')}…` : body;
}

/** The options for another member's message in a chatroom or the city. */
export function SenderMenu({
  targetType,
  targetId,
  body,
  senderId,
  profile,
  ...sheetProps
}: SenderMenuProps): ReactElement {
  const navigation = useNavigation();
  const sender = { userId: senderId, displayName: getDisplayName(profile) };

  const profileAction: MenuAction = {
    label: 'View profile',
    icon: 'person-outline',
    onPress: () => navigateToProfile(navigation, senderId),
  };
  const reportAction: MenuAction = {
    label: 'Report message',
    icon: 'alert-circle-outline',
    onPress: () => openReportSheet({ targetType, targetId, ...sender }),
  };
  const blockAction: MenuAction = {
    label: `Block ${sender.displayName}`,
    icon: 'ban-outline',
    isDestructive: true,
    onPress: () => void requestBlock(sender),
  };

  return (
    <ActionMenuSheet
      title={sender.displayName}
      subtitle={`“${getExcerpt(body)}”`}
      actions={profile === null ? [reportAction] : [profileAction, reportAction, blockAction]}
      {...sheetProps}
    />
  );
}
