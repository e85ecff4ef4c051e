from itertools import groupby

import pygeohash
from hypothesis import given, settings
from hypothesis import strategies as st

from porchlight.policies.search_area import get_cell_groups, list_cells_in_radius


@settings(max_examples=30)
@given(st.floats(-80, 80), st.floats(-180, 180), st.sampled_from([10, 50]))
def test_cells_are_exactly_those_within_the_radius(latitude, longitude, radius_km):
    center_cell = pygeohash.encode(latitude, longitude, 5)
    candidates = pygeohash.geohashes_in_radius(latitude, longitude, (radius_km + 10) * 1000, 5)

    expected_cells = [
        cell for cell in candidates if pygeohash.geohash_haversine_distance(center_cell, cell) < radius_km * 1000
    ]

    assert list_cells_in_radius(center_cell, radius_km) == expected_cells


def test_search_at_a_pole_covers_no_cells():
    assert list_cells_in_radius("zzzzz", 200) == []


def test_each_group_spans_the_cells_of_its_prefix():
    cells_by_prefix = [list(cells) for _, cells in groupby(list_cells_in_radius("dn6m9", 200), lambda cell: cell[:3])]

    spans = sorted((group.first_cell, group.last_cell) for group in get_cell_groups("dn6m9", 200))

    assert spans == [(cells[0], cells[-1]) for cells in cells_by_prefix]
