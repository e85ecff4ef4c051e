"""Isolates end-to-end tests from each other. Only a server started with `--drop-database` has this route."""

from fastapi import APIRouter

from dev.seed import seed_database
from dev.snapshot import Snapshot, restore_snapshot
from dev.stand_ins import AppStandIns
from porchlight.core.context import AppContext
from porchlight.core.schemas import ApiModel


class ResetRequest(ApiModel):
    is_seeded: bool = False


def create_reset_router(snapshot: Snapshot) -> APIRouter:
    router = APIRouter(prefix="/dev")

    @router.post("/reset", status_code=204)
    async def reset_server(context: AppContext, stand_ins: AppStandIns, body: ResetRequest) -> None:
        await restore_snapshot(context.database, snapshot)
        await context.adapters.rate_limit_storage.reset()
        stand_ins.reset()
        if body.is_seeded:
            await seed_database(context, stand_ins)

    return router
