"""Records reported content as it is at the time of the report."""

from collections.abc import Collection
from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import BaseModel, ConfigDict
from sqlalchemy import ColumnElement, DateTime, literal, select, tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from porchlight.models.chatrooms import Chatroom, RoomMessage
from porchlight.models.city import CityBubble
from porchlight.models.conversations import Message
from porchlight.models.media import Media
from porchlight.models.profiles import Profile
from porchlight.models.reports import SnapshotImage
from porchlight.modules.moderation.content import Target
from porchlight.policies.age import get_age
from porchlight.policies.messaging import MessageKind
from porchlight.policies.moderation import NEIGHBOR_MESSAGE_COUNT, ReportTargetType
from porchlight.policies.profile import Education, Gender, Hobby, Leaning, Religion

SenderRole = Literal["author", "reporter", "bystander"]


class ProfileSnapshot(BaseModel):
    model_config = ConfigDict(from_attributes=True)

    gender: Gender
    leaning: Leaning
    religion: Religion
    education: Education
    hobbies: list[Hobby]
    bio: str


class MessageSnapshot(BaseModel):
    """The sender is a role, so that a snapshot keeps no name but the reported member's."""

    sender_role: SenderRole
    is_target: bool
    body: str
    sent_at: datetime
    kind: MessageKind = MessageKind.TEXT
    media_key: UUID | None = None


class Snapshot(BaseModel):
    display_name: str | None = None
    age: int | None = None
    profile: ProfileSnapshot | None = None
    photo_keys: list[UUID] = []
    messages: list[MessageSnapshot] = []
    venue: str | None = None

    @property
    def image_keys(self) -> list[UUID]:
        return [*self.photo_keys, *(message.media_key for message in self.messages if message.media_key)]


def _get_sender_role(sender_id: UUID, target: Target, reporter_id: UUID) -> SenderRole:
    if sender_id == target.author_id:
        return "author"
    return "reporter" if sender_id == reporter_id else "bystander"


async def _list_direct_messages(session: AsyncSession, target: Target, reporter_id: UUID) -> list[MessageSnapshot]:
    reported = await session.get_one(Message, target.id)
    is_neighbor = Message.sequence_number.between(
        reported.sequence_number - NEIGHBOR_MESSAGE_COUNT, reported.sequence_number + NEIGHBOR_MESSAGE_COUNT
    )
    statement = select(Message).where(Message.conversation_id == reported.conversation_id, is_neighbor)
    return [
        MessageSnapshot(
            sender_role=_get_sender_role(message.sender_id, target, reporter_id),
            is_target=message.id == target.id,
            body=message.body,
            sent_at=message.sent_at,
            kind=message.kind,
            media_key=message.media_key,
        )
        for message in await session.scalars(statement.order_by(Message.sequence_number))
    ]


async def _list_public_messages(
    session: AsyncSession,
    model: type[RoomMessage] | type[CityBubble],
    sent_at_column: InstrumentedAttribute[datetime],
    is_in_context: ColumnElement[bool],
    target: Target,
    reporter_id: UUID,
) -> list[MessageSnapshot]:
    select_rows = select(sent_at_column, model.id, model.sender_id, model.body)
    reported = (await session.execute(select_rows.where(model.id == target.id))).one()
    select_neighbors = select_rows.where(is_in_context).limit(NEIGHBOR_MESSAGE_COUNT)
    sort_key = tuple_(sent_at_column, model.id)
    earlier = await session.execute(select_neighbors.where(sort_key < reported[:2]).order_by(sent_at_column.desc()))
    later = await session.execute(select_neighbors.where(sort_key > reported[:2]).order_by(sent_at_column))
    return [
        MessageSnapshot(
            sender_role=_get_sender_role(sender_id, target, reporter_id),
            is_target=message_id == target.id,
            body=body,
            sent_at=sent_at,
        )
        for sent_at, message_id, sender_id, body in [*reversed(earlier.all()), reported, *later]
    ]


async def _copy_images(session: AsyncSession, keys: Collection[UUID], now: datetime) -> None:
    originals = select(Media.key, Media.content, literal(now, DateTime(timezone=True))).where(Media.key.in_(keys))
    statement = insert(SnapshotImage).from_select(["key", "content", "last_reported_at"], originals)
    # The update locks an existing copy against the retention job.
    await session.execute(statement.on_conflict_do_update(index_elements=["key"], set_={"last_reported_at": now}))


async def take_snapshot(session: AsyncSession, target: Target, reporter_id: UUID, now: datetime) -> Snapshot:
    """Return the snapshot of `target`, and store a copy of each of its images."""
    snapshot = Snapshot()
    profile = await session.get(Profile, target.author_id)
    if profile is not None:
        snapshot.display_name = profile.display_name
        snapshot.age = get_age(profile.birth_date, now.date())
    match target.type:
        case ReportTargetType.PROFILE if profile is not None:
            snapshot.profile = ProfileSnapshot.model_validate(profile)
            snapshot.photo_keys = profile.photo_keys
        case ReportTargetType.PHOTO:
            snapshot.photo_keys = [target.id]
        case ReportTargetType.MESSAGE:
            snapshot.messages = await _list_direct_messages(session, target, reporter_id)
        case ReportTargetType.ROOM_MESSAGE:
            room_id = (await session.get_one(RoomMessage, target.id)).room_id
            snapshot.venue = (await session.get_one(Chatroom, room_id)).name
            snapshot.messages = await _list_public_messages(
                session, RoomMessage, RoomMessage.at, RoomMessage.room_id == room_id, target, reporter_id
            )
        case ReportTargetType.CITY_BUBBLE:
            location = (await session.get_one(CityBubble, target.id)).location
            # Only members nearby see a bubble, so those of other members may be from unrelated conversations.
            is_by_pair = CityBubble.sender_id.in_([target.author_id, reporter_id]) & (CityBubble.location == location)
            snapshot.venue = location.replace("_", " ").title()
            snapshot.messages = await _list_public_messages(
                session, CityBubble, CityBubble.created_at, is_by_pair, target, reporter_id
            )
    await _copy_images(session, snapshot.image_keys, now)
    return snapshot
