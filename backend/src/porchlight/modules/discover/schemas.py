from typing import Annotated, Self

from pydantic import Field, model_validator

from porchlight.core.pagination import Cursor, Page
from porchlight.core.schemas import ApiModel
from porchlight.modules.members.schemas import ProfileCard
from porchlight.policies.age import MIN_AGE
from porchlight.policies.discovery import MAX_FILTER_AGE
from porchlight.policies.distance import DistanceBand
from porchlight.policies.profile import Education, Gender, Hobby, Leaning, Religion

Age = Annotated[int, Field(ge=MIN_AGE, le=MAX_FILTER_AGE)]


class SearchRequest(ApiModel):
    """A filter that is missing, null, empty or false admits everyone. A list admits a member with any of its values."""

    min_age: Age | None = None
    max_age: Age | None = None
    genders: set[Gender] | None = Field(default=None, description="Defaults to the viewer's `seeking`.")
    distance_band: DistanceBand | None = Field(default=None, description="`over_200_km` means any distance.")

    leanings: set[Leaning] | None = None
    religions: set[Religion] | None = None
    educations: set[Education] | None = None
    hobbies: set[Hobby] | None = None
    is_recently_active: bool | None = None
    is_new_member: bool | None = None

    cursor: Cursor | None = None

    @model_validator(mode="after")
    def check_age_range(self) -> Self:
        if self.min_age and self.max_age and self.min_age > self.max_age:
            raise ValueError(f"minAge={self.min_age} exceeds maxAge={self.max_age}")
        return self

    @property
    def is_advanced(self) -> bool:
        return any(
            [self.leanings, self.religions, self.educations, self.hobbies, self.is_recently_active, self.is_new_member]
        )


class SearchResult(ApiModel):
    profile: ProfileCard
    is_spotlight: bool


class SearchResultPage(Page[SearchResult]):
    pass
