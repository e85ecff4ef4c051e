"""The production mail sender, against an SMTP server on loopback with a self-signed certificate."""

import asyncio
import ssl
from contextlib import closing
from datetime import UTC, datetime, timedelta
from email.message import EmailMessage
from ipaddress import ip_address

import pytest
from aiosmtpd.smtp import SMTP
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec

from porchlight.adapters.smtp_mail_sender import SmtpMailSender
from porchlight.core.mail import MailDeliveryError

HOST = "127.0.0.1"

for_each_security = pytest.mark.parametrize("security", ["starttls", "tls"])


class EncryptionRecorder:
    def __init__(self):
        self.is_encrypted_by_message = []

    async def handle_DATA(self, server, _session, _envelope):  # noqa: N802
        self.is_encrypted_by_message.append(server.transport.get_extra_info("ssl_object") is not None)
        return "250 OK"


@pytest.fixture
def certificate_path(tmp_path):
    """A PEM file with a certificate for `HOST` and its key."""
    key = ec.generate_private_key(ec.SECP256R1())
    name, now = x509.Name.from_rfc4514_string("CN=Test"), datetime.now(UTC)
    builder = x509.CertificateBuilder(name, name, key.public_key(), 1, now - timedelta(days=1), now + timedelta(days=1))
    builder = builder.add_extension(x509.SubjectAlternativeName([x509.IPAddress(ip_address(HOST))]), critical=False)
    encoding, key_format = serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8
    key_bytes = key.private_bytes(encoding, key_format, serialization.NoEncryption())
    path = tmp_path / "server.pem"
    path.write_bytes(builder.sign(key, hashes.SHA256()).public_bytes(encoding) + key_bytes)
    return path


@pytest.fixture
def send_mail(certificate_path):
    """A function that sends one message and returns whether each message that arrived was encrypted."""
    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    tls_context.load_cert_chain(certificate_path)
    message = EmailMessage()
    message["From"], message["To"] = "no-reply@example.com", "ruth@example.com"

    async def send_message(client_security, server_security):
        recorder = EncryptionRecorder()
        starttls_context = tls_context if server_security == "starttls" else None
        server = await asyncio.get_running_loop().create_server(
            lambda: SMTP(recorder, hostname="localhost", tls_context=starttls_context),
            HOST,
            0,
            ssl=tls_context if server_security == "tls" else None,
        )
        with closing(server):
            await SmtpMailSender(HOST, server.sockets[0].getsockname()[1], client_security).send(message)
        return recorder.is_encrypted_by_message

    return send_message


@for_each_security
async def test_mail_is_encrypted(send_mail, certificate_path, monkeypatch, security):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))

    assert await send_mail(security, security) == [True]


@for_each_security
async def test_untrusted_certificate_is_refused(send_mail, security):
    with pytest.raises(MailDeliveryError):
        await send_mail(security, security)


@for_each_security
async def test_server_without_tls_is_refused(send_mail, security):
    with pytest.raises(MailDeliveryError):
        await send_mail(security, "none")
