from collections.abc import Mapping
from datetime import timedelta
from enum import StrEnum, auto

from email_validator import EmailNotValidError, validate_email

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
SESSION_LIFETIME = timedelta(days=365)
MODERATOR_ATTEMPT_LIFETIME = HOUR
MODERATOR_SESSION_LIFETIME = timedelta(hours=12)


class Provider(StrEnum):
    APPLE = auto()
    GOOGLE = auto()
    EMAIL = auto()


def normalize_address(text: str) -> str:
    """Return the stored form of an e-mail address, or raise `EmailNotValidError`, which is a `ValueError`."""
    email = validate_email(text.strip().lower(), check_deliverability=False, allow_smtputf8=False)
    return email.ascii_email or email.normalized


def get_vouched_email(provider: Provider, claims: Mapping[str, object]) -> str | None:
    """Return the `email` claim of an ID token if `provider` is the authority on who owns that address."""
    try:
        email = normalize_address(str(claims.get("email")))
    except EmailNotValidError:
        return None
    # Apple sends this claim as a boolean or as a string.
    is_verified = claims.get("email_verified") in (True, "true")
    if provider is Provider.GOOGLE:
        # Google verifies an outside address once, and it can change owners afterwards.
        return email if email.endswith("@gmail.com") or (is_verified and "hd" in claims) else None
    return email if is_verified else None
