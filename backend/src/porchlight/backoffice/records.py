"""What the editors of ads and chatrooms share. A form's fields, except `reason`, are columns of its record."""

from datetime import datetime
from typing import TypeVar
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.backoffice.forms import FormState
from porchlight.backoffice.session import Moderator
from porchlight.core.context import Context
from porchlight.core.errors import NotFoundError
from porchlight.models.base import Base
from porchlight.models.moderation import AuditAction, AuditEntry
from porchlight.modules.moderation.decisions import Decision

RecordT = TypeVar("RecordT", bound=Base)


async def get_or_create_record(session: AsyncSession, model: type[RecordT], record_id: UUID | None) -> RecordT:
    record = await session.get(model, record_id) if record_id else model()
    if record is None:
        raise NotFoundError(model.__tablename__)
    return record


async def load_form_values(
    context: Context, model: type[Base], record_id: UUID | None, form_model: type[Decision]
) -> FormState:
    if record_id is None:
        return FormState({"is_active": True})
    async with context.database.read() as session:
        record = await get_or_create_record(session, model, record_id)
    return FormState({name: getattr(record, name) for name in form_model.model_fields if name != "reason"})


def save_record(
    session: AsyncSession,
    record: Base,
    fields: Decision,
    moderator: Moderator,
    action: AuditAction,
    detail: str,
    now: datetime,
) -> None:
    for name, value in fields.model_dump(exclude={"reason"}).items():
        setattr(record, name, value)
    entry = AuditEntry(moderator_id=moderator.id, action=action, detail=detail, reason=fields.reason, created_at=now)
    session.add_all([record, entry])
