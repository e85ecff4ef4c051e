from dataclasses import dataclass
from datetime import timedelta
from enum import StrEnum, auto

from porchlight.policies.quotas import DAY

LEADERBOARD_SIZE = 50
RUN_LIFETIME = DAY


class Game(StrEnum):
    BUSY_ROAD = auto()
    HORSESHOES = auto()


@dataclass(frozen=True)
class GameRules:
    """A move is one hop or one toss. `move_duration` mirrors the step counts in `scenes/<game>/rules/game.ts`."""

    move_duration: timedelta
    max_points_per_move: int
    max_move_count: int
    requires_upgrade: bool


GAME_RULES = {
    Game.BUSY_ROAD: GameRules(
        move_duration=timedelta(milliseconds=150), max_points_per_move=1, max_move_count=5000, requires_upgrade=False
    ),
    Game.HORSESHOES: GameRules(
        move_duration=timedelta(milliseconds=2300), max_points_per_move=3, max_move_count=8, requires_upgrade=True
    ),
}


def get_max_score(game: Game, elapsed_time: timedelta) -> int:
    """Return the highest score that perfect play reaches within `elapsed_time`."""
    rules = GAME_RULES[game]
    move_count = max(elapsed_time // rules.move_duration, 0)
    return min(move_count, rules.max_move_count) * rules.max_points_per_move
