from collections.abc import Iterable, Sequence
from dataclasses import asdict, dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from porchlight.core.locks import acquire_lock
from porchlight.models.city import CityPresence
from porchlight.models.profiles import Profile
from porchlight.modules.city.scenes import Occupant, SceneKey
from porchlight.modules.city.schemas import CityMember
from porchlight.modules.members.account import build_account
from porchlight.modules.members.queries import SELECT_ACCOUNTS
from porchlight.modules.visibility.queries import get_visible_photo_keys, is_unobstructed
from porchlight.policies.city import PRESENCE_TIMEOUT, CityLocation, Position


@dataclass(frozen=True)
class RosterEntry:
    connection_id: UUID
    member: CityMember
    position: Position
    # The members of the same scene who must not see this one.
    excluded_viewer_ids: set[UUID]
    is_upgraded: bool


def is_present(now: datetime) -> ColumnElement[bool]:
    return CityPresence.at > now - PRESENCE_TIMEOUT


def is_in_scene(key: SceneKey, presence: type[CityPresence] = CityPresence) -> ColumnElement[bool]:
    return and_(presence.location == key.location, presence.instance_index == key.instance_index)


def build_city_member(profile: Profile) -> CityMember:
    """A hidden member shows only a name and an avatar here; their photo stays with their profile."""
    photo_keys = [] if profile.hide_profile else get_visible_photo_keys(profile)
    return CityMember(
        user_id=profile.user_id,
        display_name=profile.display_name,
        gender=profile.gender,
        photo_key=next(iter(photo_keys), None),
    )


async def count_members_by_location(session: AsyncSession, viewer_id: UUID, now: datetime) -> dict[CityLocation, int]:
    statement = select(CityPresence.location, func.count()).group_by(CityPresence.location)
    rows = await session.execute(statement.where(is_present(now), is_unobstructed(viewer_id, CityPresence.user_id)))
    return dict(rows.all())


async def lock_instance_counts(session: AsyncSession, location: CityLocation, now: datetime) -> dict[int, int]:
    """Return the member count of each instance. No other join of `location` proceeds until the transaction ends."""
    await acquire_lock(session, f"city:{location}")
    statement = select(CityPresence.instance_index, func.count()).group_by(CityPresence.instance_index)
    rows = await session.execute(statement.where(CityPresence.location == location, is_present(now)))
    return dict(rows.all())


async def delete_presence(session: AsyncSession, condition: ColumnElement[bool]) -> SceneKey | None:
    """Delete the one presence that matches `condition`, and return its scene."""
    statement = delete(CityPresence).where(condition).returning(CityPresence.location, CityPresence.instance_index)
    row = (await session.execute(statement)).one_or_none()
    return None if row is None else SceneKey(*row)


async def write_presences(session: AsyncSession, occupants: Iterable[Occupant], now: datetime) -> None:
    statement = update(CityPresence).where(CityPresence.connection_id == bindparam("occupant_connection_id"))
    rows = [
        {"occupant_connection_id": occupant.connection.id, "at": now, **asdict(occupant.position.value)}
        for occupant in occupants
    ]
    await (await session.connection()).execute(statement, rows)


async def list_roster(session: AsyncSession, key: SceneKey, now: datetime) -> list[RosterEntry]:
    """Return the members of a scene. One statement reads them and their blocks, so the two cannot disagree."""
    viewer = aliased(CityPresence)
    excluded_viewer_ids = (
        select(func.array_agg(viewer.user_id))
        .where(is_in_scene(key, viewer), ~is_unobstructed(viewer.user_id, Profile.user_id))
        .correlate(Profile)
        .scalar_subquery()
    )
    statement = (
        SELECT_ACCOUNTS.add_columns(CityPresence, excluded_viewer_ids)
        .join(CityPresence, CityPresence.user_id == Profile.user_id)
        .where(is_in_scene(key), is_present(now))
        .order_by(CityPresence.user_id)
    )
    return [
        RosterEntry(
            connection_id=presence.connection_id,
            member=build_city_member(profile),
            position=Position(presence.x, presence.y, presence.z),
            excluded_viewer_ids=set(viewer_ids or ()),
            is_upgraded=build_account(user, profile, subscription, now).is_upgraded,
        )
        for user, profile, subscription, presence, viewer_ids in await session.execute(statement)
    ]


async def list_viewer_connection_ids(
    session: AsyncSession, key: SceneKey, member_id: UUID, now: datetime
) -> Sequence[UUID]:
    """Return the sockets of the other members of a scene who may see `member_id`."""
    statement = select(CityPresence.connection_id).where(
        is_in_scene(key),
        is_present(now),
        CityPresence.user_id != member_id,
        is_unobstructed(CityPresence.user_id, member_id),
    )
    return (await session.scalars(statement)).all()
