from datetime import datetime

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from porchlight.core.errors import ErrorCode, LimitError
from porchlight.policies.quotas import Quota


async def enforce_quota(
    session: AsyncSession,
    quota: Quota,
    *,
    used_at: InstrumentedAttribute[datetime],
    where: ColumnElement[bool],
    code: ErrorCode,
    now: datetime,
) -> None:
    """Raise `LimitError` with `code` if the rows that match `where` have used up `quota`.

    Lock the member's row first, or two concurrent requests can both take the last use.
    """
    recent_uses = select(used_at).where(where, used_at > now - quota.window).order_by(used_at.desc())
    limiting_use_time = await session.scalar(recent_uses.offset(quota.count - 1).limit(1))
    if limiting_use_time is not None:
        message = f"quota of {quota.count} per {quota.window} is used up"
        raise LimitError(code, message, limiting_use_time + quota.window)
