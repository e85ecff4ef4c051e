"""Keeps a presence row for as long as a socket of this worker is in a room."""

import asyncio
from datetime import datetime
from uuid import UUID

import structlog
from sqlalchemy import ColumnElement, delete, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import SQLAlchemyError

from porchlight.core.connection import Connection
from porchlight.core.context import Context
from porchlight.models.chatrooms import RoomPresence
from porchlight.modules.chatrooms.events import publish_to_room
from porchlight.modules.chatrooms.schemas import RoomMemberLeftEvent
from porchlight.policies.chatrooms import PRESENCE_LIFETIME, PRESENCE_RENEWAL_INTERVAL

logger = structlog.get_logger()


class RenewalTasks(dict[UUID, asyncio.Task[None]]):
    """The task that renews each presence row of this worker, by connection id."""


async def start_presence(context: Context, connection: Connection, room_id: UUID) -> None:
    await end_presence(context, connection)
    joined_at = context.now()
    await _write_presence(context, connection, room_id, joined_at)
    task = asyncio.create_task(_renew_presence(context, connection, room_id, joined_at))
    context.get_worker_state(RenewalTasks)[connection.id] = task


async def end_presence(context: Context, connection: Connection) -> None:
    task = context.get_worker_state(RenewalTasks).pop(connection.id, None)
    if task is not None:
        task.cancel()
        await asyncio.wait([task])
        await remove_presences(context, RoomPresence.connection_id == connection.id)


async def remove_presences(context: Context, condition: ColumnElement[bool]) -> None:
    """Delete the rows that match `condition`, and announce each member who has no other socket in the room."""
    statement = delete(RoomPresence).where(condition).returning(RoomPresence.room_id, RoomPresence.user_id)
    async with context.database.begin() as session:
        departures = set(await session.execute(statement))
    # The check follows the commit, so that the later of a member's two simultaneous departures is announced.
    for room_id, user_id in departures:
        is_present = exists().where(RoomPresence.room_id == room_id, RoomPresence.user_id == user_id)
        async with context.database.read() as session:
            has_other_socket = await session.scalar(select(is_present))
        if not has_other_socket:
            event = RoomMemberLeftEvent(room_id=room_id, user_id=user_id)
            await publish_to_room(context, room_id, event, actor_id=user_id)


async def _renew_presence(context: Context, connection: Connection, room_id: UUID, joined_at: datetime) -> None:
    while True:
        await asyncio.sleep(PRESENCE_RENEWAL_INTERVAL.total_seconds())
        try:
            await _write_presence(context, connection, room_id, joined_at)
        except (OSError, SQLAlchemyError) as exception:
            logger.error("room_presence_renewal_failed", exc_info=exception)


async def _write_presence(context: Context, connection: Connection, room_id: UUID, joined_at: datetime) -> None:
    values = {"room_id": room_id, "joined_at": joined_at, "expires_at": context.now() + PRESENCE_LIFETIME}
    statement = (
        insert(RoomPresence)
        .values(connection_id=connection.id, user_id=connection.user_id, **values)
        .on_conflict_do_update(index_elements=[RoomPresence.connection_id], set_=values)
    )
    async with context.database.begin() as session:
        await session.execute(statement)
