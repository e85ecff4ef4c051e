from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from porchlight.core.schemas import ApiModel
from porchlight.policies.notifications import MAX_PUSH_TOKEN_LENGTH, NotificationKind


class NotificationSettings(ApiModel):
    disabled_kinds: list[NotificationKind]


class NotificationToggle(ApiModel):
    is_enabled: bool


class PushTokenUpdate(ApiModel):
    token: Annotated[str, Field(max_length=MAX_PUSH_TOKEN_LENGTH, pattern=r"^[!-~]+$")]


class NotificationEvent(ApiModel):
    """Asks the app for a banner. The push for the same notification has the same `id`."""

    type: Literal["notification.new"] = "notification.new"
    id: UUID
    kind: NotificationKind
    actor_id: UUID | None = Field(description="Null for a like.")
    actor_name: str | None = Field(description="Null for a like.")
