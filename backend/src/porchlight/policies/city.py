import math
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import StrEnum, auto
from itertools import count

from porchlight.policies.quotas import DAY, MINUTE, Quota

MAX_MEMBERS_PER_INSTANCE = 50
CHAT_RADIUS_METERS = 10
SPAWN_RADIUS_METERS = 3
MAX_HEIGHT_METERS = 2
MAX_SPEED_METERS_PER_SECOND = 5
MAX_MOVES_PER_SECOND = 15
# Unused distance and moves accumulate for this long, so the frames that a network stall bunches up are accepted.
MAX_BURST_SECONDS = 2
# A join can resume at any position within the bounds, so this also limits how often a client can skip a walk.
JOIN_QUOTA = Quota(count=12, window=MINUTE)

MAX_BUBBLE_LENGTH = 140
BUBBLE_RETENTION = DAY

PRESENCE_WRITE_INTERVAL = timedelta(seconds=3)
# A row that has not been written for this long belongs to a worker that has stopped.
PRESENCE_TIMEOUT = timedelta(seconds=15)


class CityLocation(StrEnum):
    ENDLESS_CITY = auto()
    TOY_FOREST = auto()
    SUPERYACHT = auto()


@dataclass(frozen=True)
class Position:
    """In metres; `y` is the height above the ground."""

    x: float
    y: float
    z: float


@dataclass(frozen=True)
class Bounds:
    max_abs_x: float
    max_abs_z: float
    # Opposite edges of a repeating location are the same line.
    is_repeating: bool = False


LOCATION_BOUNDS = {
    CityLocation.ENDLESS_CITY: Bounds(72, 72, is_repeating=True),
    CityLocation.TOY_FOREST: Bounds(28, 28),
    CityLocation.SUPERYACHT: Bounds(7, 38),
}


@dataclass(frozen=True)
class MoveAllowance:
    """Two token buckets: the distance that a member may still cover, and the moves that they may still send."""

    at: datetime
    meters: float = MAX_SPEED_METERS_PER_SECOND * MAX_BURST_SECONDS
    move_count: float = MAX_MOVES_PER_SECOND * MAX_BURST_SECONDS


def refill_allowance(allowance: MoveAllowance, now: datetime) -> MoveAllowance:
    elapsed_seconds = max((now - allowance.at).total_seconds(), 0)
    full = MoveAllowance(now)
    return MoveAllowance(
        at=now,
        meters=min(allowance.meters + elapsed_seconds * MAX_SPEED_METERS_PER_SECOND, full.meters),
        move_count=min(allowance.move_count + elapsed_seconds * MAX_MOVES_PER_SECOND, full.move_count),
    )


def is_within_bounds(location: CityLocation, position: Position) -> bool:
    bounds = LOCATION_BOUNDS[location]
    return (
        abs(position.x) <= bounds.max_abs_x
        and abs(position.z) <= bounds.max_abs_z
        and 0 <= position.y <= MAX_HEIGHT_METERS
    )


def get_ground_distance(location: CityLocation, first: Position, second: Position) -> float:
    bounds = LOCATION_BOUNDS[location]
    delta_x, delta_z = first.x - second.x, first.z - second.z
    if bounds.is_repeating:
        return math.hypot(math.remainder(delta_x, 2 * bounds.max_abs_x), math.remainder(delta_z, 2 * bounds.max_abs_z))
    return math.hypot(delta_x, delta_z)


def is_nearby(location: CityLocation, first: Position, second: Position) -> bool:
    return get_ground_distance(location, first, second) <= CHAT_RADIUS_METERS


def get_spawn_position(member_count: int) -> Position:
    """Return the position of the arrival after `member_count` others. The golden angle keeps arrivals apart."""
    angle = member_count * math.pi * (3 - math.sqrt(5))
    radius = min(1.6 * math.sqrt(member_count), SPAWN_RADIUS_METERS)
    return Position(round(radius * math.sin(angle), 2), 0, round(radius * math.cos(angle), 2))


def choose_instance(member_counts: Mapping[int, int]) -> int:
    """Return the lowest instance index with a free slot, given the member count of each occupied instance."""
    return next(index for index in count() if member_counts.get(index, 0) < MAX_MEMBERS_PER_INSTANCE)
