from datetime import datetime
from uuid import UUID

from pydantic import Field

from porchlight.core.pagination import Page
from porchlight.core.schemas import ApiModel
from porchlight.policies.ads import AD_CELL_INTERVAL, AdDestination


class AdCard(ApiModel):
    id: UUID
    title: str
    subtitle: str
    destination: AdDestination
    link_url: str | None
    updated_at: datetime = Field(description="Changes whenever the image does.")


class AdPage(Page[AdCard]):
    cell_interval: int = Field(default=AD_CELL_INTERVAL, description="Every nth cell of Discover is an ad.")
