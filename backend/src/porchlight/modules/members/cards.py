from collections.abc import Callable, Sequence
from typing import Any

from sqlalchemy.orm import Bundle

from porchlight.models.profiles import CardFields, Profile


class _CardBundle(Bundle[Any]):
    def create_row_processor(
        self, query: object, procs: Sequence[Callable[[Any], Any]], labels: Sequence[str]
    ) -> Callable[[Any], CardFields | None]:
        def build_fields(row: object) -> CardFields | None:
            fields = CardFields._make([get_value(row) for get_value in procs])
            return fields if fields.user_id else None

        return build_fields


# Selects a `CardFields`, or None where an outer join finds no profile.
CARD = _CardBundle("card", *(getattr(Profile, name) for name in CardFields._fields))
