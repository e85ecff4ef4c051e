"""Numbered pages. Unlike the app's lists, the back office shows totals and goes backward."""

from collections.abc import Sequence
from dataclasses import dataclass
from math import ceil
from typing import Annotated, Any

from pydantic import Field
from sqlalchemy import Row, Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

ROWS_PER_PAGE = 25

PageNumber = Annotated[int, Field(ge=1)]


@dataclass(frozen=True)
class NumberedPage:
    rows: Sequence[Row[*tuple[Any, ...]]]
    number: int
    page_count: int
    row_count: int


async def fetch_numbered_page(session: AsyncSession, statement: Select[*tuple[Any, ...]], number: int) -> NumberedPage:
    """Return page `number` of an ordered `statement`, or its last page if there are fewer."""
    row_count = (
        await session.execute(select(func.count()).select_from(statement.order_by(None).subquery()))
    ).scalar_one()
    page_count = max(1, ceil(row_count / ROWS_PER_PAGE))
    number = min(number, page_count)
    rows = await session.execute(statement.offset((number - 1) * ROWS_PER_PAGE).limit(ROWS_PER_PAGE))
    return NumberedPage(rows.all(), number, page_count, row_count)
