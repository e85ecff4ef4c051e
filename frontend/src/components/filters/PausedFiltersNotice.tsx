import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { saveFilters, useActiveFilters, useSavedFilters } from '../../store/filterStore';
import { sizes, spacing } from '../../theme';
import { countAdvancedFilters } from '../../utils/searchFilters';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';

/** Says that saved advanced filters no longer apply, because a filter is never relaxed silently. */
export function PausedFiltersNotice(): ReactElement | null {
  const savedFilters = useSavedFilters();
  const activeFilters = useActiveFilters();
  if (countAdvancedFilters(savedFilters) === countAdvancedFilters(activeFilters)) return null;

  return (
    <Card tone="upgrade" role="status" style={styles.card}>
      <AppText variant="small" style={styles.text}>
        Your advanced filters are paused until you renew Gold.
      </AppText>
      <Button label="Clear them" variant="text" size="compact" onPress={() => saveFilters(activeFilters)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: sizes.gutter,
    marginBottom: spacing.sm,
    paddingVertical: spacing.xs,
    paddingRight: spacing.xs,
  },
  text: { flex: 1 },
});
