from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import Integer, and_, bindparam, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.core.subqueries import convert_to_row_filter
from porchlight.models.games import GameScore
from porchlight.models.profiles import CardFields, Profile
from porchlight.modules.games.schemas import GameStanding
from porchlight.modules.members.cards import CARD
from porchlight.modules.visibility.queries import VIEWER_ID, is_listed, select_invisible_contact_ids
from porchlight.modules.visibility.totals import is_absent_in_bulk
from porchlight.policies.games import LEADERBOARD_SIZE, Game

_IS_OF_GAME = GameScore.game == bindparam("game")
# Equal to `is_listed`, without a join.
_IS_LISTED = and_(~GameScore.is_hidden, is_absent_in_bulk(GameScore.user_id, select_invisible_contact_ids(VIEWER_ID)))
_SELECT_TOP_SCORES = (
    select(GameScore.score, CARD)
    .join(Profile, Profile.user_id == GameScore.user_id)
    .where(_IS_OF_GAME, ~GameScore.is_hidden, convert_to_row_filter(is_listed(VIEWER_ID)))
    .order_by(GameScore.score.desc(), GameScore.at, GameScore.user_id)
    .limit(bindparam("row_count", type_=Integer, literal_execute=True))
)
_SELECT_OWN_SCORE = select(GameScore.score, _IS_LISTED).where(_IS_OF_GAME, GameScore.user_id == VIEWER_ID)
_SELECT_RANK = select(func.count() + 1).where(_IS_OF_GAME, GameScore.score > bindparam("score"), _IS_LISTED)


async def list_top_scores(session: AsyncSession, viewer_id: UUID, game: Game) -> Sequence[tuple[int, CardFields]]:
    """Return the best scores that the viewer may see. The earlier of two equal scores comes first."""
    rows = await session.execute(
        _SELECT_TOP_SCORES, {"viewer_id": viewer_id, "game": game, "row_count": LEADERBOARD_SIZE}
    )
    return [(score, profile) for score, profile in rows]


async def get_standing(session: AsyncSession, viewer_id: UUID, game: Game) -> GameStanding:
    """The rank counts only members that the viewer may see, so that it reveals no hidden or blocked one."""
    parameters = {"viewer_id": viewer_id, "game": game}
    best_score, is_ranked = (await session.execute(_SELECT_OWN_SCORE, parameters)).one_or_none() or (None, False)
    rank = await session.scalar(_SELECT_RANK, {**parameters, "score": best_score}) if is_ranked else None
    return GameStanding(best_score=best_score, rank=rank)


async def record_best_score(session: AsyncSession, player: Profile, game: Game, score: int, now: datetime) -> bool:
    """Store `score` if it exceeds the member's best, and return whether it did. The caller holds the member's lock."""
    statement = (
        insert(GameScore)
        .values(user_id=player.user_id, game=game, score=score, at=now, is_hidden=player.hide_profile)
        .on_conflict_do_update(
            index_elements=[GameScore.user_id, GameScore.game],
            set_={"score": score, "at": now},
            where=GameScore.score < score,
        )
        .returning(GameScore.user_id)
    )
    return await session.scalar(statement) is not None


async def set_scores_hidden(session: AsyncSession, user_id: UUID, is_hidden: bool) -> None:
    await session.execute(update(GameScore).where(GameScore.user_id == user_id).values(is_hidden=is_hidden))
