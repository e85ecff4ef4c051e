from datetime import datetime
from typing import Literal, Protocol
from uuid import UUID

from porchlight.core.schemas import ApiModel


class IceServer(ApiModel):
    urls: list[str]
    username: str
    credential: str


class IceConfiguration(ApiModel):
    """The argument of WebRTC's `RTCPeerConnection`."""

    ice_servers: list[IceServer]
    ice_transport_policy: Literal["all", "relay"]


class CallTransport(Protocol):
    def create_ice_configuration(self, call_id: UUID, now: datetime) -> IceConfiguration: ...
