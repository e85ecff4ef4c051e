import base64
import hmac
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from pydantic import SecretStr

from porchlight.core.call_transport import IceConfiguration, IceServer
from porchlight.policies.calls import TURN_CREDENTIAL_LIFETIME


@dataclass(frozen=True)
class TurnTransport:
    """Relays every call through coturn, so that neither member learns the other's IP address."""

    urls: list[str]
    secret: SecretStr

    def create_ice_configuration(self, call_id: UUID, now: datetime) -> IceConfiguration:
        # coturn logs the username, so it names the call and not the member.
        username = f"{int((now + TURN_CREDENTIAL_LIFETIME).timestamp())}:{call_id}"
        signature = hmac.digest(self.secret.get_secret_value().encode(), username.encode(), "sha1")
        server = IceServer(urls=self.urls, username=username, credential=base64.b64encode(signature).decode())
        return IceConfiguration(ice_servers=[server], ice_transport_policy="relay")
