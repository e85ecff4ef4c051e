"""Revokes deleted accounts' refresh tokens. It is a job so that a provider's outage cannot delay a deletion."""

from datetime import timedelta

import structlog
from cryptography.fernet import InvalidToken
from sqlalchemy import delete, select

from porchlight.core.context import Context
from porchlight.models.sign_in import TokenRevocation
from porchlight.modules.sign_in.openid import ProviderRefusalError, ProviderUnavailableError, get_openid_client

INTERVAL = timedelta(minutes=1)

logger = structlog.get_logger()


async def run_job(context: Context) -> None:
    async with context.database.read() as session:
        revocations = (await session.scalars(select(TokenRevocation))).all()
    for revocation in revocations:
        client = get_openid_client(context, revocation.provider)
        if client is None:
            continue
        try:
            await client.revoke_refresh_token(revocation.encrypted_refresh_token)
        except (ProviderUnavailableError, ProviderRefusalError) as error:
            logger.warning("token_revocation_postponed", provider=revocation.provider, exc_info=error.__cause__)
            continue
        except InvalidToken:
            logger.error("refresh_token_encrypted_with_another_secret_key", provider=revocation.provider)
        async with context.database.begin() as session:
            await session.execute(delete(TokenRevocation).where(TokenRevocation.id == revocation.id))
