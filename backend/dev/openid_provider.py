"""A local OpenID provider that answers like Google or Apple. Its routes are in `routes/openid.py`."""

import hashlib
import secrets
import time
from dataclasses import dataclass
from functools import cache
from typing import Any

from joserfc import jwt
from joserfc.errors import JoseError
from joserfc.jwk import ECKey, RSAKey

from porchlight.core.config import Settings
from porchlight.policies.sign_in import Provider

ID_TOKEN_LIFETIME_SECONDS = 600


def create_signing_key() -> RSAKey:
    return RSAKey.generate_key(2048, {"kid": "local"})


get_published_key = cache(create_signing_key)


@dataclass(frozen=True)
class Grant:
    provider: Provider
    email: str
    nonce: str
    redirect_uri: str


def get_issuer(settings: Settings, provider: Provider) -> str:
    return settings.apple_issuer if provider is Provider.APPLE else settings.google_issuer


def is_client_authentic(settings: Settings, provider: Provider, client_id: str, client_secret: str) -> bool:
    if provider is Provider.GOOGLE:
        expected_secret = settings.google_client_secret and settings.google_client_secret.get_secret_value()
        return (client_id, client_secret) == (settings.google_client_id, expected_secret)
    if settings.apple_private_key is None or client_id != settings.apple_client_id:
        return False
    try:
        token = jwt.decode(client_secret, ECKey.import_key(settings.apple_private_key.get_secret_value()), ["ES256"])
    except JoseError:
        return False
    actual_values = (token.header.get("kid"), *(token.claims.get(name) for name in ("iss", "sub", "aud")))
    expected_values = (settings.apple_key_id, settings.apple_team_id, client_id, settings.apple_issuer)
    return actual_values == expected_values and token.claims.get("exp", 0) > time.time()


class LocalOpenIdProvider:
    def __init__(self) -> None:
        self.reset()

    def reset(self) -> None:
        self._grants: dict[str, Grant] = {}
        self.active_refresh_tokens: set[str] = set()
        # Controls that make the provider misbehave.
        self.is_available = True
        self.claim_overrides: dict[str, Any] = {}
        self.signing_key: RSAKey | None = None

    def create_code(self, grant: Grant) -> str:
        code = secrets.token_urlsafe()
        self._grants[code] = grant
        return code

    def redeem_code(self, provider: Provider, code: str, redirect_uri: str) -> Grant | None:
        grant = self._grants.pop(code, None)
        return grant if grant and (grant.provider, grant.redirect_uri) == (provider, redirect_uri) else None

    def create_tokens(self, grant: Grant, issuer: str, client_id: str) -> dict[str, str]:
        issued_at = int(time.time())
        claims = {
            "iss": issuer,
            "aud": client_id,
            "sub": hashlib.sha256(f"{grant.provider}:{grant.email}".encode()).hexdigest()[:21],
            "iat": issued_at,
            "exp": issued_at + ID_TOKEN_LIFETIME_SECONDS,
            "nonce": grant.nonce,
            "email": grant.email,
            "email_verified": "true" if grant.provider is Provider.APPLE else True,
            **self.claim_overrides,
        }
        tokens = {
            "token_type": "Bearer",
            "access_token": secrets.token_urlsafe(),
            "id_token": jwt.encode({"alg": "RS256", "kid": "local"}, claims, self.signing_key or get_published_key()),
        }
        if grant.provider is Provider.APPLE:
            tokens["refresh_token"] = secrets.token_urlsafe()
            self.active_refresh_tokens.add(tokens["refresh_token"])
        return tokens
