"""Creates complete members for the seed, the dev routes and tests."""

from datetime import date, timedelta
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field

from dev.photos import build_photo
from dev.stand_ins import StandIns
from porchlight.core.context import Context
from porchlight.core.schemas import ApiModel
from porchlight.models.media import MediaUsage
from porchlight.models.profiles import Profile
from porchlight.models.sign_in import Identity
from porchlight.models.users import User
from porchlight.modules.me.schemas import DisplayName, Geohash5
from porchlight.modules.sessions.queries import create_auth_session
from porchlight.modules.sessions.tokens import encode_token
from porchlight.modules.sign_in.queries import format_auth_subject
from porchlight.modules.subscriptions.queries import claim_purchase
from porchlight.policies.entitlement import Plan
from porchlight.policies.profile import Education, Gender, Hobby, Leaning, Religion
from porchlight.policies.sign_in import Provider

ImageName = Annotated[str, Field(pattern=r"^((man|woman)-(0[1-9]|1\d|20)|scene-0[1-8])$")]


class ProfileTemplate(ApiModel):
    display_name: DisplayName = "Alex"
    birth_date: date = date(1994, 5, 15)
    gender: Gender = Gender.WOMAN
    seeking: list[Gender] = Field(default_factory=lambda: list(Gender))
    leaning: Leaning = Leaning.CONSERVATIVE
    religion: Religion = Religion.UNDISCLOSED
    education: Education = Education.UNDISCLOSED
    hobbies: list[Hobby] = []
    bio: str = ""
    geohash5: Geohash5 | None = None
    hide_visits: bool = False
    hide_profile: bool = False


class MemberTemplate(ProfileTemplate):
    email: str | None = None
    photos: list[ImageName] = Field(default=[], description="Names in `images/`; one portrait by default.")
    has_profile: bool = True
    is_upgraded: bool = False
    is_moderator: bool = False
    account_age_days: float = 30
    inactive_minutes: float = 0


class Credentials(ApiModel):
    user_id: UUID
    token: str


async def create_member(context: Context, stand_ins: StandIns, template: MemberTemplate) -> UUID:
    now = context.now()
    user_id = uuid4()
    email = template.email or f"{user_id.hex}@example.com"
    created_at = now - timedelta(days=template.account_age_days)
    async with context.database.begin() as session:
        session.add(
            User(
                id=user_id,
                auth_subject=format_auth_subject(Provider.EMAIL, email),
                created_at=created_at,
                is_moderator=template.is_moderator,
            )
        )
        await session.flush()
        session.add(Identity(provider=Provider.EMAIL, subject=email, user_id=user_id, created_at=created_at))
        if template.has_profile:
            image_names = template.photos or [f"{template.gender}-01"]
            photos = [build_photo(user_id, name, MediaUsage.PROFILE, now) for name in image_names]
            profile = Profile(
                user_id=user_id,
                photo_keys=[photo.key for photo in photos],
                created_at=created_at,
                last_active_at=now - timedelta(minutes=template.inactive_minutes),
                **template.model_dump(include=set(ProfileTemplate.model_fields), by_alias=False),
            )
            session.add_all([*photos, profile])
        if template.is_upgraded:
            await claim_purchase(session, user_id, stand_ins.store.buy_plan(user_id, Plan.M1), now)
    return user_id


async def sign_in(context: Context, user_id: UUID) -> Credentials:
    async with context.database.begin() as session:
        claims = create_auth_session(session, user_id, context.now())
    return Credentials(user_id=user_id, token=encode_token(context.settings, claims))
