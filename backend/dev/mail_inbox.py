import asyncio
import re
from collections import deque
from email import message_from_bytes, policy
from email.message import EmailMessage

from aiosmtpd.smtp import SMTP, Envelope, Session

from porchlight.adapters.smtp_mail_sender import SmtpMailSender
from porchlight.core.schemas import ApiModel

MAX_MAIL_COUNT = 50


class ReceivedMail(ApiModel):
    recipient: str
    subject: str
    body: str
    code: str | None


class MailInbox:
    """A `MailSender` that runs the production SMTP client against a local server, and keeps what arrives."""

    def __init__(self) -> None:
        self.mail: deque[ReceivedMail] = deque(maxlen=MAX_MAIL_COUNT)
        self.is_available = True

    def reset(self) -> None:
        self.mail.clear()
        self.is_available = True

    async def send(self, message: EmailMessage) -> None:
        loop = asyncio.get_running_loop()
        async with await loop.create_server(lambda: SMTP(self, hostname="localhost"), "127.0.0.1", 0) as server:
            host, port = server.sockets[0].getsockname()
            await SmtpMailSender(host, port, security="none").send(message)

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        if not self.is_available:
            return "451 Service unavailable"
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        body = message.get_content()
        match = re.search(r"\b\d{6}\b", body)
        code = match.group() if match else None
        for recipient in envelope.rcpt_tos:
            self.mail.appendleft(ReceivedMail(recipient=recipient, subject=message["Subject"], body=body, code=code))
            print(f"Sign-in code for {recipient}: {code}", flush=True)
        return "250 OK"
