import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { PhotoFrame } from '../../../components/PhotoFrame';
import { borderWidths, colors, iconSizes, radii, spacing } from '../../../theme';
import type { DraftPhoto } from '../../../utils/profileDraft';
import { PhotoTile } from './PhotoTile';

const CELL_ASPECT_RATIO = 111 / 136;
const SIDE_INDEXES = [1, 2];
const BOTTOM_INDEXES = [3, 4, 5];

interface PhotoGridProps {
  photos: readonly DraftPhoto[];
  onAdd: () => void;
  onSelect: (photoId: string) => void;
}

function EmptySlot({ index, onPress }: { index: number; onPress: () => void }): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={`Add photo ${index + 1}`}
      onPress={onPress}
      style={({ pressed }) => [styles.emptySlot, pressed && styles.pressedSlot]}
    >
      <Icon name="add" size={index === 0 ? iconSizes.xxl : iconSizes.xl} color="primary" />
      {index === 0 && (
        <AppText variant="label" color="primary" align="center">
          Add your main photo
        </AppText>
      )}
    </Pressable>
  );
}

/** The main photo spans two of three columns and rows; the other five fill the cells around it. */
export function PhotoGrid({ photos, onAdd, onSelect }: PhotoGridProps): ReactElement {
  function renderSlot(index: number): ReactElement {
    const photo = photos[index];
    if (!photo) return <EmptySlot index={index} onPress={onAdd} />;
    return <PhotoTile key={photo.id} photo={photo} index={index} onPress={() => onSelect(photo.id)} />;
  }

  function renderCell(index: number): ReactElement {
    return (
      <View key={index} style={styles.cell}>
        {renderSlot(index)}
      </View>
    );
  }

  return (
    <View style={styles.grid}>
      <View style={styles.row}>
        <View style={styles.mainCell}>
          {photos.length === 0 ? (
            renderSlot(0)
          ) : (
            <PhotoFrame rotationDegrees={-1} style={styles.mainFrame}>
              {renderSlot(0)}
            </PhotoFrame>
          )}
        </View>
        <View style={styles.column}>{SIDE_INDEXES.map(renderCell)}</View>
      </View>
      <View style={styles.row}>
        {BOTTOM_INDEXES.map((index) => (
          <View key={index} style={styles.column}>
            {renderCell(index)}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1, gap: spacing.md },
  // The basis is the gap between the two columns that it spans.
  mainCell: { flexGrow: 2, flexBasis: spacing.md },
  mainFrame: { flex: 1 },
  cell: { aspectRatio: CELL_ASPECT_RATIO, overflow: 'hidden', borderRadius: radii.md },
  emptySlot: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.md,
    borderWidth: borderWidths.thin,
    borderStyle: 'dashed',
    borderColor: colors.borderEmphasis,
    backgroundColor: colors.surface,
  },
  pressedSlot: { backgroundColor: colors.primaryTint },
});
