import { useState, type ReactElement } from 'react';

import type { RecentSender } from '../../api/generated/schema';
import { ActionMenuSheet, type MenuAction } from '../../components/ActionMenuSheet';
import { IconButton } from '../../components/IconButton';
import { recentSenderList, requestBlock, requestUnblock } from '../../store/blockStore';
import { openReportSheet } from '../../store/reportStore';
import { formatShortDate } from '../../utils/dates';
import { getDisplayName, getMemberName } from '../../utils/memberName';
import { MemberListScreen } from './MemberListScreen';

function getActions(sender: RecentSender): MenuAction[] {
  const { userId, displayName, isBlocked, lastMessageId } = sender;
  const reportAction: MenuAction = {
    label: 'Report',
    subtitle: 'Sends their last few messages to our moderators',
    icon: 'alert-circle-outline',
    onPress: () => openReportSheet({ targetType: 'message', targetId: lastMessageId, userId, displayName, isBlocked }),
  };
  const blockAction: MenuAction = isBlocked
    ? { label: 'Unblock', icon: 'lock-open-outline', onPress: () => void requestUnblock(sender) }
    : { label: 'Block', icon: 'ban-outline', isDestructive: true, onPress: () => void requestBlock(sender) };
  return [reportAction, blockAction];
}

export function RecentSendersScreen(): ReactElement {
  const [menu, setMenu] = useState<{ sender: RecentSender; isOpen: boolean } | null>(null);

  return (
    <>
      <MemberListScreen
        title="Recent senders"
        introduction="Everyone who messaged you in the last 30 days. You can report or block them even if their profile is gone."
        list={recentSenderList}
        empty={{
          art: 'inbox',
          title: 'No recent messages',
          body: 'Anyone who messages you stays here for 30 days, so you can report or block them.',
        }}
        errorTitle="We couldn’t load recent senders"
        getDetail={({ lastMessageAt, isBlocked }) =>
          `Wrote ${formatShortDate(lastMessageAt)}${isBlocked ? ' · Blocked' : ''}`
        }
        renderAction={(sender) => (
          <IconButton
            icon="ellipsis-horizontal"
            label={`Report or block ${getMemberName(sender)}`}
            onPress={() => setMenu({ sender, isOpen: true })}
          />
        )}
      />
      {menu !== null && (
        <ActionMenuSheet
          isOpen={menu.isOpen}
          onClose={() => setMenu({ ...menu, isOpen: false })}
          title={getDisplayName(menu.sender)}
          actions={getActions(menu.sender)}
        />
      )}
    </>
  );
}
