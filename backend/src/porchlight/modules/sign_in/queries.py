import secrets
from datetime import datetime
from uuid import UUID

from authlib.oauth2.rfc7636 import create_s256_code_challenge
from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.core.config import Settings
from porchlight.core.errors import ApiError, ErrorCode
from porchlight.core.keys import compute_keyed_hash
from porchlight.core.locks import acquire_lock
from porchlight.models.sign_in import AuthorizationCode, Identity
from porchlight.models.users import User, UserStatus
from porchlight.modules.sign_in.schemas import VerifiedIdentity
from porchlight.policies.sign_in import AUTHORIZATION_CODE_LIFETIME, Provider


def compute_hash(settings: Settings, value: str) -> bytes:
    """Return a keyed hash. Codes and addresses are too easy to guess for an unkeyed one."""
    return compute_keyed_hash(settings, "sign_in", value)


def format_auth_subject(provider: Provider, subject: str) -> str:
    return f"{provider}:{subject}"


async def lock_subject(session: AsyncSession, subject: str) -> None:
    """Serialize the transactions for one address or provider subject, which need not have a row yet."""
    await acquire_lock(session, f"subject:{subject}")


def create_authorization_code(
    session: AsyncSession, settings: Settings, identity: VerifiedIdentity, code_challenge: str, now: datetime
) -> str:
    code = secrets.token_urlsafe(32)
    session.add(
        AuthorizationCode(
            code_hash=compute_hash(settings, code),
            code_challenge=code_challenge,
            provider=identity.provider,
            subject=identity.subject,
            vouched_email=identity.vouched_email,
            encrypted_refresh_token=identity.encrypted_refresh_token,
            expires_at=now + AUTHORIZATION_CODE_LIFETIME,
        )
    )
    return code


async def redeem_authorization_code(
    session: AsyncSession, settings: Settings, code: str, code_verifier: str, now: datetime
) -> VerifiedIdentity:
    statement = delete(AuthorizationCode).where(
        AuthorizationCode.code_hash == compute_hash(settings, code),
        AuthorizationCode.code_challenge == create_s256_code_challenge(code_verifier),
        AuthorizationCode.expires_at > now,
    )
    row = await session.scalar(statement.returning(AuthorizationCode))
    if row is None:
        message = "code is unknown, expired or used, or codeVerifier does not match its challenge"
        raise ApiError(422, ErrorCode.INVALID_AUTHORIZATION_CODE, message)
    return VerifiedIdentity(row.provider, row.subject, row.vouched_email, row.encrypted_refresh_token)


async def find_user(session: AsyncSession, identity: VerifiedIdentity) -> User | None:
    """Lock and return the user who has `identity`, or else the one who has its vouched address."""
    # The status is checked again once the lock is granted, so a concurrent deletion gives no row.
    users = (
        select(User).join(Identity).where(User.status != UserStatus.DELETED).with_for_update(key_share=True, of=User)
    )
    user = await session.scalar(
        users.where(Identity.provider == identity.provider, Identity.subject == identity.subject)
    )
    if user is None and identity.vouched_email is not None:
        return await session.scalar(
            users.where(Identity.provider == Provider.EMAIL, Identity.subject == identity.vouched_email)
        )
    return user


async def link_identity(session: AsyncSession, user_id: UUID, identity: VerifiedIdentity, now: datetime) -> None:
    """Let the user sign in with `identity` and with its vouched address, unless another user has that address."""
    statement = insert(Identity).values(user_id=user_id, created_at=now)
    await session.execute(
        statement.values(
            provider=identity.provider,
            subject=identity.subject,
            encrypted_refresh_token=identity.encrypted_refresh_token,
        ).on_conflict_do_update(
            index_elements=[Identity.provider, Identity.subject],
            set_={Identity.encrypted_refresh_token: identity.encrypted_refresh_token},
        )
    )
    if identity.vouched_email is not None:
        await session.execute(
            statement.values(provider=Provider.EMAIL, subject=identity.vouched_email).on_conflict_do_nothing()
        )
