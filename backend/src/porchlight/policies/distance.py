from enum import StrEnum

import pygeohash

from porchlight.policies.quotas import DAY, Quota

GEOHASH5_PATTERN = r"^[0-9b-hjkmnp-z]{5}$"

# Each change gives one more distance band to every other member, so the quota limits trilateration.
LOCATION_CHANGE_QUOTA = Quota(count=5, window=DAY)


class DistanceBand(StrEnum):
    UNDER_10_KM = "under_10_km"
    UNDER_50_KM = "under_50_km"
    UNDER_200_KM = "under_200_km"
    OVER_200_KM = "over_200_km"


BAND_RADIUS_KM = {DistanceBand.UNDER_10_KM: 10, DistanceBand.UNDER_50_KM: 50, DistanceBand.UNDER_200_KM: 200}


def get_distance_band(first_geohash: str | None, second_geohash: str | None) -> DistanceBand | None:
    """Return the band of the distance between the two cell centres, or None if either geohash is None."""
    if first_geohash is None or second_geohash is None:
        return None
    distance_km = pygeohash.geohash_haversine_distance(first_geohash, second_geohash) / 1000
    for band, radius_km in BAND_RADIUS_KM.items():
        if distance_km < radius_km:
            return band
    return DistanceBand.OVER_200_KM
