"""Finds the author of reported content. Visibility is ignored, so blocking first or deleting shields nobody."""

from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.core.errors import NotFoundError
from porchlight.models.chatrooms import RoomMessage
from porchlight.models.city import CityBubble
from porchlight.models.conversations import Message, Participant
from porchlight.models.media import Media, MediaUsage
from porchlight.models.users import User
from porchlight.modules.moderation.content import Target
from porchlight.policies.moderation import ReportTargetType


def _select_author_id(reporter_id: UUID, target_type: ReportTargetType, target_id: UUID) -> Select[UUID]:
    match target_type:
        case ReportTargetType.PROFILE:
            return select(User.id).where(User.id == target_id)
        case ReportTargetType.PHOTO:
            return select(Media.owner_id).where(Media.key == target_id, Media.usage == MediaUsage.PROFILE)
        case ReportTargetType.MESSAGE:
            return (
                select(Message.sender_id)
                .join(Participant, Participant.conversation_id == Message.conversation_id)
                .where(Message.id == target_id, Participant.user_id == reporter_id)
            )
        case ReportTargetType.ROOM_MESSAGE:
            return select(RoomMessage.sender_id).where(RoomMessage.id == target_id)
        case ReportTargetType.CITY_BUBBLE:
            return select(CityBubble.sender_id).where(CityBubble.id == target_id)


async def get_target(
    session: AsyncSession, reporter_id: UUID, target_type: ReportTargetType, target_id: UUID
) -> Target:
    """Raise `NotFoundError` for missing content, the reporter's own, and a direct message to somebody else."""
    author_id = await session.scalar(_select_author_id(reporter_id, target_type, target_id))
    if author_id is None or author_id == reporter_id:
        raise NotFoundError("target")
    return Target(target_type, target_id, author_id)
