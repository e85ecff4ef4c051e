from porchlight.core.connection import Connection
from porchlight.core.context import Context
from porchlight.modules.conversations import service
from porchlight.modules.conversations.schemas import (
    ConversationClientEvent,
    MessageReadEvent,
    MessageSendEvent,
    TypingSendEvent,
)
from porchlight.modules.sessions.dependencies import get_connection_member


async def handle_event(context: Context, connection: Connection, event: ConversationClientEvent) -> None:
    viewer = await get_connection_member(context, connection)
    match event:
        case MessageSendEvent():
            await service.send_message(context, viewer, event)
        case MessageReadEvent():
            await service.mark_read(context, viewer, event.conversation_id, event.message_id)
        case TypingSendEvent():
            await service.send_typing(context, viewer, event.conversation_id)
