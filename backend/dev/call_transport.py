from datetime import datetime
from uuid import UUID

from porchlight.core.call_transport import IceConfiguration


class DirectTransport:
    """Connects two devices on the same network without a relay."""

    def create_ice_configuration(self, call_id: UUID, now: datetime) -> IceConfiguration:
        return IceConfiguration(ice_servers=[], ice_transport_policy="all")
