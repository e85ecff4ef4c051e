import type { DistanceBand, Me, SearchRequest } from '../api/generated/schema';

/** Each filter that is set. An absent one has its default. */
export type SearchFilters = Omit<SearchRequest, 'cursor'>;

/** The band that admits every member, those without a location too. */
export const ANY_DISTANCE: DistanceBand = 'over_200_km';

const WIDER_BANDS: Partial<Record<DistanceBand, DistanceBand>> = {
  under_10_km: 'under_50_km',
  under_50_km: 'under_200_km',
  under_200_km: ANY_DISTANCE,
};

/** Returns the next band, or null if `distanceBand` sets no limit. */
export function getWiderBand(distanceBand: SearchFilters['distanceBand']): DistanceBand | null {
  return WIDER_BANDS[distanceBand ?? ANY_DISTANCE] ?? null;
}

export function countAdvancedFilters(filters: SearchFilters): number {
  const { leanings, religions, educations, hobbies, isRecentlyActive, isNewMember } = filters;
  const listLengths = [leanings, religions, educations, hobbies].map((values) => values?.length);
  return [...listLengths, isRecentlyActive, isNewMember].filter(Boolean).length;
}

export function countFilters(filters: SearchFilters): number {
  const { minAge, maxAge, genders, distanceBand } = filters;
  return [minAge ?? maxAge, genders, getWiderBand(distanceBand)].filter(Boolean).length + countAdvancedFilters(filters);
}

/** Returns the filters that apply to `me`. Distance needs a location, and the advanced ones need the upgrade. */
export function getApplicableFilters(filters: SearchFilters, me: Me): SearchFilters {
  const { minAge, maxAge, genders, distanceBand, ...advancedFilters } = filters;
  return {
    minAge,
    maxAge,
    genders,
    ...(me.profile?.geohash5 ? { distanceBand } : {}),
    ...(me.isUpgraded ? advancedFilters : {}),
  };
}
