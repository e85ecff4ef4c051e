"""The OpenID Connect client for Google and Apple."""

import time
from collections.abc import Iterator
from contextlib import contextmanager
from json import JSONDecodeError
from typing import Any

import httpx2
from authlib.integrations.httpx_client import AsyncOAuth2Client
from authlib.integrations.starlette_client import OAuth, OAuthError, StarletteOAuth1App, StarletteOAuth2App
from authlib.oauth2.claims import ClaimsOption
from joserfc import jwt
from joserfc.jwk import ECKey

from porchlight.core.config import Settings
from porchlight.core.context import Context
from porchlight.core.keys import create_cipher
from porchlight.modules.sign_in.schemas import VerifiedIdentity
from porchlight.policies.sign_in import Provider, get_vouched_email

PROVIDER_TIMEOUT_SECONDS = 10
APPLE_SECRET_LIFETIME_SECONDS = 300

# authlib creates a client for each request. One that loaded the CA certificates itself would block the worker.
_HTTP_OPTIONS: dict[str, Any] = {"timeout": PROVIDER_TIMEOUT_SECONDS, "verify": httpx2.create_ssl_context()}

AUTHORIZATION_PARAMETERS = {
    # Apple requires a form POST whenever the scope includes the address.
    Provider.APPLE: {"response_mode": "form_post"},
    Provider.GOOGLE: {"prompt": "select_account"},
}


class ProviderUnavailableError(Exception):
    pass


class ProviderRefusalError(Exception):
    """The provider refused the code, or its ID token failed a check."""


@contextmanager
def convert_provider_errors() -> Iterator[None]:
    try:
        yield
    except (httpx2.HTTPError, JSONDecodeError) as error:
        raise ProviderUnavailableError from error
    except OAuthError as error:
        raise ProviderRefusalError from error


def create_registry() -> OAuth[StarletteOAuth2App, StarletteOAuth1App]:
    """Return a registry, which keeps each provider's metadata and keys between requests."""
    return OAuth()


def create_apple_client_secret(settings: Settings, private_key: str) -> str:
    issued_at = int(time.time())
    claims = {
        "iss": settings.apple_team_id,
        "sub": settings.apple_client_id,
        "aud": settings.apple_issuer,
        "iat": issued_at,
        "exp": issued_at + APPLE_SECRET_LIFETIME_SECONDS,
    }
    return jwt.encode({"alg": "ES256", "kid": settings.apple_key_id}, claims, ECKey.import_key(private_key))


class OpenIdClient:
    def __init__(self, context: Context, provider: Provider, issuer: str, client_id: str, client_secret: str) -> None:
        self._provider = provider
        self._client_id = client_id
        # Google's `iss` claim comes with or without the scheme.
        self._issuers = [issuer, issuer.split("://")[-1]] if provider is Provider.GOOGLE else [issuer]
        self._cipher = create_cipher(context.settings, "refresh_token")
        registry = context.get_worker_state(create_registry)
        self._client = registry.register(
            provider,
            client_id=client_id,
            server_metadata_url=f"{issuer}/.well-known/openid-configuration",
            client_kwargs={
                "scope": "openid email",
                "token_endpoint_auth_method": "client_secret_post",
                **_HTTP_OPTIONS,
            },
        )
        self._client.client_secret = client_secret

    async def create_authorization_url(self, callback_url: str, state: str, nonce: str) -> str:
        parameters = AUTHORIZATION_PARAMETERS[self._provider]
        with convert_provider_errors():
            result = await self._client.create_authorization_url(callback_url, state=state, nonce=nonce, **parameters)
        return str(result["url"])

    async def fetch_identity(self, callback_url: str, code: str, nonce: str) -> VerifiedIdentity:
        claims_options: dict[str, ClaimsOption] = {
            "iss": {"essential": True, "values": self._issuers},
            "aud": {"essential": True, "value": self._client_id},
        }
        with convert_provider_errors():
            tokens = await self._client.fetch_access_token(callback_url, code=code)
            claims = await self._client.parse_id_token(tokens, nonce, claims_options)
        if claims is None:
            raise ProviderRefusalError("token response has no id_token")
        refresh_token = tokens.get("refresh_token")
        return VerifiedIdentity(
            provider=self._provider,
            subject=claims["sub"],
            vouched_email=get_vouched_email(self._provider, claims),
            encrypted_refresh_token=self._cipher.encrypt(refresh_token.encode()) if refresh_token else None,
        )

    async def revoke_refresh_token(self, encrypted_refresh_token: bytes) -> None:
        refresh_token = self._cipher.decrypt(encrypted_refresh_token).decode()
        with convert_provider_errors():
            metadata = await self._client.load_server_metadata()
            async with AsyncOAuth2Client(
                self._client_id,
                self._client.client_secret,
                revocation_endpoint_auth_method="client_secret_post",
                **_HTTP_OPTIONS,
            ) as session:
                response = await session.revoke_token(metadata["revocation_endpoint"], refresh_token, "refresh_token")
            response.raise_for_status()


def get_openid_client(context: Context, provider: Provider) -> OpenIdClient | None:
    """Return the client for `provider`, or None if its settings are absent."""
    settings = context.settings
    if provider is Provider.GOOGLE and settings.google_client_id and settings.google_client_secret:
        client_secret = settings.google_client_secret.get_secret_value()
        return OpenIdClient(context, provider, settings.google_issuer, settings.google_client_id, client_secret)
    if provider is Provider.APPLE and settings.apple_client_id and settings.apple_private_key:
        client_secret = create_apple_client_secret(settings, settings.apple_private_key.get_secret_value())
        return OpenIdClient(context, provider, settings.apple_issuer, settings.apple_client_id, client_secret)
    return None
