"""Sends and checks e-mail codes. Nothing here reads users, so known and unknown addresses get the same answers."""

import hmac
import secrets
from email.message import EmailMessage
from email.utils import format_datetime, make_msgid
from enum import Enum, auto

from sqlalchemy import bindparam, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.core.context import Context
from porchlight.core.errors import ErrorCode
from porchlight.core.quotas import QuotaQuery
from porchlight.models.sign_in import EmailCode, EmailCodeFailure
from porchlight.modules.sign_in.queries import compute_hash, create_authorization_code, lock_subject
from porchlight.modules.sign_in.schemas import VerifiedIdentity
from porchlight.policies.quotas import MINUTE
from porchlight.policies.sign_in import (
    ADDRESS_CODE_QUOTA,
    ADDRESS_FAILURE_QUOTA,
    EMAIL_CODE_LENGTH,
    EMAIL_CODE_LIFETIME,
    MAX_TRIES_PER_CODE,
    Provider,
)

_ADDRESS_FAILURES = QuotaQuery(
    ErrorCode.RATE_LIMITED, EmailCodeFailure.failed_at, EmailCodeFailure.address_hash == bindparam("address_hash")
)


class CodeRefusal(Enum):
    MALFORMED = auto()
    WRONG = auto()
    WRONG_AFTER_REPLACEMENT = auto()
    EXPIRED_OR_USED = auto()
    TRIES_EXHAUSTED = auto()


def build_code_message(context: Context, address: str, code: str) -> EmailMessage:
    """A lock screen or a shared inbox shows this text, so it does not say what kind of service sent it."""
    sender = context.settings.mail_from
    message = EmailMessage()
    message["From"] = sender
    message["To"] = address
    message["Subject"] = "Your sign-in code"
    message["Date"] = format_datetime(context.now())
    message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
    message.set_content(
        f"Your sign-in code is {code}.\n\n"
        f"It works once and expires in {EMAIL_CODE_LIFETIME // MINUTE} minutes. Never share it with anyone.\n\n"
        "If you did not ask for a code, you can ignore this email.\n"
    )
    return message


async def enforce_failure_quota(context: Context, session: AsyncSession, address: str) -> None:
    address_hash = compute_hash(context.settings, address)
    await _ADDRESS_FAILURES.enforce(session, ADDRESS_FAILURE_QUOTA, context.now(), address_hash=address_hash)


async def get_pending_code(context: Context, code_challenge: str) -> EmailCode | None:
    statement = select(EmailCode).where(
        EmailCode.code_challenge == code_challenge, EmailCode.expires_at > context.now()
    )
    async with context.database.read() as session:
        return await session.scalar(statement)


async def send_code(context: Context, code_challenge: str, address: str) -> None:
    """Mail a new code for the attempt. If the mail fails, the attempt's previous code stays valid."""
    await context.rate_limiter.consume("email_code", ADDRESS_CODE_QUOTA, compute_hash(context.settings, address).hex())
    async with context.database.read() as session:
        await enforce_failure_quota(context, session, address)
    code = f"{secrets.randbelow(10**EMAIL_CODE_LENGTH):0{EMAIL_CODE_LENGTH}}"
    await context.adapters.mail_sender.send(build_code_message(context, address, code))
    values = {
        "address": address,
        "code_hash": compute_hash(context.settings, code_challenge + code),
        "failure_count": 0,
        "expires_at": context.now() + EMAIL_CODE_LIFETIME,
    }
    statement = insert(EmailCode).values(code_challenge=code_challenge, is_replacement=False, **values)
    async with context.database.begin() as session:
        await session.execute(
            statement.on_conflict_do_update(
                index_elements=[EmailCode.code_challenge], set_={**values, "is_replacement": True}
            )
        )


async def discard_code(context: Context, code_challenge: str) -> None:
    async with context.database.begin() as session:
        await session.execute(delete(EmailCode).where(EmailCode.code_challenge == code_challenge))


async def verify_code(context: Context, code_challenge: str, typed_code: str) -> str | CodeRefusal:
    """Return an authorization code for a correct `typed_code`. A refusal is returned so that its count commits."""
    code = "".join(typed_code.split())
    if not (len(code) == EMAIL_CODE_LENGTH and code.isascii() and code.isdigit()):
        return CodeRefusal.MALFORMED
    settings, now = context.settings, context.now()
    async with context.database.begin() as session:
        pending_code = await session.get(EmailCode, code_challenge, with_for_update=True)
        if pending_code is None or pending_code.expires_at <= now:
            return CodeRefusal.EXPIRED_OR_USED
        address = pending_code.address
        await lock_subject(session, address)
        await enforce_failure_quota(context, session, address)
        if pending_code.failure_count >= MAX_TRIES_PER_CODE:
            return CodeRefusal.TRIES_EXHAUSTED
        if not hmac.compare_digest(pending_code.code_hash, compute_hash(settings, code_challenge + code)):
            pending_code.failure_count += 1
            session.add(EmailCodeFailure(address_hash=compute_hash(settings, address), failed_at=now))
            if pending_code.failure_count == MAX_TRIES_PER_CODE:
                return CodeRefusal.TRIES_EXHAUSTED
            return CodeRefusal.WRONG_AFTER_REPLACEMENT if pending_code.is_replacement else CodeRefusal.WRONG
        await session.delete(pending_code)
        identity = VerifiedIdentity(Provider.EMAIL, subject=address, vouched_email=address)
        return create_authorization_code(session, settings, identity, code_challenge, now)
