import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { borderWidths, colors, MAX_COMPACT_FONT_SCALE, radii, shadows, spacing, stateStyles } from '../../theme';
import { AppText } from '../AppText';
import { Pill } from '../Pill';
import { CELL_CAPTION_HEIGHT, CELL_PHOTO_ASPECT_RATIO, gridStyles } from './gridLayout';

const FRAME_PADDING = 6;

export interface GridCellProps {
  title: string;
  /** Rendered in place of `title`, which remains in the accessible name. */
  titleContent?: ReactNode;
  subtitle: string;
  pillLabel?: string;
  /** Draws the cell as a tilted photo print, held by tape with this text. */
  tape?: { label: string; rotationDegrees: number };
  /** A control in the photo's lower right corner. */
  action?: ReactNode;
  onPress: () => void;
  /** The image, which must fill its parent. */
  children: ReactNode;
}

export function GridCell(props: GridCellProps): ReactElement {
  const { title, titleContent, subtitle, pillLabel, tape, action, onPress, children } = props;
  return (
    <View style={gridStyles.slot}>
      <Pressable
        role="button"
        aria-label={[title, subtitle, pillLabel, tape?.label].filter(Boolean).join(', ')}
        onPress={() => onPress()}
        style={({ pressed }) => [
          styles.cell,
          tape && [styles.print, { transform: [{ rotate: `${tape.rotationDegrees}deg` }] }],
          pressed && stateStyles.pressed,
        ]}
      >
        <View style={[styles.photoArea, tape && styles.printPhotoArea]}>
          <View style={[styles.photo, tape && styles.printPhoto]}>
            {children}
            {pillLabel !== undefined && <Pill label={pillLabel} style={styles.pill} />}
          </View>
        </View>
        <View style={styles.caption}>
          {titleContent ?? (
            <AppText variant="label" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} numberOfLines={1}>
              {title}
            </AppText>
          )}
          <AppText variant="small" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} color="textMuted" numberOfLines={1}>
            {subtitle}
          </AppText>
        </View>
        {tape && (
          <View style={[styles.tape, { transform: [{ rotate: `${tape.rotationDegrees * 2 - 1}deg` }] }]}>
            <AppText variant="overline" color="heading" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
              {tape.label}
            </AppText>
          </View>
        )}
      </Pressable>
      {action !== undefined && <View style={styles.actionArea}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    borderRadius: radii.lg,
    borderWidth: borderWidths.thin,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
  print: { borderRadius: radii.sm, borderColor: colors.white, backgroundColor: colors.white, ...shadows.raised },
  photoArea: { aspectRatio: CELL_PHOTO_ASPECT_RATIO },
  printPhotoArea: { padding: FRAME_PADDING - borderWidths.thin, paddingBottom: 0 },
  photo: {
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.lg - borderWidths.thin,
    borderTopRightRadius: radii.lg - borderWidths.thin,
    backgroundColor: colors.fill,
  },
  printPhoto: { borderRadius: radii.xs, borderTopLeftRadius: radii.xs, borderTopRightRadius: radii.xs },
  pill: { position: 'absolute', left: spacing.sm, bottom: spacing.sm },
  caption: {
    minHeight: CELL_CAPTION_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  tape: {
    position: 'absolute',
    top: -spacing.md,
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: 3,
    backgroundColor: colors.accentOnDark,
    ...shadows.card,
  },
  // Lies over the photo, outside the cell's button, because a button cannot contain another.
  actionArea: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    aspectRatio: CELL_PHOTO_ASPECT_RATIO,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    padding: spacing.lg,
    pointerEvents: 'box-none',
  },
});
