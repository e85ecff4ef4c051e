"""What an entry point hands to the server."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

from limits.aio.storage import Storage

from porchlight.core.broker import EventBroker
from porchlight.core.call_transport import CallTransport
from porchlight.core.mail import MailSender
from porchlight.core.push import PushSender
from porchlight.core.receipts import ReceiptVerifier


class Clock(Protocol):
    def now(self) -> datetime:
        """Return the current time in UTC."""


@dataclass(frozen=True)
class Adapters:
    clock: Clock
    broker: EventBroker
    rate_limit_storage: Storage
    mail_sender: MailSender
    receipt_verifier: ReceiptVerifier
    push_sender: PushSender
    call_transport: CallTransport | None
