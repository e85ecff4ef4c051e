"""The moderator's cookie session. It is an `AuthSession` row, so suspension and deletion revoke it too."""

import hmac
from dataclasses import dataclass
from datetime import timedelta
from typing import Annotated
from uuid import UUID, uuid4

from fastapi import Depends, Request, Response
from sqlalchemy import delete

from porchlight.core.context import AppContext, Context
from porchlight.core.errors import ApiError, ErrorCode
from porchlight.core.keys import compute_keyed_hash
from porchlight.models.users import AuthSession, User, UserStatus
from porchlight.modules.sessions.queries import get_session_account
from porchlight.policies.sign_in import MODERATOR_SESSION_LIFETIME

ROOT_PATH = "/backoffice"
SESSION_COOKIE = "backoffice_session"


@dataclass(frozen=True)
class Moderator:
    id: UUID
    session_id: UUID
    csrf_token: str


def _sign_session_id(context: Context, purpose: str, session_id: str) -> str:
    return compute_keyed_hash(context.settings, purpose, session_id).hex()


def _is_equal(first: str, second: str) -> bool:
    return hmac.compare_digest(first.encode(), second.encode())


def _require_role(user: User) -> None:
    if not user.is_moderator or user.status is not UserStatus.ACTIVE:
        raise ApiError(403, ErrorCode.MODERATOR_REQUIRED, "user is not an active moderator")


def set_cookie(
    context: Context, request: Request, response: Response, name: str, value: str, lifetime: timedelta
) -> None:
    is_secure = (context.settings.public_url or request.url).scheme == "https"
    max_age = int(lifetime.total_seconds())
    response.set_cookie(name, value, max_age, path=ROOT_PATH, secure=is_secure, httponly=True, samesite="lax")


async def start_session(context: Context, request: Request, response: Response, user_id: UUID) -> None:
    """The cookie has a key of its own, so it is no token for the app, and an app's token is no cookie."""
    now = context.now()
    session_id = uuid4()
    async with context.database.begin() as session:
        _require_role(await session.get_one(User, user_id))
        session.add(
            AuthSession(id=session_id, user_id=user_id, created_at=now, expires_at=now + MODERATOR_SESSION_LIFETIME)
        )
    cookie = f"{session_id}.{_sign_session_id(context, SESSION_COOKIE, str(session_id))}"
    set_cookie(context, request, response, SESSION_COOKIE, cookie, MODERATOR_SESSION_LIFETIME)


async def end_session(context: Context, response: Response, moderator: Moderator) -> None:
    async with context.database.begin() as session:
        await session.execute(delete(AuthSession).where(AuthSession.id == moderator.session_id))
    response.delete_cookie(SESSION_COOKIE, path=ROOT_PATH)


async def get_moderator(context: AppContext, request: Request) -> Moderator:
    """Check the cookie, the role and, for a POST, the form's CSRF token."""
    session_id, _, signature = request.cookies.get(SESSION_COOKIE, "").partition(".")
    if not _is_equal(signature, _sign_session_id(context, SESSION_COOKIE, session_id)):
        raise ApiError(401, ErrorCode.UNAUTHORIZED, f"cookie {SESSION_COOKIE} is missing or invalid")
    async with context.database.read() as session:
        account = await get_session_account(session, UUID(session_id), context.now())
    _require_role(account.user)
    moderator = Moderator(account.id, UUID(session_id), _sign_session_id(context, "backoffice_csrf", session_id))
    request.state.moderator = moderator
    if request.method == "POST":
        form = await request.form()
        if not _is_equal(str(form.get("csrf_token", "")), moderator.csrf_token):
            raise ApiError(403, ErrorCode.INVALID_REQUEST, "csrf_token is missing or invalid")
    return moderator


CurrentModerator = Annotated[Moderator, Depends(get_moderator)]
