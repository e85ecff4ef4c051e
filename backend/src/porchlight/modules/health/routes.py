from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from porchlight.core.context import AppContext
from porchlight.core.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def get_health(context: AppContext) -> Health:
    async with context.database.read() as session:
        await session.execute(select(1))
    return Health()
