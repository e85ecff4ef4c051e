from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.core.connection import Connection
from porchlight.core.context import Context
from porchlight.core.errors import ApiError, ErrorCode
from porchlight.core.quotas import QuotaQuery
from porchlight.models.chatrooms import Chatroom, RoomMessage, RoomPresence
from porchlight.modules.chatrooms import queries
from porchlight.modules.chatrooms.events import publish_to_room
from porchlight.modules.chatrooms.presence import start_presence
from porchlight.modules.chatrooms.responses import build_room_card, build_room_message
from porchlight.modules.chatrooms.schemas import (
    Room,
    RoomChatMessagePage,
    RoomJoinedEvent,
    RoomMemberJoinedEvent,
    RoomMessageEvent,
    RoomPage,
    RoomSendEvent,
    RoomSummary,
)
from porchlight.modules.members.account import Member, require_member, require_not_under_review
from porchlight.modules.members.queries import lock_account
from porchlight.policies.chatrooms import ROOM_MESSAGE_QUOTA

_SENT_MESSAGES = QuotaQuery(
    ErrorCode.ROOM_MESSAGE_LIMIT_REACHED, RoomMessage.at, RoomMessage.sender_id == bindparam("sender_id")
)


async def list_rooms(context: Context, viewer: Member) -> RoomPage:
    statement = select(Chatroom).where(Chatroom.is_active).order_by(Chatroom.sort_index, Chatroom.name)
    async with context.database.read() as session:
        rooms = (await session.scalars(statement)).all()
        member_counts = await queries.count_members_by_room(session, viewer.id, context.now())
    items = [
        RoomSummary(
            id=room.id, name=room.name, topic=room.topic, banner=room.banner, member_count=member_counts.get(room.id, 0)
        )
        for room in rooms
    ]
    return RoomPage(items=items, next_cursor=None)


async def list_messages(context: Context, viewer: Member, room_id: UUID, cursor: str | None) -> RoomChatMessagePage:
    async with context.database.read() as session:
        await queries.get_active_room(session, room_id)
        rows, next_cursor = await context.paginator.fetch_page(
            session, queries.MESSAGE_LIST, cursor, viewer_id=viewer.id, room_id=room_id
        )
    now = context.now()
    items = [build_room_message(message, sender, now) for message, sender in rows]
    return RoomChatMessagePage(items=items, next_cursor=next_cursor)


async def join_room(context: Context, connection: Connection, viewer: Member, room_id: UUID) -> None:
    async with context.database.read() as session:
        room = await queries.get_active_room(session, room_id)
    # The row is committed before the members are read, so two members who join at once cannot miss each other.
    await start_presence(context, connection, room_id)
    now = context.now()
    async with context.database.read() as session:
        profiles = await queries.list_members(session, viewer.id, room_id, now)
    members = [build_room_card(profile, now) for profile in profiles]
    connection.send_event(RoomJoinedEvent(room=Room.model_validate(room), members=members))
    event = RoomMemberJoinedEvent(room_id=room_id, profile=build_room_card(viewer.profile, now))
    await publish_to_room(context, room_id, event, actor_id=viewer.id)


async def send_message(context: Context, connection: Connection, event: RoomSendEvent) -> None:
    """Store and deliver a message. A resend with the same `client_id` delivers the stored message again."""
    now = context.now()
    is_resend = (RoomMessage.sender_id == connection.user_id) & (RoomMessage.client_id == event.client_id)
    async with context.database.begin() as session:
        sender = require_member(await lock_account(session, connection.user_id, now))
        await _check_can_write(session, connection, sender, event.room_id)
        message = await session.scalar(select(RoomMessage).where(is_resend))
        if message is None:
            message = await _store_message(session, sender, event, now)
        elif message.room_id != event.room_id or message.is_hidden:
            raise ApiError(409, ErrorCode.CONFLICT, "clientId belongs to a removed message or to another room")
    message_event = RoomMessageEvent(message=build_room_message(message, sender.profile, now))
    await publish_to_room(context, message.room_id, message_event, actor_id=sender.id)


async def _check_can_write(session: AsyncSession, connection: Connection, sender: Member, room_id: UUID) -> None:
    await queries.get_active_room(session, room_id)
    presence = await session.get(RoomPresence, connection.id)
    if presence is None or presence.room_id != room_id:
        raise ApiError(409, ErrorCode.CONFLICT, "socket is not in the room; send room.join first")
    require_not_under_review(sender, "room.send")


async def _store_message(session: AsyncSession, sender: Member, event: RoomSendEvent, now: datetime) -> RoomMessage:
    await _SENT_MESSAGES.enforce(session, ROOM_MESSAGE_QUOTA, now, sender_id=sender.id)
    message = RoomMessage(
        id=uuid4(), room_id=event.room_id, sender_id=sender.id, client_id=event.client_id, body=event.body, at=now
    )
    session.add(message)
    return message
