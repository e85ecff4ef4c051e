import secrets
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import select

from porchlight.core.context import Context
from porchlight.core.errors import ApiError, ErrorCode, NotFoundError
from porchlight.models.games import GameRun
from porchlight.modules.games import queries
from porchlight.modules.games.schemas import GameStanding, Leaderboard, LeaderboardEntry, RunResult, StartedRun
from porchlight.modules.members.account import Member, require_member, require_upgrade
from porchlight.modules.members.queries import lock_account
from porchlight.modules.members.schemas import build_profile_card
from porchlight.policies.games import GAME_RULES, RUN_LIFETIME, Game, get_max_score

SEED_BIT_COUNT = 30


def _check_access(viewer: Member, game: Game) -> None:
    if GAME_RULES[game].requires_upgrade:
        require_upgrade(viewer, f"game {game}")


async def start_run(context: Context, viewer: Member, game: Game) -> StartedRun:
    _check_access(viewer, game)
    run = GameRun(id=uuid4(), user_id=viewer.id, game=game, started_at=context.now())
    async with context.database.begin() as session:
        session.add(run)
    return StartedRun(id=run.id, seed=secrets.randbits(SEED_BIT_COUNT))


async def finish_run(context: Context, viewer: Member, run_id: UUID, score: int) -> RunResult:
    """Record the score of a run. A retry with the same score succeeds again."""
    now = context.now()
    statement = select(GameRun).where(
        GameRun.id == run_id, GameRun.user_id == viewer.id, GameRun.started_at > now - RUN_LIFETIME
    )
    async with context.database.begin() as session:
        member = require_member(await lock_account(session, viewer.id, now))
        run = await session.scalar(statement)
        if run is None:
            raise NotFoundError("run")
        if run.score is None:
            _check_score(run, score, now)
            run.score = score
            run.is_personal_best = score > 0 and await queries.record_best_score(
                session, member.profile, run.game, score, now
            )
        elif run.score != score:
            raise ApiError(409, ErrorCode.CONFLICT, f"run is already finished with score {run.score}")
        standing = await queries.get_standing(session, viewer.id, run.game)
    return RunResult(score=score, is_personal_best=run.is_personal_best, standing=standing)


def _check_score(run: GameRun, score: int, now: datetime) -> None:
    max_score = get_max_score(run.game, now - run.started_at)
    if score > max_score:
        raise ApiError(422, ErrorCode.IMPOSSIBLE_SCORE, f"score {score} is impossible in the elapsed time")


async def get_standing(context: Context, viewer: Member, game: Game) -> GameStanding:
    _check_access(viewer, game)
    async with context.database.read() as session:
        return await queries.get_standing(session, viewer.id, game)


async def get_leaderboard(context: Context, viewer: Member, game: Game) -> Leaderboard:
    _check_access(viewer, game)
    async with context.database.read() as session:
        rows = await queries.list_top_scores(session, viewer.id, game)
        standing = await queries.get_standing(session, viewer.id, game)
    scores = [score for score, _ in rows]
    now = context.now()
    items = [
        LeaderboardEntry(
            rank=scores.index(score) + 1,
            score=score,
            profile=build_profile_card(profile, viewer.profile.geohash5, now),
        )
        for score, profile in rows
    ]
    return Leaderboard(items=items, next_cursor=None, standing=standing)
