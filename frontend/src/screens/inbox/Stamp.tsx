import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { MemberPhoto } from '../../components/MemberPhoto';
import { colors } from '../../theme';

export const STAMP_WIDTH = 63;
export const STAMP_HEIGHT = 70;
const NOTCH_PITCH = 7;
const NOTCH_RADIUS = 1.5;
const PHOTO_INSET = 5;

/** Returns the relative path commands of an edge that runs `length` points along the unit vector (x, y). */
function buildEdgePath(length: number, x: number, y: number): string {
  const flatLength = NOTCH_PITCH / 2 - NOTCH_RADIUS;
  const flat = `l${x * flatLength} ${y * flatLength}`;
  const notch = `a${NOTCH_RADIUS} ${NOTCH_RADIUS} 0 0 0 ${x * 2 * NOTCH_RADIUS} ${y * 2 * NOTCH_RADIUS}`;
  return `${flat}${notch}${flat}`.repeat(length / NOTCH_PITCH);
}

const OUTLINE_PATH = [
  'M0 0',
  buildEdgePath(STAMP_WIDTH, 1, 0),
  buildEdgePath(STAMP_HEIGHT, 0, 1),
  buildEdgePath(STAMP_WIDTH, -1, 0),
  buildEdgePath(STAMP_HEIGHT, 0, -1),
  'z',
].join('');

export function Stamp({ photoKey, isUnread }: { photoKey: string | null; isUnread: boolean }): ReactElement {
  return (
    <View aria-hidden style={isUnread && styles.tilted}>
      <Svg width={STAMP_WIDTH} height={STAMP_HEIGHT}>
        <Path d={OUTLINE_PATH} fill={isUnread ? colors.primary : colors.border} />
      </Svg>
      <MemberPhoto photoKey={photoKey} size="thumbnail" style={styles.photo} />
    </View>
  );
}

const styles = StyleSheet.create({
  tilted: { transform: [{ rotate: '-3deg' }] },
  photo: { position: 'absolute', inset: PHOTO_INSET, backgroundColor: colors.surfaceInset },
});
