"""Sign-in with Google and Apple. Each function returns the URL that the member's browser opens next."""

import secrets

import structlog
from sqlalchemy import delete

from porchlight.core.context import Context
from porchlight.core.errors import NotFoundError
from porchlight.models.sign_in import SocialAttempt
from porchlight.modules.sign_in.authorization import build_error_url, build_success_url
from porchlight.modules.sign_in.openid import (
    OpenIdClient,
    ProviderRefusalError,
    ProviderUnavailableError,
    get_openid_client,
)
from porchlight.modules.sign_in.queries import create_authorization_code
from porchlight.modules.sign_in.schemas import AuthorizationRequest, ProviderResponse
from porchlight.policies.sign_in import SOCIAL_ATTEMPT_LIFETIME, Provider

CANCELLATION_ERRORS = ("access_denied", "user_cancelled_authorize")

logger = structlog.get_logger()


def require_openid_client(context: Context, provider: Provider) -> OpenIdClient:
    client = get_openid_client(context, provider)
    if client is None:
        raise NotFoundError("provider")
    return client


def report_failure(provider: Provider, authorization: AuthorizationRequest, error: Exception) -> str:
    """Log `error` and return the URL that reports it to the app."""
    logger.warning("social_sign_in_failed", provider=provider, exc_info=error.__cause__ or error)
    is_outage = isinstance(error, ProviderUnavailableError)
    return build_error_url(authorization, "temporarily_unavailable" if is_outage else "server_error")


async def start_attempt(
    context: Context, provider: Provider, authorization: AuthorizationRequest, callback_url: str
) -> str:
    client = require_openid_client(context, provider)
    attempt = SocialAttempt(
        provider_state=secrets.token_urlsafe(32),
        provider=provider,
        nonce=secrets.token_urlsafe(32),
        redirect_uri=authorization.redirect_uri,
        state=authorization.state,
        code_challenge=authorization.code_challenge,
        expires_at=context.now() + SOCIAL_ATTEMPT_LIFETIME,
    )
    try:
        url = await client.create_authorization_url(callback_url, attempt.provider_state, attempt.nonce)
    except (ProviderUnavailableError, ProviderRefusalError) as error:
        return report_failure(provider, authorization, error)
    async with context.database.begin() as session:
        session.add(attempt)
    return url


async def finish_attempt(
    context: Context, provider: Provider, response: ProviderResponse, callback_url: str
) -> str | None:
    """Return None if `response.state` names no open attempt, which leaves nowhere to redirect to."""
    client = require_openid_client(context, provider)
    statement = delete(SocialAttempt).where(
        SocialAttempt.provider_state == response.state,
        SocialAttempt.provider == provider,
        SocialAttempt.expires_at > context.now(),
    )
    async with context.database.begin() as session:
        attempt = await session.scalar(statement.returning(SocialAttempt))
    if attempt is None:
        return None
    authorization = AuthorizationRequest.model_validate(attempt, from_attributes=True)
    if response.code is None:
        is_cancelled = response.error in CANCELLATION_ERRORS
        return build_error_url(authorization, "access_denied" if is_cancelled else "server_error")
    try:
        identity = await client.fetch_identity(callback_url, response.code, attempt.nonce)
    except (ProviderUnavailableError, ProviderRefusalError) as error:
        return report_failure(provider, authorization, error)
    async with context.database.begin() as session:
        code = create_authorization_code(session, context.settings, identity, attempt.code_challenge, context.now())
    return build_success_url(authorization, code)
