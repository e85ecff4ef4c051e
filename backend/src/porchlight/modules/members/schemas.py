from datetime import datetime
from typing import Literal
from uuid import UUID

from porchlight.core.schemas import ApiModel
from porchlight.models.profiles import CardFields, Profile
from porchlight.modules.visibility.queries import get_visible_photo_keys
from porchlight.policies.age import get_age
from porchlight.policies.distance import DistanceBand, get_distance_band
from porchlight.policies.profile import Leaning


class ProfileCard(ApiModel):
    """Another member, in a list or an event."""

    user_id: UUID
    display_name: str
    age: int
    leaning: Leaning
    photo_key: UUID | None
    distance_band: DistanceBand | None


class MeUpdatedEvent(ApiModel):
    """The result of `GET /me` has changed."""

    type: Literal["me.updated"] = "me.updated"


def build_profile_card(profile: Profile | CardFields, viewer_geohash: str | None, now: datetime) -> ProfileCard:
    return ProfileCard(
        user_id=profile.user_id,
        display_name=profile.display_name,
        age=get_age(profile.birth_date, now.date()),
        leaning=profile.leaning,
        photo_key=next(iter(get_visible_photo_keys(profile)), None),
        distance_band=get_distance_band(viewer_geohash, profile.geohash5),
    )
