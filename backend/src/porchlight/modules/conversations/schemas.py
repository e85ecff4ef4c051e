import re
from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from porchlight.core.pagination import Page
from porchlight.core.schemas import ApiModel, Text
from porchlight.modules.members.schemas import ProfileCard
from porchlight.policies.messaging import MAX_MESSAGE_LENGTH, MessageKind

# Stickers and GIFs ship with the app, so a message holds only their code and never a URL.
_ART_CODE_PATTERN = re.compile(r"[a-z0-9_-]{1,40}")


class InboxFilter(StrEnum):
    ALL = auto()
    UNREAD = auto()
    MATCHES = auto()
    NEW_PEOPLE = auto()


class ChatMessage(ApiModel):
    id: UUID
    conversation_id: UUID
    sequence_number: int
    sender_id: UUID
    client_id: UUID
    kind: MessageKind
    body: str = Field(description="The text, or the code of the sticker, GIF, gift or call outcome.")
    media_key: UUID | None
    media_width: int | None
    media_height: int | None
    sent_at: datetime
    read_at: datetime | None = Field(description="Always null for a sender who is not upgraded.")
    is_hidden: bool = Field(description="A moderator removed the content.")
    has_scam_warning: bool


class ChatMessagePage(Page[ChatMessage]):
    pass


class ConversationSummary(ApiModel):
    """A row of the viewer's inbox."""

    id: UUID
    other_id: UUID
    profile: ProfileCard | None = Field(description="Null for a deleted member.")
    last_message: ChatMessage
    last_message_at: datetime
    unread_count: int
    has_written: bool = Field(description="The viewer has written to the other member.")
    is_match: bool
    is_muted: bool
    is_read_only: bool


class ConversationPage(Page[ConversationSummary]):
    total_unread_count: int = Field(description="Unread messages in all conversations that are not muted.")


class ConversationLookup(ApiModel):
    profile: ProfileCard | None = Field(description="Null for a deleted member.")
    conversation: ConversationSummary | None = Field(description="Null before the first message.")


class MuteUpdate(ApiModel):
    is_muted: bool


class MessageSendEvent(ApiModel):
    type: Literal["message.send"]
    client_id: UUID
    recipient_id: UUID
    kind: Literal["text", "sticker", "gif", "image"]
    body: Annotated[Text, Field(max_length=MAX_MESSAGE_LENGTH)] = ""
    media_key: UUID | None = None

    @model_validator(mode="after")
    def check_content(self) -> Self:
        if (self.kind == "image") != (self.media_key is not None):
            raise ValueError("mediaKey is required for kind=image and refused for other kinds")
        if self.kind == "text" and not self.body:
            raise ValueError("body is required for kind=text")
        if self.kind in ("sticker", "gif") and not _ART_CODE_PATTERN.fullmatch(self.body):
            raise ValueError(f"body must match {_ART_CODE_PATTERN.pattern} for kind={self.kind}")
        return self


class MessageReadEvent(ApiModel):
    type: Literal["message.read"]
    conversation_id: UUID
    message_id: UUID


class TypingSendEvent(ApiModel):
    type: Literal["message.typing"]
    conversation_id: UUID


class MessageNewEvent(ApiModel):
    """A stored message. For its sender, this is the acknowledgement."""

    type: Literal["message.new"] = "message.new"
    message: ChatMessage
    conversation: ConversationSummary


class MessageUpdatedEvent(ApiModel):
    """A moderator hid or restored a message."""

    type: Literal["message.updated"] = "message.updated"
    message: ChatMessage


class ReadReceiptEvent(ApiModel):
    """The other member has read every message up to this one. Only an upgraded sender receives it."""

    type: Literal["message.read"] = "message.read"
    conversation_id: UUID
    message_id: UUID
    sequence_number: int
    read_at: datetime


class TypingEvent(ApiModel):
    type: Literal["message.typing"] = "message.typing"
    conversation_id: UUID


class ConversationUpdatedEvent(ApiModel):
    """A row of the inbox changed without a new message."""

    type: Literal["conversation.updated"] = "conversation.updated"
    conversation: ConversationSummary


ConversationClientEvent = MessageSendEvent | MessageReadEvent | TypingSendEvent
ConversationServerEvent = (
    MessageNewEvent | MessageUpdatedEvent | ReadReceiptEvent | TypingEvent | ConversationUpdatedEvent
)
