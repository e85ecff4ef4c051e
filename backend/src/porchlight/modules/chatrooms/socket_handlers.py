from porchlight.core.connection import Connection
from porchlight.core.context import Context
from porchlight.modules.chatrooms import presence, service
from porchlight.modules.chatrooms.schemas import RoomClientEvent, RoomJoinEvent, RoomLeaveEvent, RoomSendEvent
from porchlight.modules.sessions.dependencies import get_connection_member


async def handle_event(context: Context, connection: Connection, event: RoomClientEvent) -> None:
    match event:
        case RoomJoinEvent():
            viewer = await get_connection_member(context, connection)
            await service.join_room(context, connection, viewer, event.room_id)
        case RoomSendEvent():
            await get_connection_member(context, connection)
            await service.send_message(context, connection, event)
        case RoomLeaveEvent():
            await presence.end_presence(context, connection)


async def handle_disconnect(context: Context, connection: Connection) -> None:
    await presence.end_presence(context, connection)
