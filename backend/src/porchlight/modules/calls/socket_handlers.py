from porchlight.core.connection import Connection
from porchlight.core.context import Context
from porchlight.modules.calls import schemas, service
from porchlight.modules.sessions.dependencies import get_connection_member


async def handle_event(context: Context, connection: Connection, event: schemas.CallClientEvent) -> None:
    viewer = await get_connection_member(context, connection)
    match event:
        case schemas.CallInviteEvent():
            await service.start_call(context, viewer, connection, event)
        case schemas.CallAcceptEvent():
            await service.accept_call(context, viewer, connection, event.call_id)
        case schemas.CallDeclineEvent():
            await service.decline_call(context, viewer, event.call_id)
        case schemas.CallEndEvent():
            await service.end_call(context, viewer, event.call_id, event.is_connection_lost)
        case schemas.CallKeepAliveEvent():
            await service.keep_call_alive(context, viewer, connection, event.call_id)
        case schemas.CallSyncEvent():
            await service.sync_incoming_call(context, viewer, connection)
        case schemas.CallSignalSendEvent():
            await service.relay_signal(context, viewer, connection, event.call_id, event.signal)
