from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.core.errors import NotFoundError
from porchlight.core.pagination import ListQuery
from porchlight.core.subqueries import convert_to_row_filter
from porchlight.models.chatrooms import Chatroom, RoomMessage, RoomPresence
from porchlight.models.profiles import Profile
from porchlight.modules.members.cards import CARD
from porchlight.modules.visibility.queries import VIEWER_ID, is_reachable, is_unobstructed

_SELECT_ACTIVE_ROOM = select(Chatroom).where(Chatroom.id == bindparam("room_id"), Chatroom.is_active)
MESSAGE_LIST = ListQuery(
    "room",
    select(RoomMessage, CARD)
    .outerjoin(Profile, Profile.user_id == RoomMessage.sender_id)
    .where(RoomMessage.room_id == bindparam("room_id"), ~RoomMessage.is_hidden)
    .where(convert_to_row_filter(is_unobstructed(VIEWER_ID, RoomMessage.sender_id))),
    [RoomMessage.at, RoomMessage.id],
)


async def get_active_room(session: AsyncSession, room_id: UUID) -> Chatroom:
    room = await session.scalar(_SELECT_ACTIVE_ROOM, {"room_id": room_id})
    if room is None:
        raise NotFoundError("room")
    return room


async def count_members_by_room(session: AsyncSession, viewer_id: UUID, now: datetime) -> dict[UUID, int]:
    statement = (
        select(RoomPresence.room_id, func.count(RoomPresence.user_id.distinct()))
        .where(RoomPresence.expires_at > now, is_unobstructed(viewer_id, RoomPresence.user_id))
        .group_by(RoomPresence.room_id)
    )
    return dict((await session.execute(statement)).all())


async def list_members(session: AsyncSession, viewer_id: UUID, room_id: UUID, now: datetime) -> Sequence[Profile]:
    """Return the members in a room that the viewer may see, in the order of their arrival."""
    statement = (
        select(Profile)
        .join(RoomPresence, RoomPresence.user_id == Profile.user_id)
        .where(RoomPresence.room_id == room_id, RoomPresence.expires_at > now, is_reachable(viewer_id))
        .group_by(Profile.user_id)
        .order_by(func.min(RoomPresence.joined_at))
    )
    return (await session.scalars(statement)).all()
