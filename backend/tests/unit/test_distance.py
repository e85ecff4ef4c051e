import pygeohash
import pytest

from porchlight.policies.distance import get_distance_band


def encode_cell(latitude, longitude):
    return pygeohash.encode(latitude, longitude, precision=5)


@pytest.mark.parametrize(
    ("latitude", "expected_band"),
    [(36.0, "under_10_km"), (36.3, "under_50_km"), (37.5, "under_200_km"), (39.0, "over_200_km")],
)
def test_band_follows_distance(latitude, expected_band):
    assert get_distance_band(encode_cell(36.0, -86.8), encode_cell(latitude, -86.8)) == expected_band


def test_missing_geohash_gives_no_band():
    assert get_distance_band("dn6m9", None) is None


def test_distance_across_longitude_180_is_short():
    assert get_distance_band(encode_cell(52.0, 179.99), encode_cell(52.0, -179.99)) == "under_10_km"
