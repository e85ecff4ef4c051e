"""The geohash cells that a distance filter covers."""

import math
from functools import lru_cache
from itertools import groupby

import pygeohash

PREFIX_LENGTH = 3
CELL_SIZE_DEGREES = 360 / 2**13

# Cells narrow toward the poles, where one search would cover hundreds of thousands of them. Nobody lives there.
MAX_LATITUDE = 85


def list_cells_in_radius(geohash5: str, radius_km: int) -> list[str]:
    """Return the sorted cells whose centres are less than `radius_km` from the centre of `geohash5`.

    `pygeohash.geohashes_in_radius` measures each cell, which takes 15 times as long as solving for each row's width.
    """
    centre = pygeohash.decode_exactly(geohash5)
    radius_radians = radius_km * 1000 / pygeohash.EARTH_RADIUS
    row_reach = int(math.degrees(radius_radians) / CELL_SIZE_DEGREES)
    cells = []
    for row in range(-row_reach, row_reach + 1):
        latitude = centre.latitude + row * CELL_SIZE_DEGREES
        if abs(latitude) > MAX_LATITUDE:
            continue
        column_reach = int(_get_longitude_reach(centre.latitude, latitude, radius_radians) / CELL_SIZE_DEGREES)
        for column in range(-column_reach, column_reach + 1):
            longitude = (centre.longitude + column * CELL_SIZE_DEGREES + 180) % 360 - 180
            cells.append(pygeohash.encode(latitude, longitude, len(geohash5)))
    return sorted(cells)


def _get_longitude_reach(centre_latitude: float, latitude: float, radius_radians: float) -> float:
    """Return the degrees of longitude that the circle spans to each side at `latitude`, by the law of cosines."""
    first, second = math.radians(centre_latitude), math.radians(latitude)
    cosine = (math.cos(radius_radians) - math.sin(first) * math.sin(second)) / (math.cos(first) * math.cos(second))
    return math.degrees(math.acos(min(cosine, 1)))


@lru_cache(maxsize=512)
def get_cell_groups(geohash5: str, radius_km: int) -> tuple[str, ...]:
    """Return the cells within `radius_km` as one sorted, comma-separated string for each prefix."""
    groups = groupby(list_cells_in_radius(geohash5, radius_km), key=lambda cell: cell[:PREFIX_LENGTH])
    return tuple(",".join(cells) for _, cells in groups)
