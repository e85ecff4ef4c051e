from uuid import UUID

from pydantic import Field

from porchlight.core.pagination import Page
from porchlight.core.schemas import ApiModel


class ScamWarningItem(ApiModel):
    id: UUID
    display_name: str | None = Field(description="The suspended member's name. Null once they are deleted.")


class ScamWarningPage(Page[ScamWarningItem]):
    pass
