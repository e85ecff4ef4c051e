import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Gender } from '../../api/generated/schema';
import { useUpgradeGate } from '../../hooks/useUpgradeGate';
import {
  applyFilterDraft,
  closeFilterSheet,
  reopenFilterSheet,
  setFilterDraft,
  useFilterSheetStore,
} from '../../store/filterSheetStore';
import { useOwnProfile } from '../../store/profileStore';
import { spacing } from '../../theme';
import { toOptions } from '../../utils/options';
import { DISTANCE_BAND_LABELS, SEEKING_LABELS } from '../../utils/profileLabels';
import { ANY_DISTANCE, type SearchFilters } from '../../utils/searchFilters';
import { Button } from '../Button';
import { ChipGroup } from '../ChipGroup';
import { Sheet } from '../Sheet';
import { AdvancedFilters } from './AdvancedFilters';
import { AgeRangeSlider } from './AgeRangeSlider';

const GENDER_OPTIONS = toOptions(SEEKING_LABELS);
const DISTANCE_OPTIONS = toOptions({ ...DISTANCE_BAND_LABELS, over_200_km: 'Any distance' });

export function FilterSheet(): ReactElement {
  const { draft, isOpen } = useFilterSheetStore();
  const { seeking, geohash5 } = useOwnProfile();
  const { isUpgraded, requireUpgrade } = useUpgradeGate();

  function updateDraft(changes: SearchFilters): void {
    setFilterDraft({ ...draft, ...changes });
  }

  function handleGendersChange(genders: Gender[]): void {
    if (genders.length === 0) return;
    const isDefault = genders.length === seeking.length && genders.every((gender) => seeking.includes(gender));
    updateDraft({ genders: isDefault ? undefined : genders });
  }

  function handleUnlock(): void {
    closeFilterSheet();
    requireUpgrade('advancedSearch', reopenFilterSheet);
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeFilterSheet}
      title="Filters"
      headerAction={
        <Button label="Reset" variant="text" size="compact" onPress={() => setFilterDraft({})} style={styles.reset} />
      }
    >
      <AgeRangeSlider value={draft} onChange={updateDraft} />
      <ChipGroup
        isMultiple
        label="Show me"
        options={GENDER_OPTIONS}
        value={draft.genders ?? seeking}
        onChange={handleGendersChange}
      />
      {geohash5 !== null && (
        <ChipGroup
          label="Distance"
          options={DISTANCE_OPTIONS}
          value={draft.distanceBand ?? ANY_DISTANCE}
          onChange={(distanceBand) => updateDraft({ distanceBand })}
        />
      )}
      <AdvancedFilters filters={draft} isLocked={!isUpgraded} onChange={updateDraft} onUnlock={handleUnlock} />
      <Button label="Show members" onPress={applyFilterDraft} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  reset: { marginRight: -spacing.lg },
});
