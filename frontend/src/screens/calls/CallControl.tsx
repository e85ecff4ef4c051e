import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { MotionView } from '../../components/MotionView';
import { colors, iconSizes, radii, spacing, stateStyles } from '../../theme';

const DIAMETERS = { regular: 60, large: 72 } as const;

interface CallControlProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  /** Makes the control a switch, which is cream while on. */
  isOn?: boolean;
  tone?: 'danger' | 'success';
  size?: keyof typeof DIAMETERS;
  hasRipple?: boolean;
}

export function CallControl({
  label,
  icon,
  onPress,
  isOn,
  tone,
  size = 'regular',
  hasRipple,
}: CallControlProps): ReactElement {
  const diameter = DIAMETERS[size];
  const backgroundColor = colors[tone ?? (isOn ? 'surface' : 'fillOnDark')];
  return (
    <Pressable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.control, pressed && stateStyles.pressed]}
    >
      <View style={[styles.disc, { width: diameter, height: diameter, backgroundColor }]}>
        {hasRipple && <MotionView animation="ripple" style={[styles.ripple, { backgroundColor }]} />}
        {/* Ionicons has no hang-up icon, so the handset is turned face down. */}
        <View style={tone === 'danger' && styles.faceDown}>
          <Icon
            name={icon}
            size={size === 'large' ? iconSizes.xxl : iconSizes.xl}
            color={isOn ? 'heading' : 'surface'}
          />
        </View>
      </View>
      <AppText variant="smallStrong" color="surface" numberOfLines={1}>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  control: { alignItems: 'center', gap: spacing.sm },
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  ripple: { position: 'absolute', inset: 0, borderRadius: radii.full, opacity: 0, pointerEvents: 'none' },
  faceDown: { transform: [{ rotate: '135deg' }] },
});
