from datetime import timedelta

from porchlight.core.context import Context
from porchlight.models.chatrooms import RoomPresence
from porchlight.modules.chatrooms.presence import remove_presences

INTERVAL = timedelta(seconds=15)


async def run_job(context: Context) -> None:
    await remove_presences(context, RoomPresence.expires_at <= context.now())
