import unicodedata
from collections.abc import Hashable
from datetime import date, datetime
from typing import Annotated, TypeVar
from uuid import UUID

from pydantic import AfterValidator, Field

from porchlight.core.schemas import ApiModel, Text
from porchlight.models.users import UserStatus
from porchlight.policies.age import MIN_AGE, MIN_BIRTH_DATE
from porchlight.policies.distance import GEOHASH5_PATTERN
from porchlight.policies.entitlement import Plan, SubscriptionStatus
from porchlight.policies.messaging import MAX_MESSAGE_LENGTH
from porchlight.policies.moderation import MAX_REPORT_NOTE_LENGTH, SuspensionReason
from porchlight.policies.profile import (
    MAX_BIO_LENGTH,
    MAX_DISPLAY_NAME_LENGTH,
    MAX_HOBBY_COUNT,
    MAX_PHOTO_COUNT,
    MIN_DISPLAY_NAME_LENGTH,
    Education,
    Gender,
    Hobby,
    Leaning,
    Religion,
)

ItemT = TypeVar("ItemT", bound=Hashable)

# They would reorder the text that the app shows after a name.
_BIDIRECTIONAL_OVERRIDES = {"LRE", "RLE", "LRO", "RLO", "LRI", "RLI", "FSI"}


def normalize_display_name(name: str) -> str:
    if not any(character.isalnum() for character in name):
        raise ValueError("name must contain a letter or digit")
    if any(unicodedata.bidirectional(character) in _BIDIRECTIONAL_OVERRIDES for character in name):
        raise ValueError("name contains a text direction override")
    return " ".join(name.split())


def remove_duplicates(items: list[ItemT]) -> list[ItemT]:
    return list(dict.fromkeys(items))


DisplayName = Annotated[
    Text,
    Field(min_length=MIN_DISPLAY_NAME_LENGTH, max_length=MAX_DISPLAY_NAME_LENGTH),
    AfterValidator(normalize_display_name),
]
Geohash5 = Annotated[str, Field(pattern=GEOHASH5_PATTERN)]


class ProfileUpdate(ApiModel):
    display_name: DisplayName
    birth_date: Annotated[date, Field(ge=MIN_BIRTH_DATE)]
    gender: Gender
    seeking: Annotated[list[Gender], Field(min_length=1), AfterValidator(remove_duplicates)]
    leaning: Leaning
    religion: Religion
    education: Education
    hobbies: Annotated[list[Hobby], Field(max_length=MAX_HOBBY_COUNT), AfterValidator(remove_duplicates)]
    bio: Annotated[Text, Field(max_length=MAX_BIO_LENGTH)]
    photo_keys: Annotated[
        list[UUID], Field(min_length=1, max_length=MAX_PHOTO_COUNT), AfterValidator(remove_duplicates)
    ]


class LocationUpdate(ApiModel):
    geohash5: Geohash5 | None


class OwnProfile(ApiModel):
    display_name: str
    birth_date: date
    age: int
    gender: Gender
    seeking: list[Gender]
    leaning: Leaning
    religion: Religion
    education: Education
    hobbies: list[Hobby]
    bio: str
    photo_keys: list[UUID]
    hidden_photo_keys: list[UUID]
    geohash5: str | None
    hide_visits: bool
    hide_profile: bool
    is_under_review: bool


class OwnSubscription(ApiModel):
    plan: Plan
    status: SubscriptionStatus
    period_end: datetime


class Limits(ApiModel):
    """The limits that the app checks before it sends anything."""

    min_age: int = MIN_AGE
    min_display_name_length: int = MIN_DISPLAY_NAME_LENGTH
    max_display_name_length: int = MAX_DISPLAY_NAME_LENGTH
    max_bio_length: int = MAX_BIO_LENGTH
    max_hobby_count: int = MAX_HOBBY_COUNT
    max_photo_count: int = MAX_PHOTO_COUNT
    max_message_length: int = MAX_MESSAGE_LENGTH
    max_report_note_length: int = MAX_REPORT_NOTE_LENGTH


class Me(ApiModel):
    user_id: UUID
    status: UserStatus
    suspension_reason: SuspensionReason | None
    profile: OwnProfile | None
    is_upgraded: bool
    subscription: OwnSubscription | None
    limits: Limits
    support_email: str
    server_time: datetime
