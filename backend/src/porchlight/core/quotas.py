from datetime import datetime

from sqlalchemy import ColumnElement, Integer, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from porchlight.core.errors import ErrorCode, LimitError
from porchlight.core.pagination import limit_rows
from porchlight.policies.quotas import Quota


class QuotaQuery:
    """The rows that match `where`, each of which is one use of a quota at the time `used_at`.

    Create it once, at module level and with `bindparam`: building a statement takes longer than running it.
    """

    def __init__(self, code: ErrorCode, used_at: InstrumentedAttribute[datetime], *where: ColumnElement[bool]) -> None:
        self._code = code
        recent_uses = select(used_at).where(*where, used_at > bindparam("window_start")).order_by(used_at.desc())
        self._select_limiting_use = limit_rows(recent_uses, 1).offset(bindparam("newer_use_count", type_=Integer))

    async def enforce(self, session: AsyncSession, quota: Quota, now: datetime, **parameters: object) -> None:
        """Raise `LimitError` if the rows that `parameters` select have used up `quota`.

        Lock the member's row first, or two concurrent requests can both take the last use.
        """
        parameters.update(window_start=now - quota.window, newer_use_count=quota.count - 1)
        limiting_use_time = await session.scalar(self._select_limiting_use, parameters)
        if limiting_use_time is not None:
            message = f"quota of {quota.count} per {quota.window} is used up"
            raise LimitError(self._code, message, limiting_use_time + quota.window)
