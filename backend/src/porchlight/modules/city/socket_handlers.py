from porchlight.core.connection import Connection
from porchlight.core.context import Context
from porchlight.modules.city import service
from porchlight.modules.city.schemas import CityClientEvent, CityJoinEvent, CityLeaveEvent, CityMoveEvent, CitySayEvent
from porchlight.modules.sessions.dependencies import get_connection_member


async def handle_event(context: Context, connection: Connection, event: CityClientEvent) -> None:
    match event:
        case CityJoinEvent():
            await service.join_city(context, await get_connection_member(context, connection), connection, event)
        case CityMoveEvent():
            # Moves read no row. The scene's loop removes a member whose entitlement has ended.
            service.move_member(context, connection, event)
        case CitySayEvent():
            await service.send_bubble(context, await get_connection_member(context, connection), connection, event)
        case CityLeaveEvent():
            await service.leave_city(context, connection)


async def handle_disconnect(context: Context, connection: Connection) -> None:
    await service.leave_city(context, connection)
