from datetime import timedelta

import pytest

from porchlight.policies.games import Game, get_max_score


@pytest.mark.parametrize(
    ("game", "elapsed_seconds", "expected_score"),
    [
        (Game.BUSY_ROAD, -1, 0),
        (Game.BUSY_ROAD, 0.149, 0),
        (Game.BUSY_ROAD, 15, 100),
        (Game.BUSY_ROAD, 80_000, 5000),
        (Game.HORSESHOES, 2.3, 3),
        (Game.HORSESHOES, 3600, 24),
    ],
)
def test_max_score_follows_the_elapsed_time(game, elapsed_seconds, expected_score):
    assert get_max_score(game, timedelta(seconds=elapsed_seconds)) == expected_score
