"""The loop that each worker runs for each of its scenes.

Presence rows decide who is in a scene and who may see whom. Positions travel through the broker once a tick, and each
worker builds the snapshots of its own sockets.
"""

import asyncio
import time
from uuid import UUID

import structlog

from porchlight.core.context import Context
from porchlight.models.city import CityPresence
from porchlight.modules.city import queries
from porchlight.modules.city.events import publish_roster_change
from porchlight.modules.city.queries import RosterEntry
from porchlight.modules.city.scenes import Occupant, Scene, SceneRegistry, SceneUpdate, TrackedPosition
from porchlight.modules.city.schemas import CityMembersEvent, CityRemovalReason, CityRemovedEvent, CitySnapshotEvent
from porchlight.policies.city import PRESENCE_WRITE_INTERVAL, is_nearby

logger = structlog.get_logger()

TICK_SECONDS = 0.1
RETRY_DELAY_SECONDS = 1


async def run_ticks(context: Context, scene: Scene) -> None:
    """Run until `scene` has no occupant on this worker."""
    broker = context.adapters.broker
    is_subscribed = False
    next_write_time = 0.0
    while scene.occupants:
        try:
            if not is_subscribed:
                await broker.subscribe(scene.key.channel, scene.apply_update)
                is_subscribed = True
            if scene.is_roster_stale or time.monotonic() >= next_write_time:
                await synchronize_roster(context, scene)
                next_write_time = time.monotonic() + PRESENCE_WRITE_INTERVAL.total_seconds()
            await publish_positions(context, scene)
            send_snapshots(scene)
            await asyncio.sleep(TICK_SECONDS)
        except Exception as exception:
            # No snapshot is sent until the roster has been read again, since a block may have been missed.
            scene.is_roster_stale = True
            logger.error("city_tick_failed", exc_info=exception)
            await asyncio.sleep(RETRY_DELAY_SECONDS)
    await broker.unsubscribe(scene.key.channel, scene.apply_update)


async def synchronize_roster(context: Context, scene: Scene) -> None:
    """Write the occupants' presences, remove those who may not stay, and send the others their member lists."""
    scene.is_roster_stale = False
    # An occupant who joins during the query may be missing from its result, and waits for the next tick.
    occupants = list(scene.occupants.values())
    if not occupants:
        return
    now = context.now()
    async with context.database.begin() as session:
        await queries.write_presences(session, occupants, now)
        roster = await queries.list_roster(session, scene.key, now)

    scene.positions = {
        **{
            entry.connection_id: scene.positions.get(entry.connection_id, TrackedPosition(entry.position))
            for entry in roster
        },
        **{connection_id: occupant.position for connection_id, occupant in scene.occupants.items()},
    }
    entries_by_connection_id = {entry.connection_id: entry for entry in roster}
    for occupant in occupants:
        if scene.occupants.get(occupant.connection.id) is not occupant:
            continue
        entry = entries_by_connection_id.get(occupant.connection.id)
        if entry is not None and entry.is_upgraded:
            send_members(scene, occupant, roster)
            continue
        reason = CityRemovalReason.JOINED_ELSEWHERE if entry is None else CityRemovalReason.UPGRADE_REQUIRED
        occupant.connection.send_event(CityRemovedEvent(reason=reason))
        await remove_occupant(context, occupant.connection.id)


async def remove_occupant(context: Context, connection_id: UUID) -> Scene | None:
    """Remove a socket from its scene, if it is in one, and return that scene."""
    scene = context.get_worker_state(SceneRegistry).remove_occupant(connection_id)
    if scene is not None:
        async with context.database.begin() as session:
            await queries.delete_presence(session, CityPresence.connection_id == connection_id)
        await publish_roster_change(context, scene.key)
    return scene


def send_members(scene: Scene, occupant: Occupant, roster: list[RosterEntry]) -> None:
    viewer_id = occupant.connection.user_id
    entries = [
        entry
        for entry in roster
        if entry.member.user_id != viewer_id and viewer_id not in entry.excluded_viewer_ids and entry.is_upgraded
    ]
    occupant.visible_positions = [scene.positions[entry.connection_id] for entry in entries]
    members = [entry.member for entry in entries]
    if members != occupant.visible_members:
        occupant.visible_members = members
        occupant.last_snapshot = []
        occupant.connection.send_event(CityMembersEvent(members=members))


async def publish_positions(context: Context, scene: Scene) -> None:
    positions = {connection_id: occupant.position.value for connection_id, occupant in scene.occupants.items()}
    update = SceneUpdate(positions_by_connection_id=positions)
    await context.adapters.broker.publish(scene.key.channel, update.model_dump_json())


def send_snapshots(scene: Scene) -> None:
    location = scene.key.location
    for occupant in scene.occupants.values():
        origin = occupant.position.value
        snapshot = [
            (position.value.x, position.value.z, is_nearby(location, origin, position.value))
            for position in occupant.visible_positions
        ]
        if snapshot != occupant.last_snapshot:
            occupant.last_snapshot = snapshot
            occupant.connection.send_event(CitySnapshotEvent(positions=snapshot))
