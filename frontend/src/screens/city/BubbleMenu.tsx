import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ActionMenuSheet } from '../../components/ActionMenuSheet';
import type { RecentBubble } from '../../store/cityStore';
import { openReportSheet, requestBlock } from '../../store/safetyStore';

interface BubbleMenuProps {
  bubble: RecentBubble;
  isOpen: boolean;
  onClose(): void;
}

export function BubbleMenu({ bubble, isOpen, onClose }: BubbleMenuProps): ReactElement {
  const navigation = useNavigation();
  const { userId, displayName } = bubble.sender;
  return (
    <ActionMenuSheet
      isOpen={isOpen}
      onClose={onClose}
      title={displayName}
      subtitle={`“${bubble.body}”`}
      actions={[
        {
          label: 'View profile',
          icon: 'person-outline',
          onPress: () => navigation.navigate('ProfileDetail', { userId }),
        },
        {
          label: 'Report message',
          icon: 'flag-outline',
          onPress: () => openReportSheet({ targetType: 'cityBubble', targetId: bubble.bubbleId, userId, displayName }),
        },
        {
          label: `Block ${displayName}`,
          icon: 'ban-outline',
          isDestructive: true,
          onPress: () => void requestBlock({ userId, displayName }),
        },
      ]}
    />
  );
}
