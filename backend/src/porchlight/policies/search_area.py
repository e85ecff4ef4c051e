"""The geohash cells that a distance filter covers."""

import math
from collections import defaultdict
from functools import lru_cache

import pygeohash

PREFIX_LENGTH = 3
SUFFIX_LENGTH = 2
PREFIX_SIDE_CELLS = 32
COLUMN_COUNT = 2**13
CELL_SIZE_DEGREES = 360 / COLUMN_COUNT

# Cells narrow toward the poles, where one search would cover hundreds of thousands of them. Nobody lives there.
MAX_LATITUDE = 85


def _encode_cell(row: int, column: int) -> str:
    """Return the cell in `row` and `column`, which count from the south pole and from longitude -180."""
    return pygeohash.encode((row + 0.5) * CELL_SIZE_DEGREES - 90, (column + 0.5) * CELL_SIZE_DEGREES - 180, 5)


# Every prefix is the same grid of suffixes, so a search encodes one cell for each row of a prefix instead of them all.
_SUFFIX_GRID = [
    [_encode_cell(row, column)[PREFIX_LENGTH:] for column in range(PREFIX_SIDE_CELLS)]
    for row in range(PREFIX_SIDE_CELLS)
]


def _get_suffixes_by_prefix(geohash5: str, radius_km: int) -> dict[str, list[str]]:
    """Return the cells whose centres are less than `radius_km` from the centre of `geohash5`.

    `pygeohash.geohashes_in_radius` measures each cell, which is far slower than solving for each row's width.
    """
    centre = pygeohash.decode_exactly(geohash5)
    centre_row = int((centre.latitude + 90) / CELL_SIZE_DEGREES)
    centre_column = int((centre.longitude + 180) / CELL_SIZE_DEGREES)
    radius_radians = radius_km * 1000 / pygeohash.EARTH_RADIUS
    row_reach = int(math.degrees(radius_radians) / CELL_SIZE_DEGREES)
    suffixes_by_prefix = defaultdict(list)
    for row in range(centre_row - row_reach, centre_row + row_reach + 1):
        latitude = centre.latitude + (row - centre_row) * CELL_SIZE_DEGREES
        if abs(latitude) > MAX_LATITUDE:
            continue
        column_reach = int(_get_longitude_reach(centre.latitude, latitude, radius_radians) / CELL_SIZE_DEGREES)
        start, stop = centre_column - column_reach, centre_column + column_reach + 1
        for prefix_start in range(start - start % PREFIX_SIDE_CELLS, stop, PREFIX_SIDE_CELLS):
            prefix = _encode_cell(row, prefix_start % COLUMN_COUNT)[:PREFIX_LENGTH]
            row_suffixes = _SUFFIX_GRID[row % PREFIX_SIDE_CELLS]
            suffixes_by_prefix[prefix].extend(row_suffixes[max(start - prefix_start, 0) : stop - prefix_start])
    return suffixes_by_prefix


def _get_longitude_reach(centre_latitude: float, latitude: float, radius_radians: float) -> float:
    """Return the degrees of longitude that the circle spans to each side at `latitude`, by the law of cosines."""
    first, second = math.radians(centre_latitude), math.radians(latitude)
    cosine = (math.cos(radius_radians) - math.sin(first) * math.sin(second)) / (math.cos(first) * math.cos(second))
    return math.degrees(math.acos(min(cosine, 1)))


@lru_cache(maxsize=512)
def get_cell_groups(geohash5: str, radius_km: int) -> tuple[str, ...]:
    """Return the cells within `radius_km` as one string for each prefix: `dn6,m8,m9` holds `dn6m8` and `dn6m9`."""
    groups = sorted(_get_suffixes_by_prefix(geohash5, radius_km).items())
    return tuple(",".join([prefix, *sorted(suffixes)]) for prefix, suffixes in groups)


def list_cells_in_radius(geohash5: str, radius_km: int) -> list[str]:
    groups = _get_suffixes_by_prefix(geohash5, radius_km).items()
    return sorted(prefix + suffix for prefix, suffixes in groups for suffix in suffixes)
