import hmac

from porchlight.core.config import Settings


def derive_key(settings: Settings, purpose: str) -> bytes:
    """Return a 32-byte key for `purpose`, so that nothing signed for one purpose is valid for another."""
    return hmac.digest(settings.secret_key.get_secret_value().encode(), purpose.encode(), "sha256")
