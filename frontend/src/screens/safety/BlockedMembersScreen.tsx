import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { blockedMemberList, requestUnblock } from '../../store/blockStore';
import { formatShortDate } from '../../utils/dates';
import { getMemberName } from '../../utils/memberName';
import { MemberListScreen } from './MemberListScreen';

export function BlockedMembersScreen(): ReactElement {
  return (
    <MemberListScreen
      title="Blocked members"
      introduction="You and these members can’t see or message each other. They haven’t been told."
      list={blockedMemberList}
      empty={{
        art: 'blocked',
        title: 'No one is blocked',
        body: 'If someone bothers you, block them from their profile or your conversation.',
      }}
      errorTitle="We couldn’t load your blocked list"
      getDetail={({ blockedAt }) => `Blocked ${formatShortDate(blockedAt)}`}
      renderAction={(member) => (
        <Button
          label="Unblock"
          accessibilityLabel={`Unblock ${getMemberName(member)}`}
          variant="secondary"
          size="compact"
          onPress={() => void requestUnblock(member)}
        />
      )}
    />
  );
}
