from datetime import timedelta

from sqlalchemy import delete

from porchlight.core.context import Context
from porchlight.models.users import AuthSession
from porchlight.modules.sessions.events import close_session_sockets

INTERVAL = timedelta(hours=1)


async def run_job(context: Context) -> None:
    statement = delete(AuthSession).where(AuthSession.expires_at <= context.now()).returning(AuthSession.id)
    async with context.database.begin() as session:
        session_ids = (await session.scalars(statement)).all()
    await close_session_sockets(context, session_ids)
