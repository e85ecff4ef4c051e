"""Keys derived from `SECRET_KEY`. Each has a purpose, so that nothing signed for one purpose is valid for another."""

import base64
import hmac

from cryptography.fernet import Fernet

from porchlight.core.config import Settings


def derive_key(settings: Settings, purpose: str) -> bytes:
    return hmac.digest(settings.secret_key.get_secret_value().encode(), purpose.encode(), "sha256")


def compute_keyed_hash(settings: Settings, purpose: str, value: str) -> bytes:
    return hmac.digest(derive_key(settings, purpose), value.encode(), "sha256")


def create_cipher(settings: Settings, purpose: str) -> Fernet:
    return Fernet(base64.urlsafe_b64encode(derive_key(settings, purpose)))
