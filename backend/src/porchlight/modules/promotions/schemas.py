from datetime import datetime

from pydantic import Field

from porchlight.core.schemas import ApiModel
from porchlight.policies.promotions import PromotionKind


class PromotionRequest(ApiModel):
    kind: PromotionKind


class PromotionStatus(ApiModel):
    ends_at: datetime | None = Field(description="Null unless a promotion of this kind is running.")
    available_at: datetime | None = Field(description="Null if the member can start one now.")
    duration_minutes: int
    interval_days: int = Field(description="The member's allowance is one in this many days.")


class PromotionOverview(ApiModel):
    boost: PromotionStatus
    spotlight: PromotionStatus
