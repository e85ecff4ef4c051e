from collections.abc import Sequence
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import bindparam, delete
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.core.errors import ApiError, ErrorCode
from porchlight.models.users import AuthSession, User
from porchlight.modules.members.account import Account, build_account
from porchlight.modules.members.queries import SELECT_ACCOUNTS
from porchlight.modules.sessions.tokens import SessionClaims
from porchlight.policies.sign_in import SESSION_LIFETIME

_SELECT_SESSION_ACCOUNT = SELECT_ACCOUNTS.join(AuthSession, AuthSession.user_id == User.id).where(
    AuthSession.id == bindparam("session_id"), AuthSession.expires_at > bindparam("now")
)


def create_auth_session(session: AsyncSession, user_id: UUID, now: datetime) -> SessionClaims:
    auth_session = AuthSession(id=uuid4(), user_id=user_id, created_at=now, expires_at=now + SESSION_LIFETIME)
    session.add(auth_session)
    return SessionClaims(user_id=user_id, session_id=auth_session.id)


async def get_session_account(session: AsyncSession, session_id: UUID, now: datetime) -> Account:
    row = (await session.execute(_SELECT_SESSION_ACCOUNT, {"session_id": session_id, "now": now})).one_or_none()
    if row is None:
        raise ApiError(401, ErrorCode.UNAUTHORIZED, "session is expired or revoked")
    user, profile, subscription = row
    return build_account(user, profile, subscription, now)


async def delete_auth_sessions(session: AsyncSession, user_id: UUID) -> Sequence[UUID]:
    """Revoke every token of `user_id`. After the commit, pass the returned ids to `close_session_sockets`."""
    statement = delete(AuthSession).where(AuthSession.user_id == user_id).returning(AuthSession.id)
    return (await session.scalars(statement)).all()
