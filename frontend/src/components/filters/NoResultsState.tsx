import type { ReactElement } from 'react';

import type { DistanceBand } from '../../api/generated/schema';
import type { CachedListResult } from '../../hooks/useCachedList';
import { openFilterSheet } from '../../store/filterSheetStore';
import { useActiveFilters, widenDistance } from '../../store/filterStore';
import { ANY_DISTANCE, countFilters } from '../../utils/searchFilters';
import { EmptyState, type EmptyStateAction } from '../EmptyState';

const RADIUS_LABELS: Partial<Record<DistanceBand, string>> = {
  under_10_km: '10 km',
  under_50_km: '50 km',
  under_200_km: '200 km',
};

const FILTER_ACTION: EmptyStateAction = { label: 'Change filters', onPress: openFilterSheet };
export const WIDEN_ACTION: EmptyStateAction = {
  label: 'Widen distance',
  icon: 'location-outline',
  onPress: widenDistance,
};

interface NoResultsStateProps {
  /** Replaces the title, for a member who has been through the results. */
  exhaustedTitle?: string;
  list: Pick<CachedListResult<unknown>, 'isRefreshing' | 'refresh'>;
}

export function NoResultsState({ exhaustedTitle, list }: NoResultsStateProps): ReactElement {
  const filters = useActiveFilters();
  const radiusLabel = RADIUS_LABELS[filters.distanceBand ?? ANY_DISTANCE];
  const subject = exhaustedTitle === undefined ? 'No one' : 'No one else';

  if (radiusLabel !== undefined) {
    return (
      <EmptyState
        art="search"
        title={exhaustedTitle ?? 'It’s quiet close to home'}
        body={`${subject} within ${radiusLabel} fits your filters yet. Try looking a little farther down the road.`}
        action={WIDEN_ACTION}
        secondaryAction={FILTER_ACTION}
      />
    );
  }
  const refreshAction = { label: 'Check again', isBusy: list.isRefreshing, onPress: list.refresh };
  const hasFilters = countFilters(filters) > 0;
  return (
    <EmptyState
      art="search"
      title={exhaustedTitle ?? 'It’s quiet for now'}
      body={
        hasFilters
          ? `${subject} fits your filters yet. Loosen one or two and see who turns up.`
          : 'New members will show up here as they join. Stop by again soon.'
      }
      action={hasFilters ? FILTER_ACTION : refreshAction}
      secondaryAction={hasFilters ? refreshAction : FILTER_ACTION}
    />
  );
}
