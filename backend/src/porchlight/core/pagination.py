"""Keyset pagination. Cursors are encrypted, because a sort key can be another member's activity time."""

from collections.abc import Sequence
from functools import cache
from typing import Annotated, Any, Generic, TypeVar

from cryptography.fernet import Fernet, InvalidToken
from pydantic import StringConstraints, TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import ColumnElement, Select, bindparam, literal_column, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from porchlight.core.errors import FieldError, InvalidRequestError
from porchlight.core.schemas import ApiModel

PAGE_SIZE = 30

ItemT = TypeVar("ItemT")
Cursor = Annotated[str, StringConstraints(max_length=512, pattern=r"^[A-Za-z0-9_=-]+$")]
SortColumn = InstrumentedAttribute[Any] | ColumnElement[Any]
AnySelect = Select[*tuple[Any, ...]]


class Page(ApiModel, Generic[ItemT]):
    """Subclass it with a name, as in `class MatchPage(Page[Match])`, which becomes the app's type name."""

    items: list[ItemT]
    next_cursor: str | None


@cache
def _get_type_adapter(python_type: type) -> TypeAdapter[Any]:
    return TypeAdapter(python_type)


def limit_rows(statement: AnySelect, row_count: int) -> AnySelect:
    """Add `row_count` as a literal LIMIT. The planner takes a bound one for a tenth of all rows."""
    return statement.limit(literal_column(str(row_count)))


class ListQuery:
    """The rows of `statement`, descending by `sort_columns`, which are unique together.

    Create it once, at module level and with `bindparam`: building a statement takes longer than running it.
    """

    def __init__(self, name: str, statement: AnySelect, sort_columns: Sequence[SortColumn]) -> None:
        self.name = name
        self.key_types = [column.type.python_type for column in sort_columns]
        self.key_parameters = [
            bindparam(f"key_{index}", type_=column.type) for index, column in enumerate(sort_columns)
        ]
        statement = statement.add_columns(*sort_columns).order_by(*(column.desc() for column in sort_columns))
        # A typical list is shorter than a page, so with a literal LIMIT the planner could as well sort every row.
        self.first_page = statement.limit(PAGE_SIZE + 1)
        self.later_page = self.first_page.where(tuple_(*sort_columns) < tuple_(*self.key_parameters))


class Paginator:
    def __init__(self, cipher: Fernet) -> None:
        self._cipher = cipher

    def encode_cursor(self, list_name: str, sort_key: Sequence[object]) -> str:
        return self._cipher.encrypt(to_json([list_name, *sort_key])).decode()

    def decode_cursor(self, list_name: str, cursor: str, value_types: Sequence[type]) -> tuple[Any, ...]:
        """Return the sort key in `cursor`, which must come from the list `list_name`."""
        error = InvalidRequestError(FieldError(field="cursor", reason=f"not a cursor of {list_name}"))
        try:
            cursor_list_name, *values = from_json(self._cipher.decrypt(cursor))
        except InvalidToken:
            raise error from None
        if cursor_list_name != list_name:
            raise error
        typed_values = zip(value_types, values, strict=True)
        return tuple(_get_type_adapter(value_type).validate_python(value) for value_type, value in typed_values)

    async def fetch_page(
        self, session: AsyncSession, query: ListQuery, cursor: str | None, **parameters: object
    ) -> tuple[list[tuple[Any, ...]], str | None]:
        """Return the rows of `query` after `cursor`, and the next cursor."""
        if cursor is not None:
            sort_key = self.decode_cursor(query.name, cursor, query.key_types)
            parameters.update(zip((parameter.key for parameter in query.key_parameters), sort_key, strict=True))
        rows = (await session.execute(query.first_page if cursor is None else query.later_page, parameters)).all()
        key_length = len(query.key_types)
        has_next_page = len(rows) > PAGE_SIZE
        next_cursor = self.encode_cursor(query.name, rows[PAGE_SIZE - 1][-key_length:]) if has_next_page else None
        return [tuple(row[:-key_length]) for row in rows[:PAGE_SIZE]], next_cursor
