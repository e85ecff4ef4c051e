from datetime import UTC, datetime, timedelta

import pytest

from porchlight.policies.city import (
    MAX_MEMBERS_PER_INSTANCE,
    MAX_SPEED_METERS_PER_SECOND,
    CityLocation,
    MoveAllowance,
    Position,
    choose_instance,
    get_ground_distance,
    get_spawn_position,
    is_within_bounds,
    refill_allowance,
)

NOW = datetime(2026, 1, 1, tzinfo=UTC)


@pytest.mark.parametrize(
    ("member_counts", "expected_index"), [({}, 0), ({0: 49}, 0), ({0: 50}, 1), ({0: 50, 1: 50, 3: 2}, 2)]
)
def test_the_lowest_instance_with_a_free_slot_is_chosen(member_counts, expected_index):
    assert choose_instance(member_counts) == expected_index


def test_distance_wraps_in_endless_city():
    assert get_ground_distance(CityLocation.ENDLESS_CITY, Position(71, 0, -70), Position(-70, 0, 70)) == 5


def test_distance_does_not_wrap_in_toy_forest():
    assert get_ground_distance(CityLocation.TOY_FOREST, Position(27, 0, 0), Position(-27, 0, 0)) == 54


@pytest.mark.parametrize("location", CityLocation)
def test_spawn_positions_are_distinct_and_within_bounds(location):
    positions = {get_spawn_position(member_count) for member_count in range(MAX_MEMBERS_PER_INSTANCE)}

    assert len(positions) == MAX_MEMBERS_PER_INSTANCE
    assert all(is_within_bounds(location, position) for position in positions)


def test_allowance_refills_at_the_maximum_speed():
    allowance = refill_allowance(MoveAllowance(NOW, meters=0), NOW + timedelta(seconds=1))

    assert allowance.meters == MAX_SPEED_METERS_PER_SECOND


def test_idle_time_accumulates_only_one_burst():
    refill_time = NOW + timedelta(hours=1)

    assert refill_allowance(MoveAllowance(NOW), refill_time) == MoveAllowance(refill_time)
