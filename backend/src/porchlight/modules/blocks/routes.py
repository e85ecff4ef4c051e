from fastapi import APIRouter

from porchlight.core.context import AppContext
from porchlight.core.pagination import Cursor
from porchlight.modules.blocks import service
from porchlight.modules.blocks.schemas import BlockedMemberPage, RecentSenderPage
from porchlight.modules.members.parameters import UserIdPath
from porchlight.modules.sessions.dependencies import CurrentMember

router = APIRouter(tags=["blocks"])


@router.get("/blocks")
async def list_blocked_members(
    context: AppContext, viewer: CurrentMember, cursor: Cursor | None = None
) -> BlockedMemberPage:
    return await service.list_blocked_members(context, viewer, cursor)


@router.put("/blocks/{userId}", status_code=204)
async def block_member(context: AppContext, viewer: CurrentMember, user_id: UserIdPath) -> None:
    await service.block_member(context, viewer, user_id)


@router.delete("/blocks/{userId}", status_code=204)
async def unblock_member(context: AppContext, viewer: CurrentMember, user_id: UserIdPath) -> None:
    await service.unblock_member(context, viewer, user_id)


@router.get("/recent-senders")
async def list_recent_senders(
    context: AppContext, viewer: CurrentMember, cursor: Cursor | None = None
) -> RecentSenderPage:
    return await service.list_recent_senders(context, viewer, cursor)
