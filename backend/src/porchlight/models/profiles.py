from datetime import date, datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Computed, DateTime, Index, String, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.models.base import Base, UserId, create_enum_type
from porchlight.policies.profile import Education, Gender, Hobby, Leaning, Religion

# Discover reads an index in rank order. The columns after the rank reject rows without reading the table.
_RANK_COLUMNS = ("gender", "promotion_tier", "last_active_at", "user_id")
_FILTER_COLUMNS = ("birth_date", "created_at", "leaning", "religion", "education")
_INCLUDED_COLUMNS = ["seeking", "promotion_ends_at", "hide_profile", "is_under_review"]


class Profile(Base):
    __tablename__ = "profiles"
    __table_args__ = (
        Index(
            "ix_profiles_rank",
            *_RANK_COLUMNS,
            *_FILTER_COLUMNS,
            postgresql_include=_INCLUDED_COLUMNS,
            postgresql_where=text("NOT hide_profile"),
        ),
        Index(
            "ix_profiles_nearby_rank",
            "geohash3",
            *_RANK_COLUMNS,
            "geohash5",
            *_FILTER_COLUMNS,
            postgresql_include=_INCLUDED_COLUMNS,
        ),
        Index("ix_profiles_hobbies", "hobbies", postgresql_using="gin"),
        # With `user_id`, a search reads only the index. A bitmap scan would revisit cleared rows until a vacuum.
        Index(
            "ix_profiles_promoted",
            "promotion_ends_at",
            postgresql_include=["user_id"],
            postgresql_where=text("promotion_ends_at IS NOT NULL"),
        ),
        Index("ix_profiles_under_review", "user_id", postgresql_where=text("is_under_review")),
    )

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    display_name: Mapped[str]
    birth_date: Mapped[date]
    gender: Mapped[Gender]
    seeking: Mapped[list[Gender]] = mapped_column(ARRAY(create_enum_type(Gender)))
    leaning: Mapped[Leaning]
    religion: Mapped[Religion]
    education: Mapped[Education]
    hobbies: Mapped[list[Hobby]] = mapped_column(ARRAY(create_enum_type(Hobby)))
    bio: Mapped[str]
    photo_keys: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    geohash5: Mapped[str | None] = mapped_column(String(5, collation="C"))
    geohash3: Mapped[str | None] = mapped_column(
        String(3, collation="C"), Computed("left(geohash5, 3)", persisted=True)
    )
    location_change_times: Mapped[list[datetime]] = mapped_column(ARRAY(DateTime(timezone=True)), default=list)
    created_at: Mapped[datetime]
    last_active_at: Mapped[datetime]
    hide_visits: Mapped[bool] = mapped_column(default=False)
    hide_profile: Mapped[bool] = mapped_column(default=False)

    # Set by reports and moderators.
    is_under_review: Mapped[bool] = mapped_column(default=False)
    hidden_photo_keys: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)

    # The running promotion, copied here so that Discover reads one index in rank order.
    promotion_tier: Mapped[int] = mapped_column(default=0)
    promotion_ends_at: Mapped[datetime | None]


class CardFields(NamedTuple):
    """The columns of `Profile` that a card needs. A list loads these, which is faster than loading entities."""

    user_id: UUID
    display_name: str
    birth_date: date
    leaning: Leaning
    photo_keys: list[UUID]
    hidden_photo_keys: list[UUID]
    is_under_review: bool
    hide_profile: bool
    geohash5: str | None
