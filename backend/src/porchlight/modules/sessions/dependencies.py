"""Identifies the caller of a route or a socket handler."""

from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import update

from porchlight.core.connection import Connection
from porchlight.core.context import AppContext, Context
from porchlight.core.errors import ApiError, ErrorCode
from porchlight.models.profiles import Profile
from porchlight.modules.members.account import Account, Member, require_active, require_member
from porchlight.modules.sessions.queries import get_session_account
from porchlight.modules.sessions.tokens import SessionClaims, decode_token
from porchlight.policies.profile import ACTIVITY_WRITE_INTERVAL
from porchlight.policies.request_limits import MEMBER_REQUEST_QUOTA

BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def authenticate(context: Context, claims: SessionClaims) -> Account:
    """Count a request against the member's rate limit, record their activity and return their account."""
    await context.rate_limiter.consume("request", MEMBER_REQUEST_QUOTA, claims.user_id)
    now = context.now()
    async with context.database.read() as session:
        account = await get_session_account(session, claims.session_id, now)
    if account.profile is not None and now - account.profile.last_active_at >= ACTIVITY_WRITE_INTERVAL:
        async with context.database.begin() as session:
            await session.execute(update(Profile).where(Profile.user_id == account.id).values(last_active_at=now))
    return account


async def get_connection_member(context: Context, connection: Connection) -> Member:
    """Return the current state of a socket's member, whose entitlement can change while the socket is open."""
    return require_member(await authenticate(context, SessionClaims(connection.user_id, connection.session_id)))


async def get_claims(context: AppContext, credentials: BearerCredentials) -> SessionClaims:
    if credentials is None:
        raise ApiError(401, ErrorCode.UNAUTHORIZED, "Authorization header with a bearer token is missing")
    return decode_token(context.settings, credentials.credentials)


CurrentClaims = Annotated[SessionClaims, Depends(get_claims)]


async def get_current_account(context: AppContext, claims: CurrentClaims) -> Account:
    return await authenticate(context, claims)


# Admits a suspended user: only for `GET /me`, export, deletion and sign-out.
CurrentAccount = Annotated[Account, Depends(get_current_account)]


async def get_active_account(account: CurrentAccount) -> Account:
    require_active(account)
    return account


async def get_current_member(account: CurrentAccount) -> Member:
    return require_member(account)


# Admits a user who has no profile yet.
ActiveAccount = Annotated[Account, Depends(get_active_account)]
CurrentMember = Annotated[Member, Depends(get_current_member)]
