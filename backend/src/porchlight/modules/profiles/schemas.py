from uuid import UUID

from pydantic import Field

from porchlight.core.schemas import ApiModel
from porchlight.models.likes import Verdict
from porchlight.modules.likes.schemas import MatchSummary
from porchlight.modules.members.schemas import ProfileCard
from porchlight.policies.profile import Education, Gender, Hobby, Leaning, Religion


class PublicProfile(ProfileCard):
    """Everything that another member may know of a profile."""

    gender: Gender
    religion: Religion
    education: Education
    hobbies: list[Hobby]
    bio: str
    photo_keys: list[UUID]


class CommonTraits(ApiModel):
    leaning: Leaning | None
    religion: Religion | None
    hobbies: list[Hobby]


class ProfileDetail(ApiModel):
    profile: PublicProfile
    in_common: CommonTraits
    verdict: Verdict | None = Field(description="The viewer's own verdict on the member.")
    match: MatchSummary | None
    likes_you: bool | None = Field(description="Null for a free viewer.")
