import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors, sizes, spacing, stateStyles } from '../../theme';
import { toOptions } from '../../utils/options';
import { EDUCATION_LABELS, HOBBY_LABELS, LEANING_LABELS, RELIGION_LABELS } from '../../utils/profileLabels';
import type { SearchFilters } from '../../utils/searchFilters';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { ChipGroup } from '../ChipGroup';
import { DividedList } from '../DividedList';
import { GoldPill } from '../GoldPill';
import { Icon } from '../Icon';
import { SectionHeader } from '../SectionHeader';
import { SwitchRow } from '../SwitchRow';
import { AdvancedFilterTile } from './AdvancedFilterTile';

const LIST_FILTERS = [
  { name: 'leanings', label: 'Politics', options: toOptions(LEANING_LABELS) },
  { name: 'educations', label: 'Education', options: toOptions(EDUCATION_LABELS) },
  { name: 'religions', label: 'Religion', options: toOptions(RELIGION_LABELS) },
  { name: 'hobbies', label: 'Hobbies', options: toOptions(HOBBY_LABELS) },
] as const;

type ListFilter = (typeof LIST_FILTERS)[number];

interface AdvancedFiltersProps {
  filters: SearchFilters;
  isLocked: boolean;
  onChange: (changes: SearchFilters) => void;
  onUnlock: () => void;
}

export function AdvancedFilters({ filters, isLocked, onChange, onUnlock }: AdvancedFiltersProps): ReactElement {
  const [expandedFilter, setExpandedFilter] = useState<ListFilter | null>(null);

  return (
    <Card tone="upgrade" style={styles.card}>
      <SectionHeader title="Advanced filters" trailing={<GoldPill isLocked={isLocked} />} />
      <View style={styles.tiles}>
        {LIST_FILTERS.map((filter) => (
          <AdvancedFilterTile
            key={filter.name}
            label={filter.label}
            selectedCount={filters[filter.name]?.length ?? 0}
            isLocked={isLocked}
            isExpanded={filter === expandedFilter}
            onPress={isLocked ? onUnlock : () => setExpandedFilter(filter === expandedFilter ? null : filter)}
          />
        ))}
      </View>

      {!isLocked && expandedFilter !== null && (
        <ChipGroup<string>
          isMultiple
          layout="wrap"
          label="Any of these"
          options={expandedFilter.options}
          value={filters[expandedFilter.name] ?? []}
          onChange={(values) => onChange({ [expandedFilter.name]: values })}
        />
      )}

      {isLocked ? (
        <Pressable
          role="button"
          aria-label="Unlock with Porchlight Gold"
          onPress={() => onUnlock()}
          style={({ pressed }) => [styles.unlock, pressed && stateStyles.pressed]}
        >
          <AppText variant="label" color="primary" style={styles.unlockLabel}>
            Unlock with Porchlight Gold
          </AppText>
          <Icon name="chevron-forward" color="primary" />
        </Pressable>
      ) : (
        <DividedList>
          <SwitchRow
            label="Active this week"
            value={filters.isRecentlyActive ?? false}
            onValueChange={(isRecentlyActive) => onChange({ isRecentlyActive })}
          />
          <SwitchRow
            label="New members"
            value={filters.isNewMember ?? false}
            onValueChange={(isNewMember) => onChange({ isNewMember })}
          />
        </DividedList>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingBottom: spacing.xs, backgroundColor: colors.surfaceInset },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  unlock: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', marginTop: -spacing.sm },
  unlockLabel: { flex: 1, paddingVertical: spacing.sm },
});
