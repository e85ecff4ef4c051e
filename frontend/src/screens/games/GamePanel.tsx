import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MotionView } from '../../components/MotionView';
import { TitleHeader } from '../../components/TitleHeader';
import { colors, radii, shadows, sizes, spacing } from '../../theme';

interface GamePanelProps {
  overline: string;
  title: string;
  trailing?: ReactNode;
  children: ReactNode;
}

/** A menu card over the lower part of the playing field. */
export function GamePanel({ overline, title, trailing, children }: GamePanelProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <MotionView animation="slideUp" style={[styles.panel, { bottom: Math.max(insets.bottom, spacing.md) }]}>
      <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
        <TitleHeader overline={overline} title={title} trailing={trailing} />
        {children}
      </ScrollView>
    </MotionView>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    maxHeight: '75%',
    borderRadius: radii.xxl,
    backgroundColor: colors.surface,
    ...shadows.raised,
  },
  content: { gap: spacing.md, padding: sizes.sheetGutter },
});
