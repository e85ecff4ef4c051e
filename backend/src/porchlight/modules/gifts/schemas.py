from datetime import datetime
from uuid import UUID

from pydantic import Field

from porchlight.core.pagination import Page
from porchlight.core.schemas import ApiModel
from porchlight.modules.conversations.schemas import ChatMessage
from porchlight.modules.members.schemas import ProfileCard
from porchlight.policies.gifts import GiftCode


class GiftRequest(ApiModel):
    client_id: UUID = Field(description="A repeated request with the same value sends no second gift.")
    to_id: UUID
    catalog_code: GiftCode


class GiftAllowance(ApiModel):
    daily_count: int
    remaining_count: int
    available_at: datetime | None = Field(description="Null while `remainingCount` is above 0.")


class SentGift(ApiModel):
    message: ChatMessage
    allowance: GiftAllowance


class ReceivedGift(ApiModel):
    id: UUID
    catalog_code: GiftCode
    at: datetime
    profile: ProfileCard


class ReceivedGiftPage(Page[ReceivedGift]):
    total_count: int
