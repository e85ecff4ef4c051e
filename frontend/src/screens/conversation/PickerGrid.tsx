import type { ReactElement, ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../theme';

interface PickerGridProps<Item> {
  items: readonly Item[];
  columnCount: number;
  getLabel: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  onSelect: (item: Item) => void;
}

export function PickerGrid<Item>({
  items,
  columnCount,
  getLabel,
  renderItem,
  onSelect,
}: PickerGridProps<Item>): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.grid}>
      {items.map((item) => (
        <Pressable
          key={getLabel(item)}
          role="button"
          aria-label={getLabel(item)}
          onPress={() => onSelect(item)}
          style={({ pressed }) => [styles.cell, { width: `${100 / columnCount}%` }, pressed && styles.pressed]}
        >
          {renderItem(item)}
        </Pressable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: spacing.md },
  cell: { aspectRatio: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xs, borderRadius: radii.lg },
  pressed: { backgroundColor: colors.fill },
});
