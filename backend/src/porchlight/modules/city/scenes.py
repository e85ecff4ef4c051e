"""What one worker keeps in memory about the scene instances that its sockets are in."""

import asyncio
from dataclasses import dataclass, field
from typing import NamedTuple
from uuid import UUID

from pydantic import BaseModel

from porchlight.core.connection import Connection
from porchlight.modules.city.schemas import CityMember
from porchlight.policies.city import CityLocation, MoveAllowance, Position


class SceneKey(NamedTuple):
    location: CityLocation
    instance_index: int

    @property
    def channel(self) -> str:
        return f"scene:{self.location}:{self.instance_index}"


class SceneUpdate(BaseModel):
    """A payload of a scene's channel. It travels between workers and never reaches a client."""

    positions_by_connection_id: dict[UUID, Position] = {}
    is_roster_changed: bool = False


@dataclass
class TrackedPosition:
    """A member's latest position, shared by everything on this worker that refers to it."""

    value: Position


@dataclass
class Occupant:
    """A member of a scene whose socket is on this worker."""

    connection: Connection
    position: TrackedPosition
    allowance: MoveAllowance
    # None until the first `city.members` event. `visible_positions` has the same order.
    visible_members: list[CityMember] | None = None
    visible_positions: list[TrackedPosition] = field(default_factory=list)
    last_snapshot: list[tuple[float, float, bool]] = field(default_factory=list)


@dataclass
class Scene:
    key: SceneKey
    # Both are keyed by connection id. `positions` covers the members on every worker.
    occupants: dict[UUID, Occupant] = field(default_factory=dict)
    positions: dict[UUID, TrackedPosition] = field(default_factory=dict)
    is_roster_stale: bool = True
    tick_task: asyncio.Task[None] | None = None

    def apply_update(self, payload: str) -> None:
        update = SceneUpdate.model_validate_json(payload)
        self.is_roster_stale |= update.is_roster_changed
        for connection_id, position in update.positions_by_connection_id.items():
            # This worker's own update comes back too, and may be older than the occupant's position.
            if connection_id in self.positions and connection_id not in self.occupants:
                self.positions[connection_id].value = position


class SceneRegistry:
    """The scenes that have an occupant on this worker."""

    def __init__(self) -> None:
        self._scenes_by_key: dict[SceneKey, Scene] = {}
        self._scenes_by_connection_id: dict[UUID, Scene] = {}

    def find_scene(self, connection_id: UUID) -> Scene | None:
        return self._scenes_by_connection_id.get(connection_id)

    def add_occupant(self, key: SceneKey, occupant: Occupant) -> Scene:
        scene = self._scenes_by_key.setdefault(key, Scene(key))
        scene.occupants[occupant.connection.id] = occupant
        scene.positions[occupant.connection.id] = occupant.position
        scene.is_roster_stale = True
        self._scenes_by_connection_id[occupant.connection.id] = scene
        return scene

    def remove_occupant(self, connection_id: UUID) -> Scene | None:
        """Return the scene that `connection_id` was in, if any."""
        scene = self._scenes_by_connection_id.pop(connection_id, None)
        if scene is not None:
            del scene.occupants[connection_id]
            if not scene.occupants:
                del self._scenes_by_key[scene.key]
        return scene
