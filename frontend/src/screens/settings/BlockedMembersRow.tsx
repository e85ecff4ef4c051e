import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { SettingsRow } from '../../components/SettingsRow';
import { useCachedList } from '../../hooks/useCachedList';
import { blockedMemberList } from '../../store/blockStore';

export function BlockedMembersRow(): ReactElement {
  const navigation = useNavigation();
  const { items, nextCursor } = useCachedList(blockedMemberList);
  const countText = nextCursor === null ? String(items.length) : `${items.length}+`;
  return (
    <SettingsRow
      icon="ban-outline"
      label="Blocked members"
      value={items.length > 0 ? countText : undefined}
      onPress={() => navigation.navigate('BlockedMembers')}
    />
  );
}
