from dataclasses import dataclass
from email.message import EmailMessage

import aiosmtplib
from pydantic import SecretStr

from porchlight.core.config import SmtpSecurity
from porchlight.core.mail import MailDeliveryError

SMTP_TIMEOUT_SECONDS = 10


@dataclass(frozen=True)
class SmtpMailSender:
    host: str
    port: int
    security: SmtpSecurity
    username: str | None = None
    password: SecretStr | None = None

    async def send(self, message: EmailMessage) -> None:
        try:
            await aiosmtplib.send(
                message,
                hostname=self.host,
                port=self.port,
                username=self.username,
                password=self.password.get_secret_value() if self.password else None,
                use_tls=self.security == "tls",
                start_tls=self.security == "starttls",
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            raise MailDeliveryError from error
