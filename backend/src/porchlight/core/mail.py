from email.message import EmailMessage
from typing import Protocol


class MailDeliveryError(Exception):
    """The mail server was unreachable or refused the message."""


class MailSender(Protocol):
    async def send(self, message: EmailMessage) -> None:
        """Hand `message` to a mail server, or raise `MailDeliveryError`."""
