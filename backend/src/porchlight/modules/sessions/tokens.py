from dataclasses import dataclass
from uuid import UUID

import jwt

from porchlight.core.config import Settings
from porchlight.core.errors import ApiError, ErrorCode
from porchlight.core.keys import derive_key

_ALGORITHM = "HS256"


@dataclass(frozen=True)
class SessionClaims:
    user_id: UUID
    session_id: UUID


def _load_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(derive_key(settings, "session_token"), _ALGORITHM)


def encode_token(settings: Settings, claims: SessionClaims) -> str:
    """Return a signed token. It has no `exp`, because its `AuthSession` row decides expiry and revocation."""
    payload = {"sub": str(claims.user_id), "sid": str(claims.session_id)}
    return jwt.encode(payload, _load_key(settings), _ALGORITHM)


def decode_token(settings: Settings, token: str) -> SessionClaims:
    try:
        payload = jwt.decode(token, _load_key(settings), [_ALGORITHM])
    except jwt.InvalidTokenError:
        raise ApiError(401, ErrorCode.UNAUTHORIZED, "session token is invalid") from None
    return SessionClaims(user_id=UUID(payload["sub"]), session_id=UUID(payload["sid"]))
