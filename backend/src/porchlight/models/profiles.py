from datetime import date, datetime
from uuid import UUID

from sqlalchemy import DateTime, String, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.models.base import Base, UserId, create_enum_type
from porchlight.policies.profile import Education, Gender, Hobby, Leaning, Religion


class Profile(Base):
    __tablename__ = "profiles"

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
    geohash5: Mapped[str | None] = mapped_column(String(5))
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
