from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.models.games import GameScore
from porchlight.models.profiles import Profile
from porchlight.modules.games.schemas import GameStanding
from porchlight.modules.visibility.queries import is_listed
from porchlight.policies.games import LEADERBOARD_SIZE, Game


async def list_top_scores(session: AsyncSession, viewer_id: UUID, game: Game) -> Sequence[tuple[int, Profile]]:
    """Return the best scores that the viewer may see. The earlier of two equal scores comes first."""
    statement = (
        select(GameScore.score, Profile)
        .join(Profile, Profile.user_id == GameScore.user_id)
        .where(GameScore.game == game, is_listed(viewer_id))
        .order_by(GameScore.score.desc(), GameScore.at, GameScore.user_id)
        .limit(LEADERBOARD_SIZE)
    )
    return [(score, profile) for score, profile in await session.execute(statement)]


async def get_standing(session: AsyncSession, viewer_id: UUID, game: Game) -> GameStanding:
    """The rank counts only members that the viewer may see, so that it reveals no hidden or blocked one."""
    own_score = (
        select(GameScore.score, is_listed(viewer_id))
        .join(Profile, Profile.user_id == GameScore.user_id)
        .where(GameScore.game == game, GameScore.user_id == viewer_id)
    )
    best_score, is_ranked = (await session.execute(own_score)).one_or_none() or (None, False)
    if not is_ranked:
        return GameStanding(best_score=best_score, rank=None)
    rank = (
        select(func.count() + 1)
        .select_from(GameScore)
        .join(Profile, Profile.user_id == GameScore.user_id)
        .where(GameScore.game == game, GameScore.score > best_score, is_listed(viewer_id))
    )
    return GameStanding(best_score=best_score, rank=await session.scalar(rank))


async def record_best_score(session: AsyncSession, user_id: UUID, game: Game, score: int, now: datetime) -> bool:
    """Store `score` if it exceeds the member's best, and return whether it did."""
    statement = (
        insert(GameScore)
        .values(user_id=user_id, game=game, score=score, at=now)
        .on_conflict_do_update(
            index_elements=[GameScore.user_id, GameScore.game],
            set_={"score": score, "at": now},
            where=GameScore.score < score,
        )
        .returning(GameScore.user_id)
    )
    return await session.scalar(statement) is not None
