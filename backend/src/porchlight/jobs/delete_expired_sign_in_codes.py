from datetime import timedelta

from sqlalchemy import delete

from porchlight.core.context import Context
from porchlight.models.sign_in import AuthorizationCode, EmailCode, EmailCodeFailure, SocialAttempt
from porchlight.policies.sign_in import ADDRESS_FAILURE_QUOTA

INTERVAL = timedelta(minutes=1)


async def run_job(context: Context) -> None:
    now = context.now()
    async with context.database.begin() as session:
        await session.execute(delete(EmailCode).where(EmailCode.expires_at <= now))
        await session.execute(delete(SocialAttempt).where(SocialAttempt.expires_at <= now))
        await session.execute(delete(AuthorizationCode).where(AuthorizationCode.expires_at <= now))
        await session.execute(
            delete(EmailCodeFailure).where(EmailCodeFailure.failed_at <= now - ADDRESS_FAILURE_QUOTA.window)
        )
