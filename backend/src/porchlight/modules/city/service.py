import asyncio
from dataclasses import asdict
from datetime import timedelta

from sqlalchemy import bindparam

from porchlight.core.connection import Connection
from porchlight.core.context import Context
from porchlight.core.errors import ApiError, ErrorCode, FieldError, InvalidRequestError, LimitError
from porchlight.core.quotas import QuotaQuery
from porchlight.models.city import CityBubble, CityPresence
from porchlight.modules.city import queries
from porchlight.modules.city.events import publish_roster_change
from porchlight.modules.city.scenes import Occupant, Scene, SceneKey, SceneRegistry, TrackedPosition
from porchlight.modules.city.schemas import (
    CityBubbleEvent,
    CityCorrectedEvent,
    CityJoinedEvent,
    CityJoinEvent,
    CityLocationCount,
    CityLocationPage,
    CityPosition,
    CitySayEvent,
)
from porchlight.modules.city.ticks import remove_occupant, run_ticks
from porchlight.modules.members.account import (
    Account,
    Member,
    require_member,
    require_not_under_review,
    require_upgrade,
)
from porchlight.modules.members.queries import lock_account
from porchlight.policies import city as policy
from porchlight.policies.chatrooms import ROOM_MESSAGE_QUOTA
from porchlight.policies.city import CityLocation, MoveAllowance, Position

_SENT_BUBBLES = QuotaQuery(
    ErrorCode.ROOM_MESSAGE_LIMIT_REACHED, CityBubble.created_at, CityBubble.sender_id == bindparam("sender_id")
)


async def list_locations(context: Context, viewer: Member) -> CityLocationPage:
    async with context.database.read() as session:
        counts = await queries.count_members_by_location(session, viewer.id, context.now())
    items = [CityLocationCount(location=location, member_count=counts.get(location, 0)) for location in CityLocation]
    return CityLocationPage(items=items)


async def join_city(context: Context, viewer: Member, connection: Connection, event: CityJoinEvent) -> None:
    """Put a member into the first instance of a location that has room. Any earlier presence of theirs ends."""
    await context.rate_limiter.consume("city_join", policy.JOIN_QUOTA, viewer.id)
    resume_position = None if event.position is None else _validate_position(event.location, event.position)
    await leave_city(context, connection)

    now = context.now()
    async with context.database.begin() as session:
        member = _require_city_access(await lock_account(session, viewer.id, now))
        previous_key = await queries.delete_presence(session, CityPresence.user_id == member.id)
        member_counts = await queries.lock_instance_counts(session, event.location, now)
        key = SceneKey(event.location, policy.choose_instance(member_counts))
        position = resume_position or policy.get_spawn_position(member_counts.get(key.instance_index, 0))
        session.add(
            CityPresence(user_id=member.id, connection_id=connection.id, at=now, **key._asdict(), **asdict(position))
        )

    city_member = queries.build_city_member(member.profile)
    connection.send_event(
        CityJoinedEvent(location=key.location, viewer=city_member, position=CityPosition.model_validate(position))
    )
    occupant = Occupant(connection, TrackedPosition(position), MoveAllowance(now))
    scene = context.get_worker_state(SceneRegistry).add_occupant(key, occupant)
    if scene.tick_task is None:
        scene.tick_task = asyncio.create_task(run_ticks(context, scene))
    for changed_key in {key, previous_key or key}:
        await publish_roster_change(context, changed_key)


async def leave_city(context: Context, connection: Connection) -> None:
    scene = await remove_occupant(context, connection.id)
    if scene is not None and not scene.occupants and scene.tick_task is not None:
        await scene.tick_task


def move_member(context: Context, connection: Connection, target: CityPosition) -> None:
    """Record a position in memory; the next tick distributes it."""
    scene = _get_scene(context, connection)
    occupant = scene.occupants[connection.id]
    position = _validate_position(scene.key.location, target)
    now = context.now()
    allowance = policy.refill_allowance(occupant.allowance, now)
    if allowance.move_count < 1:
        message = f"city.move rate exceeds MAX_MOVES_PER_SECOND={policy.MAX_MOVES_PER_SECOND}"
        raise LimitError(ErrorCode.RATE_LIMITED, message, now + timedelta(seconds=1 / policy.MAX_MOVES_PER_SECOND))

    distance = policy.get_ground_distance(scene.key.location, occupant.position.value, position)
    is_too_far = distance > allowance.meters
    remaining_meters = allowance.meters if is_too_far else allowance.meters - distance
    occupant.allowance = MoveAllowance(now, remaining_meters, allowance.move_count - 1)
    if is_too_far:
        connection.send_event(CityCorrectedEvent(position=CityPosition.model_validate(occupant.position.value)))
    else:
        occupant.position.value = position


async def send_bubble(context: Context, viewer: Member, connection: Connection, event: CitySayEvent) -> None:
    """Store a bubble and deliver it to the members within the chat radius who may see its sender."""
    scene = _get_scene(context, connection)
    origin = scene.occupants[connection.id].position.value
    now = context.now()
    async with context.database.begin() as session:
        sender = _require_city_access(await lock_account(session, viewer.id, now))
        require_not_under_review(sender, "city.say")
        await _SENT_BUBBLES.enforce(session, ROOM_MESSAGE_QUOTA, now, sender_id=sender.id)
        bubble = CityBubble(sender_id=sender.id, location=scene.key.location, body=event.body, created_at=now)
        session.add(bubble)
        viewer_connection_ids = await queries.list_viewer_connection_ids(session, scene.key, sender.id, now)

    bubble_event = CityBubbleEvent(bubble_id=bubble.id, sender_id=sender.id, body=bubble.body, client_id=None)
    for connection_id in viewer_connection_ids:
        position = scene.positions.get(connection_id)
        if position is not None and policy.is_nearby(scene.key.location, origin, position.value):
            await context.publish_to_connection(connection_id, bubble_event)
    connection.send_event(bubble_event.model_copy(update={"client_id": event.client_id}))


def _require_city_access(account: Account) -> Member:
    member = require_member(account)
    require_upgrade(member, "the city")
    return member


def _get_scene(context: Context, connection: Connection) -> Scene:
    scene = context.get_worker_state(SceneRegistry).find_scene(connection.id)
    if scene is None:
        raise ApiError(409, ErrorCode.CONFLICT, "socket is not in the city; send city.join first")
    return scene


def _validate_position(location: CityLocation, target: CityPosition) -> Position:
    position = target.to_position()
    if not policy.is_within_bounds(location, position):
        raise InvalidRequestError(FieldError(field="position", reason=f"outside the bounds of {location}"))
    return position
