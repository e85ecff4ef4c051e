import uuid
from datetime import datetime
from enum import StrEnum
from typing import Annotated, Any, ClassVar

from sqlalchemy import DateTime, Enum, ForeignKey, MetaData, Text
from sqlalchemy.orm import DeclarativeBase, mapped_column

PrimaryId = Annotated[uuid.UUID, mapped_column(primary_key=True, default=uuid.uuid4)]
UserId = Annotated[uuid.UUID, mapped_column(ForeignKey("users.id"))]


def create_enum_type(enum_class: type[StrEnum]) -> Enum:
    """Return a column type that stores the enum's values as text, so that a new value needs no migration."""
    return Enum(enum_class, native_enum=False, length=32, values_callable=lambda members: [m.value for m in members])


class Base(DeclarativeBase):
    """Models declare no relationships: every join is written in a query, so nothing loads lazily."""

    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        StrEnum: create_enum_type(StrEnum),
    }
