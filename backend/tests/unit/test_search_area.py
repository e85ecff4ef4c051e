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


def test_each_group_holds_a_prefix_and_its_sorted_suffixes():
    groups = [group.split(",") for group in get_cell_groups("dn6m9", 200)]

    assert len({prefix for prefix, *_ in groups}) == len(groups)
    assert [prefix + suffix for prefix, *suffixes in groups for suffix in suffixes] == list_cells_in_radius(
        "dn6m9", 200
    )
