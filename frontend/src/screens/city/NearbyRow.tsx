import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { CityMember } from '../../api/generated/schema';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { sizes, spacing, stateStyles } from '../../theme';

interface NearbyRowProps {
  member: CityMember;
  /** What the member said. Without it, the row stands for their profile. */
  body?: string;
  onPress(): void;
}

export function NearbyRow({ member, body, onPress }: NearbyRowProps): ReactElement {
  const { displayName, photoKey } = member;
  return (
    <>
      <Divider />
      <Pressable
        role="button"
        aria-label={body === undefined ? `View ${displayName}’s profile` : `${displayName} said: ${body}`}
        onPress={onPress}
        style={({ pressed }) => [styles.row, pressed && stateStyles.pressed]}
      >
        <Avatar photoKey={photoKey} />
        <View style={styles.text}>
          <AppText variant="label" color="heading" numberOfLines={1}>
            {displayName}
          </AppText>
          {body !== undefined && <AppText variant="bubble">{body}</AppText>}
        </View>
        <Icon name={body === undefined ? 'chevron-forward' : 'ellipsis-horizontal'} color="textMuted" />
      </Pressable>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
