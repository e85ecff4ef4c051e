"""Builds what one viewer may know of a message or a conversation."""

from datetime import datetime

from porchlight.models.conversations import Message, Participant
from porchlight.models.profiles import CardFields
from porchlight.modules.conversations.schemas import ChatMessage, ConversationSummary
from porchlight.modules.members.account import Member
from porchlight.modules.members.schemas import build_profile_card
from porchlight.policies.messaging import MessageKind, is_payment_request


def build_chat_message(message: Message, viewer: Member) -> ChatMessage:
    is_own = message.sender_id == viewer.id
    # A silenced call is stored as read, so its read time would reveal the callee's setting.
    has_receipt = viewer.is_upgraded and message.kind is not MessageKind.CALL
    body = "" if message.is_hidden else message.body
    return ChatMessage(
        id=message.id,
        conversation_id=message.conversation_id,
        sequence_number=message.sequence_number,
        sender_id=message.sender_id,
        client_id=message.client_id,
        kind=message.kind,
        body=body,
        media_key=None if message.is_hidden else message.media_key,
        media_width=message.media_width,
        media_height=message.media_height,
        sent_at=message.sent_at,
        read_at=None if is_own and not has_receipt else message.read_at,
        is_hidden=message.is_hidden,
        has_scam_warning=not is_own and is_payment_request(body),
    )


def build_summary(
    participant: Participant,
    other_profile: CardFields | None,
    last_message: Message,
    *,
    viewer: Member,
    now: datetime,
) -> ConversationSummary:
    return ConversationSummary(
        id=participant.conversation_id,
        other_id=participant.other_id,
        profile=build_profile_card(other_profile, viewer.profile.geohash5, now) if other_profile else None,
        last_message=build_chat_message(last_message, viewer),
        last_message_at=participant.last_message_at,
        unread_count=participant.unread_count,
        has_written=participant.has_written,
        is_match=participant.is_match,
        is_muted=participant.is_muted,
        is_read_only=participant.is_read_only or other_profile is None,
    )
