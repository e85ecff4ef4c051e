from collections.abc import Mapping
from datetime import timedelta
from enum import StrEnum, auto

from porchlight.policies.quotas import DAY, HOUR, Quota

EMAIL_CODE_LENGTH = 6
EMAIL_CODE_LIFETIME = timedelta(minutes=10)
MAX_TRIES_PER_CODE = 5
ADDRESS_FAILURE_QUOTA = Quota(count=10, window=DAY)
ADDRESS_CODE_QUOTA = Quota(count=8, window=HOUR)
# Mobile carriers put many members behind one IP address.
CLIENT_ATTEMPT_QUOTA = Quota(count=60, window=HOUR)

SOCIAL_ATTEMPT_LIFETIME = timedelta(minutes=30)
AUTHORIZATION_CODE_LIFETIME = timedelta(minutes=2)


class Provider(StrEnum):
    APPLE = auto()
    GOOGLE = auto()
    EMAIL = auto()


def get_vouched_email(provider: Provider, claims: Mapping[str, object]) -> str | None:
    """Return the `email` claim of an ID token if `provider` is the authority on who owns that address."""
    email = claims.get("email")
    if not isinstance(email, str):
        return None
    email = email.strip().lower()
    # Apple sends this claim as a boolean or as a string.
    is_verified = claims.get("email_verified") in (True, "true")
    if provider is Provider.GOOGLE:
        # Google verifies an outside address once, and it can change owners afterwards.
        return email if email.endswith("@gmail.com") or (is_verified and "hd" in claims) else None
    return email if is_verified else None
