import { format } from 'date-fns';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { colors } from '../../theme';

const DIAMETER = 56;
const WAVE_WIDTH = 72;
const WAVE_PATHS = [30, 41, 52].map((y) => `M1 ${y}q9 -8 18 -2t18 -2t18 -2t17 -3`);

/** A decorative cancellation mark with today's date. */
export function Postmark(): ReactElement {
  const today = new Date();
  const center = { cx: WAVE_WIDTH + DIAMETER / 2, cy: DIAMETER / 2 };
  return (
    <View aria-hidden>
      <Svg width={WAVE_WIDTH + DIAMETER} height={DIAMETER} fill="none" stroke={colors.borderEmphasis}>
        {WAVE_PATHS.map((path) => (
          <Path key={path} d={path} strokeLinecap="round" opacity={0.7} />
        ))}
        <Circle {...center} r={DIAMETER / 2 - 1} />
        <Circle {...center} r={DIAMETER / 2 - 5} strokeDasharray="1.5 3" />
      </Svg>
      <View style={styles.date}>
        <AppText variant="tabSelected" color="tabBar" allowFontScaling={false}>
          {format(today, 'MMM').toUpperCase()}
        </AppText>
        <AppText variant="nameSmall" color="tabBar" allowFontScaling={false}>
          {format(today, 'd')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  date: {
    position: 'absolute',
    right: 0,
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    transform: [{ rotate: '-10deg' }],
  },
});
