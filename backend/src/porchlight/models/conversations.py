from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, Uuid, false, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.models.base import Base, PrimaryId, UserId
from porchlight.policies.messaging import MessageKind

_INBOX_COLUMNS = ("user_id", "last_message_at", "conversation_id")


class Conversation(Base):
    """A pair's conversation, created by its first message. `member_ids` is sorted."""

    __tablename__ = "conversations"
    __table_args__ = (Index(None, "initiator_id", "created_at"),)

    id: Mapped[PrimaryId]
    member_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), unique=True)
    initiator_id: Mapped[UserId]
    created_at: Mapped[datetime]
    last_message_at: Mapped[datetime]
    last_sequence_number: Mapped[int]


class Participant(Base):
    """One member's side of a conversation: a row of their inbox."""

    __tablename__ = "participants"
    __table_args__ = (
        UniqueConstraint("conversation_id", "user_id"),
        Index(None, *_INBOX_COLUMNS),
        Index(
            "ix_participants_unread",
            *_INBOX_COLUMNS,
            postgresql_include=["other_id", "unread_count", "is_muted"],
            postgresql_where=text("unread_count > 0"),
        ),
        Index("ix_participants_matches", *_INBOX_COLUMNS, postgresql_where=text("is_match")),
        Index("ix_participants_new_people", *_INBOX_COLUMNS, postgresql_where=text("NOT has_written AND NOT is_match")),
    )

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    other_id: Mapped[UserId] = mapped_column(primary_key=True)
    conversation_id: Mapped[UUID] = mapped_column(ForeignKey("conversations.id", ondelete="CASCADE"))
    last_message_at: Mapped[datetime]
    unread_count: Mapped[int] = mapped_column(default=0)
    has_written: Mapped[bool] = mapped_column(default=False)
    is_muted: Mapped[bool] = mapped_column(default=False)
    is_read_only: Mapped[bool] = mapped_column(default=False)
    # Whether the pair has a `Match`, copied here so that each inbox filter is one index.
    is_match: Mapped[bool] = mapped_column(server_default=false())


class Message(Base):
    """`body` is the text, or the code of the sticker, GIF, gift or call outcome."""

    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("conversation_id", "sequence_number"),
        UniqueConstraint("sender_id", "client_id"),
        Index(None, "sender_id", "sent_at"),
        Index("ix_messages_media_key", "media_key", postgresql_where=text("media_key IS NOT NULL")),
        Index("ix_messages_unread", "conversation_id", postgresql_where=text("read_at IS NULL")),
    )

    id: Mapped[PrimaryId]
    conversation_id: Mapped[UUID] = mapped_column(ForeignKey("conversations.id", ondelete="CASCADE"))
    sequence_number: Mapped[int]
    sender_id: Mapped[UserId]
    client_id: Mapped[UUID]
    kind: Mapped[MessageKind]
    body: Mapped[str]
    media_key: Mapped[UUID | None] = mapped_column(ForeignKey("media.key", ondelete="SET NULL"))
    media_width: Mapped[int | None]
    media_height: Mapped[int | None]
    sent_at: Mapped[datetime]
    read_at: Mapped[datetime | None]
    is_hidden: Mapped[bool] = mapped_column(default=False)
