from datetime import datetime
from uuid import UUID

from pydantic import Field

from porchlight.core.pagination import Page
from porchlight.core.schemas import ApiModel


class NamedMember(ApiModel):
    """A member whom the viewer may be unable to see, so it holds no profile field but the name."""

    user_id: UUID
    display_name: str | None = Field(description="Null for a deleted member, or one who must look deleted.")


class BlockedMember(NamedMember):
    blocked_at: datetime


class BlockedMemberPage(Page[BlockedMember]):
    pass


class RecentSender(NamedMember):
    last_message_id: UUID
    last_message_at: datetime
    is_blocked: bool = Field(description="The viewer has blocked the sender.")


class RecentSenderPage(Page[RecentSender]):
    pass
