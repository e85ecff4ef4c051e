from limits.aio.storage import RedisStorage, Storage

from porchlight.adapters.local_broker import LocalBroker
from porchlight.adapters.local_rate_limit_storage import LocalRateLimitStorage
from porchlight.adapters.null_push_sender import NullPushSender
from porchlight.adapters.null_receipt_verifier import NullReceiptVerifier
from porchlight.adapters.redis_broker import REDIS_TIMEOUT_SECONDS, RedisBroker
from porchlight.adapters.smtp_mail_sender import SmtpMailSender
from porchlight.adapters.system_clock import SystemClock
from porchlight.adapters.turn_transport import TurnTransport
from porchlight.core.adapters import Adapters
from porchlight.core.config import Settings


def create_rate_limit_storage(settings: Settings) -> Storage:
    if settings.redis_url is None:
        return LocalRateLimitStorage()
    return RedisStorage(
        str(settings.redis_url), implementation="redispy", wrap_exceptions=True, socket_timeout=REDIS_TIMEOUT_SECONDS
    )


def create_adapters(settings: Settings) -> Adapters:
    """Return the production adapters for `settings`."""
    return Adapters(
        clock=SystemClock(),
        broker=RedisBroker(str(settings.redis_url)) if settings.redis_url else LocalBroker(),
        rate_limit_storage=create_rate_limit_storage(settings),
        mail_sender=SmtpMailSender(
            settings.smtp_host,
            settings.smtp_port,
            settings.smtp_security,
            settings.smtp_username,
            settings.smtp_password,
        ),
        receipt_verifier=NullReceiptVerifier(),
        push_sender=NullPushSender(),
        call_transport=TurnTransport(settings.turn_urls, settings.turn_secret) if settings.turn_secret else None,
    )
