from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from porchlight.core.context import AppContext
from porchlight.modules.games import service
from porchlight.modules.games.schemas import GameStanding, Leaderboard, RunResult, ScoreSubmission, StartedRun
from porchlight.modules.sessions.dependencies import CurrentMember
from porchlight.policies.games import Game

router = APIRouter(tags=["games"])


@router.post("/games/{game}/runs", status_code=201)
async def start_run(context: AppContext, viewer: CurrentMember, game: Game) -> StartedRun:
    return await service.start_run(context, viewer, game)


@router.put("/game-runs/{id}/score")
async def finish_run(
    context: AppContext, viewer: CurrentMember, run_id: Annotated[UUID, Path(alias="id")], body: ScoreSubmission
) -> RunResult:
    return await service.finish_run(context, viewer, run_id, body.score)


@router.get("/games/{game}/standing")
async def get_standing(context: AppContext, viewer: CurrentMember, game: Game) -> GameStanding:
    return await service.get_standing(context, viewer, game)


@router.get("/games/{game}/leaderboard")
async def get_leaderboard(context: AppContext, viewer: CurrentMember, game: Game) -> Leaderboard:
    return await service.get_leaderboard(context, viewer, game)
