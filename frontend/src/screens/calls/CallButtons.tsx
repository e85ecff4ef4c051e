import type { ReactElement } from 'react';

import type { CallMode, ProfileCard } from '../../api/generated/schema';
import { IconButton } from '../../components/IconButton';
import { startCall } from '../../store/calls/callActions';
import { useIsOnline } from '../../store/connectivityStore';
import { useMe } from '../../store/sessionStore';

const BUTTONS = [
  { mode: 'audio', icon: 'call-outline', label: 'Audio call' },
  { mode: 'video', icon: 'videocam-outline', label: 'Video call' },
] as const satisfies { mode: CallMode; icon: string; label: string }[];

/** The call buttons of a conversation's header, which only an upgraded member has. */
export function CallButtons({ profile }: { profile: ProfileCard }): ReactElement[] | null {
  const { isUpgraded } = useMe();
  const isOnline = useIsOnline();
  if (!isUpgraded) return null;
  return BUTTONS.map(({ mode, icon, label }) => (
    <IconButton
      key={mode}
      icon={icon}
      label={label}
      variant="plainOnDark"
      isDisabled={!isOnline}
      onPress={() => void startCall(profile, mode)}
    />
  ));
}
