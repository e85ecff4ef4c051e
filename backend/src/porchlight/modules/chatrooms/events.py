"""Delivers room events. The presence rows name the sockets, so delivery works across workers and obeys blocks."""

from uuid import UUID

from sqlalchemy import select

from porchlight.core.broker import get_connection_channel
from porchlight.core.context import Context
from porchlight.models.chatrooms import RoomMessage, RoomPresence
from porchlight.modules.chatrooms.schemas import (
    RoomClosedEvent,
    RoomMemberLeftEvent,
    RoomMessageRemovedEvent,
    RoomServerEvent,
)
from porchlight.modules.visibility.queries import is_unobstructed


async def publish_to_room(context: Context, room_id: UUID, event: RoomServerEvent, *, actor_id: UUID | None) -> None:
    """Send `event` to every socket in the room, except those of members in a blocked pair with `actor_id`."""
    statement = select(RoomPresence.connection_id).where(RoomPresence.room_id == room_id)
    if actor_id is not None:
        statement = statement.where(is_unobstructed(actor_id, RoomPresence.user_id))
    async with context.database.read() as session:
        connection_ids = (await session.scalars(statement)).all()
    payload = event.model_dump_json()
    for connection_id in connection_ids:
        await context.adapters.broker.publish(get_connection_channel(connection_id), payload)


async def publish_message_removal(context: Context, message: RoomMessage) -> None:
    event = RoomMessageRemovedEvent(room_id=message.room_id, message_id=message.id)
    await publish_to_room(context, message.room_id, event, actor_id=message.sender_id)


async def publish_room_closure(context: Context, room_id: UUID) -> None:
    await publish_to_room(context, room_id, RoomClosedEvent(room_id=room_id), actor_id=None)


async def publish_pair_separation(context: Context, first_id: UUID, second_id: UUID) -> None:
    """After a block, show each of two members in the same room that the other has left it."""
    statement = select(RoomPresence).where(RoomPresence.user_id.in_([first_id, second_id]))
    async with context.database.read() as session:
        presences = (await session.scalars(statement)).all()
    occupancies = {(presence.room_id, presence.user_id) for presence in presences}
    for presence in presences:
        other_id = second_id if presence.user_id == first_id else first_id
        if (presence.room_id, other_id) in occupancies:
            event = RoomMemberLeftEvent(room_id=presence.room_id, user_id=other_id)
            await context.publish_to_connection(presence.connection_id, event)
