"""Grants and revokes the moderator role, for the `porchlight` command."""

from datetime import UTC, datetime

from porchlight.core.config import DatabaseSettings
from porchlight.core.database import Database
from porchlight.models.moderation import AuditAction, AuditEntry
from porchlight.models.users import User
from porchlight.modules.sign_in.queries import find_user, format_auth_subject, link_identity, lock_subject
from porchlight.modules.sign_in.schemas import VerifiedIdentity
from porchlight.policies.sign_in import Provider


class UnknownAddressError(Exception):
    pass


async def set_moderator_role(settings: DatabaseSettings, address: str, *, is_moderator: bool) -> None:
    """A grant to an unknown `address` creates an account without a profile, since moderators need not be members."""
    now = datetime.now(UTC)
    identity = VerifiedIdentity(Provider.EMAIL, address, address, None)
    database = Database(settings)
    try:
        async with database.begin() as session:
            await lock_subject(session, address)
            user = await find_user(session, identity)
            if user is None:
                if not is_moderator:
                    raise UnknownAddressError(f"no account has the address {address}")
                user = User(auth_subject=format_auth_subject(Provider.EMAIL, address), created_at=now)
                session.add(user)
                await session.flush()
                await link_identity(session, user.id, identity, now)
            user.is_moderator = is_moderator
            action = AuditAction.GRANT_ROLE if is_moderator else AuditAction.REVOKE_ROLE
            session.add(
                AuditEntry(action=action, member_id=user.id, reason="Run from the command line", created_at=now)
            )
    finally:
        await database.engine.dispose()
