"""The writes of moderator decisions. The caller holds the lock of the member concerned."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, DateTime, func, literal, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.models.chatrooms import RoomMessage
from porchlight.models.conversations import Participant
from porchlight.models.moderation import ScamWarning
from porchlight.models.profiles import Profile
from porchlight.models.reports import Report
from porchlight.policies.moderation import ReportStatus


async def close_reports(
    session: AsyncSession, where: ColumnElement[bool], status: ReportStatus, now: datetime
) -> Sequence[Report]:
    """Give the open reports that match `where` their final `status`, and return them."""
    statement = update(Report).where(where, Report.status == ReportStatus.OPEN).values(status=status, decided_at=now)
    return (await session.scalars(statement.returning(Report))).all()


async def hide_room_messages(session: AsyncSession, sender_id: UUID) -> list[RoomMessage]:
    """Hide every room message of `sender_id`, and return those that were visible, newest first."""
    statement = update(RoomMessage).where(RoomMessage.sender_id == sender_id, ~RoomMessage.is_hidden)
    messages = await session.scalars(statement.values(is_hidden=True).returning(RoomMessage))
    return sorted(messages, key=lambda message: message.at, reverse=True)


async def create_scam_warnings(session: AsyncSession, suspended_id: UUID, now: datetime) -> Sequence[UUID]:
    """Warn every existing member who has a conversation with `suspended_id`, and return their ids."""
    warnings = (
        select(func.gen_random_uuid(), Participant.other_id, Participant.user_id, literal(now, DateTime(timezone=True)))
        .join(Profile, Profile.user_id == Participant.other_id)
        .where(Participant.user_id == suspended_id)
    )
    statement = insert(ScamWarning).from_select(["id", "user_id", "suspended_id", "created_at"], warnings)
    return (await session.scalars(statement.on_conflict_do_nothing().returning(ScamWarning.user_id))).all()
