from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from porchlight.core.context import AppContext
from porchlight.core.pagination import Cursor
from porchlight.modules.chatrooms import service
from porchlight.modules.chatrooms.schemas import RoomChatMessagePage, RoomPage
from porchlight.modules.sessions.dependencies import CurrentMember

router = APIRouter(tags=["chatrooms"])


@router.get("/chatrooms")
async def list_rooms(context: AppContext, viewer: CurrentMember) -> RoomPage:
    return await service.list_rooms(context, viewer)


@router.get("/chatrooms/{id}/messages")
async def list_room_messages(
    context: AppContext, viewer: CurrentMember, room_id: Annotated[UUID, Path(alias="id")], cursor: Cursor | None = None
) -> RoomChatMessagePage:
    """Newest first."""
    return await service.list_messages(context, viewer, room_id, cursor)
