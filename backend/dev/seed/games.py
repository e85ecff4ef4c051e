from uuid import UUID

from porchlight.core.context import Context
from porchlight.models.games import GameScore
from porchlight.policies.games import Game

SCORES_BY_GAME = {
    Game.BUSY_ROAD: {
        "Luke": 118,
        "Grace": 96,
        "Marcus": 81,
        "Lois": 64,
        "Elena": 57,
        "Daniel": 42,
        "Savannah": 35,
        "Hannah": 28,
        "Owen": 17,
        "Walter": 6,
    },
    Game.HORSESHOES: {"Wyatt": 21, "Caroline": 19, "Naomi": 15, "Luke": 15, "Hannah": 11, "Marcus": 7},
}


async def seed_game_scores(context: Context, user_ids: dict[str, UUID]) -> None:
    async with context.database.begin() as session:
        for game, scores_by_name in SCORES_BY_GAME.items():
            session.add_all(
                GameScore(user_id=user_ids[name], game=game, score=score, at=context.now())
                for name, score in scores_by_name.items()
            )
