from uuid import UUID

from pydantic import BaseModel

from porchlight.core.connection import Connection

BROADCAST_CHANNEL = "broadcast"


class Broadcast(BaseModel):
    """An event for every socket, except those of `excluded_user_ids`."""

    payload: str
    excluded_user_ids: set[UUID]


def deliver_broadcast(connection: Connection, broadcast_json: str) -> None:
    broadcast = Broadcast.model_validate_json(broadcast_json)
    if connection.user_id not in broadcast.excluded_user_ids:
        connection.send_payload(broadcast.payload)
