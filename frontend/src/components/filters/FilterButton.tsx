import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { openFilterSheet } from '../../store/filterSheetStore';
import { useActiveFilters } from '../../store/filterStore';
import { spacing } from '../../theme';
import { countFilters } from '../../utils/searchFilters';
import { Badge } from '../Badge';
import { IconButton } from '../IconButton';

export function FilterButton(): ReactElement {
  const filterCount = countFilters(useActiveFilters());
  const label = filterCount > 0 ? `Filters, ${filterCount} on` : 'Filters';
  return (
    <View>
      <IconButton icon="options-outline" label={label} onPress={openFilterSheet} />
      <View aria-hidden style={styles.badge}>
        <Badge count={filterCount} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: -spacing.xs, right: -spacing.xs, pointerEvents: 'none' },
});
