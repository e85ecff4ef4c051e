"""The geohash cells that a distance filter covers."""

import math
from collections import defaultdict
from functools import cache, lru_cache
from itertools import accumulate, product
from operator import or_
from typing import NamedTuple

import pygeohash

PREFIX_LENGTH = 3
GEOHASH_ALPHABET = "0123456789bcdefghjkmnpqrstuvwxyz"
PREFIX_SIDE_CELLS = 32
COLUMN_COUNT = 2**13
CELL_SIZE_DEGREES = 360 / COLUMN_COUNT

# Cells narrow toward the poles, where one search would cover hundreds of thousands of them. Nobody lives there.
MAX_LATITUDE = 85


class CellGroup(NamedTuple):
    """The cells of one prefix. Bit `n` of the little-endian `mask` stands for the suffix that is `n` in base 32."""

    first_cell: str
    last_cell: str
    mask: bytes


def _encode_cell(row: int, column: int) -> str:
    """Return the cell in `row` and `column`, which count from the south pole and from longitude -180."""
    return pygeohash.encode((row + 0.5) * CELL_SIZE_DEGREES - 90, (column + 0.5) * CELL_SIZE_DEGREES - 180, 5)


@cache
def _encode_prefix(first_row: int, first_column: int) -> str:
    return _encode_cell(first_row, first_column)[:PREFIX_LENGTH]


_SUFFIXES = ["".join(digits) for digits in product(GEOHASH_ALPHABET, repeat=2)]
_BITS_BY_SUFFIX = {suffix: 1 << index for index, suffix in enumerate(_SUFFIXES)}


def _list_leading_masks(row: int) -> list[int]:
    """Return, at each index `n`, the mask of the first `n` cells in `row` of a prefix."""
    bits = (_BITS_BY_SUFFIX[_encode_cell(row, column)[PREFIX_LENGTH:]] for column in range(PREFIX_SIDE_CELLS))
    return list(accumulate(bits, or_, initial=0))


# Every prefix is the same grid of suffixes, so a search adds a row of a prefix at a time and encodes no suffix.
_LEADING_MASKS_BY_ROW = [_list_leading_masks(row) for row in range(PREFIX_SIDE_CELLS)]


def _get_masks_by_prefix(geohash5: str, radius_km: int) -> dict[str, int]:
    """Return the cells whose centres are less than `radius_km` from the centre of `geohash5`.

    `pygeohash.geohashes_in_radius` measures each cell, which is far slower than solving for each row's width.
    """
    centre = pygeohash.decode_exactly(geohash5)
    centre_row = int((centre.latitude + 90) / CELL_SIZE_DEGREES)
    centre_column = int((centre.longitude + 180) / CELL_SIZE_DEGREES)
    radius_radians = radius_km * 1000 / pygeohash.EARTH_RADIUS
    row_reach = int(math.degrees(radius_radians) / CELL_SIZE_DEGREES)
    masks_by_prefix: defaultdict[str, int] = defaultdict(int)
    for row in range(centre_row - row_reach, centre_row + row_reach + 1):
        latitude = centre.latitude + (row - centre_row) * CELL_SIZE_DEGREES
        if abs(latitude) > MAX_LATITUDE:
            continue
        column_reach = int(_get_longitude_reach(centre.latitude, latitude, radius_radians) / CELL_SIZE_DEGREES)
        start, stop = centre_column - column_reach, centre_column + column_reach + 1
        for prefix_start in range(start - start % PREFIX_SIDE_CELLS, stop, PREFIX_SIDE_CELLS):
            prefix = _encode_prefix(row - row % PREFIX_SIDE_CELLS, prefix_start % COLUMN_COUNT)
            leading_masks = _LEADING_MASKS_BY_ROW[row % PREFIX_SIDE_CELLS]
            start_index, stop_index = max(start - prefix_start, 0), min(stop - prefix_start, PREFIX_SIDE_CELLS)
            masks_by_prefix[prefix] |= leading_masks[stop_index] & ~leading_masks[start_index]
    return masks_by_prefix


def _get_longitude_reach(centre_latitude: float, latitude: float, radius_radians: float) -> float:
    """Return the degrees of longitude that the circle spans to each side at `latitude`, by the law of cosines."""
    first, second = math.radians(centre_latitude), math.radians(latitude)
    cosine = (math.cos(radius_radians) - math.sin(first) * math.sin(second)) / (math.cos(first) * math.cos(second))
    return math.degrees(math.acos(min(cosine, 1)))


def _build_group(prefix: str, mask: int) -> CellGroup:
    lowest_bit = mask & -mask
    return CellGroup(
        first_cell=prefix + _SUFFIXES[lowest_bit.bit_length() - 1],
        last_cell=prefix + _SUFFIXES[mask.bit_length() - 1],
        mask=mask.to_bytes(len(_SUFFIXES) // 8, "little"),
    )


@lru_cache(maxsize=512)
def get_cell_groups(geohash5: str, radius_km: int) -> tuple[CellGroup, ...]:
    """Return the cells within `radius_km`, as one group for each prefix."""
    return tuple(_build_group(prefix, mask) for prefix, mask in _get_masks_by_prefix(geohash5, radius_km).items())


def list_cells_in_radius(geohash5: str, radius_km: int) -> list[str]:
    masks = _get_masks_by_prefix(geohash5, radius_km).items()
    return sorted(prefix + suffix for prefix, mask in masks for suffix, bit in _BITS_BY_SUFFIX.items() if mask & bit)
