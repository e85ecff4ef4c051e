import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import type { CityMember } from '../../api/generated/schema';
import { Avatar } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { RowContent } from '../../components/RowContent';
import { iconSizes, stateStyles } from '../../theme';

interface NearbyRowProps {
  member: CityMember;
  /** What the member said. Without it, the row stands for their profile. */
  body?: string;
  onPress(): void;
}

export function NearbyRow({ member, body, onPress }: NearbyRowProps): ReactElement {
  const { displayName, photoKey } = member;
  return (
    <Pressable
      role="button"
      aria-label={body === undefined ? `View ${displayName}’s profile` : `${displayName} said: ${body}`}
      onPress={onPress}
      style={({ pressed }) => pressed && stateStyles.pressed}
    >
      <RowContent label={displayName} subtitle={body} leading={<Avatar photoKey={photoKey} />}>
        <Icon
          name={body === undefined ? 'chevron-forward' : 'ellipsis-horizontal'}
          size={iconSizes.sm}
          color="textMuted"
        />
      </RowContent>
    </Pressable>
  );
}
