from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.core.context import Context
from porchlight.models.profiles import Profile
from porchlight.models.users import AuthSession, User
from porchlight.modules.moderation.identities import inherit_moderation
from porchlight.modules.sessions.events import close_session_sockets
from porchlight.modules.sessions.queries import create_auth_session
from porchlight.modules.sessions.tokens import SessionClaims, encode_token
from porchlight.modules.sign_in.queries import (
    find_user,
    format_auth_subject,
    link_identity,
    lock_subject,
    redeem_authorization_code,
)
from porchlight.modules.sign_in.schemas import NewSession, SessionRequest, VerifiedIdentity
from porchlight.policies.sign_in import Provider


async def create_session(context: Context, request: SessionRequest) -> NewSession:
    """Exchange an authorization code for a session token. The first sign-in creates the user."""
    now = context.now()
    async with context.database.begin() as session:
        identity = await redeem_authorization_code(session, context.settings, request.code, request.code_verifier, now)
        await lock_subject(session, identity.vouched_email or identity.subject)
        user = await find_user(session, identity) or await create_user(context, session, identity)
        await link_identity(session, user.id, identity, now)
        claims = create_auth_session(session, user.id, now)
        has_profile = await session.get(Profile, user.id) is not None
    return NewSession(token=encode_token(context.settings, claims), has_profile=has_profile)


async def create_user(context: Context, session: AsyncSession, identity: VerifiedIdentity) -> User:
    auth_subject = format_auth_subject(identity.provider, identity.subject)
    user = User(auth_subject=auth_subject, created_at=context.now())
    session.add(user)
    await session.flush()
    auth_subjects = {auth_subject}
    if identity.vouched_email is not None:
        auth_subjects.add(format_auth_subject(Provider.EMAIL, identity.vouched_email))
    await inherit_moderation(session, context.settings, user, sorted(auth_subjects))
    return user


async def delete_session(context: Context, claims: SessionClaims) -> None:
    async with context.database.begin() as session:
        await session.execute(delete(AuthSession).where(AuthSession.id == claims.session_id))
    await close_session_sockets(context, [claims.session_id])
