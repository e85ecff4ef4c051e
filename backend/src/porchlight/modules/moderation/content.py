"""Hides and restores reportable content. The caller holds the lock of the content's author."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.models.chatrooms import RoomMessage
from porchlight.models.conversations import Message
from porchlight.models.profiles import Profile
from porchlight.models.reports import Report
from porchlight.policies.moderation import ReportTargetType


@dataclass(frozen=True)
class Target:
    type: ReportTargetType
    id: UUID
    author_id: UUID


def get_report_target(report: Report) -> Target:
    return Target(report.target_type, report.target_id, report.reported_id)


async def get_hidden_state(session: AsyncSession, target: Target) -> bool | None:
    """Return whether `target` is hidden, or None if it is gone. A city bubble is gone seconds after it appears."""
    match target.type:
        case ReportTargetType.PROFILE:
            profile = await session.get(Profile, target.author_id)
            return profile.is_under_review if profile else None
        case ReportTargetType.PHOTO:
            profile = await session.get(Profile, target.author_id)
            return target.id in profile.hidden_photo_keys if profile and target.id in profile.photo_keys else None
        case ReportTargetType.MESSAGE:
            message = await session.get(Message, target.id)
            return message.is_hidden if message else None
        case ReportTargetType.ROOM_MESSAGE:
            room_message = await session.get(RoomMessage, target.id)
            return room_message.is_hidden if room_message else None
        case ReportTargetType.CITY_BUBBLE:
            return None


async def set_hidden(session: AsyncSession, target: Target, *, is_hidden: bool) -> bool:
    """Return whether this changed `target`. If so, call `publish_visibility_change` after the commit."""
    if await get_hidden_state(session, target) in (None, is_hidden):
        return False
    match target.type:
        case ReportTargetType.PROFILE:
            (await session.get_one(Profile, target.author_id)).is_under_review = is_hidden
        case ReportTargetType.PHOTO:
            profile = await session.get_one(Profile, target.author_id)
            other_keys = [key for key in profile.hidden_photo_keys if key != target.id]
            profile.hidden_photo_keys = [*other_keys, target.id] if is_hidden else other_keys
        case ReportTargetType.MESSAGE:
            (await session.get_one(Message, target.id)).is_hidden = is_hidden
        case ReportTargetType.ROOM_MESSAGE:
            (await session.get_one(RoomMessage, target.id)).is_hidden = is_hidden
    return True
