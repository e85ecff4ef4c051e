import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { MotionView } from '../../components/MotionView';
import { colors, radii, sizes, spacing } from '../../theme';

interface ProgressHeaderProps {
  stepIndex: number;
  stepCount: number;
  onBack: () => void;
}

export function ProgressHeader({ stepIndex, stepCount, onBack }: ProgressHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-back" label="Back" onPress={onBack} />
      <View aria-hidden style={styles.segments}>
        {Array.from({ length: stepCount }, (_, index) => (
          <View key={index} style={styles.segment}>
            {index <= stepIndex && <MotionView animation="scaleInX" style={styles.reached} />}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    height: sizes.stackHeader,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: sizes.gutter,
  },
  segments: { flex: 1, flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: spacing.xs, borderRadius: radii.full, backgroundColor: colors.border },
  reached: { flex: 1, borderRadius: radii.full, backgroundColor: colors.primary, transformOrigin: 'left' },
});
