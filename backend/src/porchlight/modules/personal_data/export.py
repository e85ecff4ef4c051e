"""The sections of a data export. A test fails for a table that refers to users and is neither here nor exempt.

The file leaves the app, so it names no other member and holds none of their words. It also omits what the member
could not see in the app: who liked or visited them, a match that is hidden, and when their messages were read.
"""

from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import Executable, bindparam, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.models.blocks import Block
from porchlight.models.calls import CallLog, CallPreference
from porchlight.models.chatrooms import Chatroom, RoomMessage
from porchlight.models.city import CityBubble
from porchlight.models.conversations import Message, Participant
from porchlight.models.games import GameRun, GameScore
from porchlight.models.gifts import Gift
from porchlight.models.likes import Like
from porchlight.models.media import Media
from porchlight.models.notifications import NotificationPreference
from porchlight.models.profiles import Profile
from porchlight.models.promotions import Promotion
from porchlight.models.reports import Report
from porchlight.models.sign_in import Identity
from porchlight.models.subscriptions import Subscription
from porchlight.models.users import AuthSession, User
from porchlight.models.visits import Visit
from porchlight.modules.likes.queries import MATCH_SIDES
from porchlight.modules.visibility.queries import is_visible_contact

_USER_ID = bindparam("user_id", type_=User.id.type)

# Each of these is one object, or null.
OBJECT_SECTIONS: dict[str, Executable] = {
    "account": select(User.id, User.created_at, User.status, User.suspension_reason).where(User.id == _USER_ID),
    "profile": select(Profile.__table__).where(Profile.user_id == _USER_ID),
    "subscription": select(
        Subscription.plan,
        Subscription.source,
        Subscription.status,
        Subscription.period_end,
        Subscription.original_tx_id,
    ).where(Subscription.user_id == _USER_ID),
    "callPreferences": select(CallPreference.is_contacts_only).where(CallPreference.user_id == _USER_ID),
    "notificationPreferences": select(NotificationPreference.disabled_kinds).where(
        NotificationPreference.user_id == _USER_ID
    ),
}

LIST_SECTIONS: dict[str, Executable] = {
    "identities": select(Identity.provider, Identity.subject, Identity.created_at)
    .where(Identity.user_id == _USER_ID)
    .order_by(Identity.created_at),
    "sessions": select(AuthSession.created_at, AuthSession.expires_at)
    .where(AuthSession.user_id == _USER_ID)
    .order_by(AuthSession.created_at),
    "photos": select(Media.key, Media.usage, Media.width, Media.height, Media.created_at)
    .where(Media.owner_id == _USER_ID)
    .order_by(Media.created_at),
    "verdicts": select(Like.verdict, Like.created_at).where(Like.from_id == _USER_ID).order_by(Like.created_at),
    "matches": select(MATCH_SIDES.c.created_at)
    .where(MATCH_SIDES.c.viewer_id == _USER_ID, is_visible_contact(_USER_ID, MATCH_SIDES.c.other_id))
    .order_by(MATCH_SIDES.c.created_at),
    "visits": select(Visit.at).where(Visit.visitor_id == _USER_ID).order_by(Visit.at),
    "conversations": select(Participant.conversation_id, Participant.is_muted)
    .where(Participant.user_id == _USER_ID)
    .order_by(Participant.last_message_at),
    "messages": select(Message.conversation_id, Message.kind, Message.body, Message.media_key, Message.sent_at)
    .where(Message.sender_id == _USER_ID)
    .order_by(Message.sent_at),
    "roomMessages": select(Chatroom.name.label("room"), RoomMessage.body, RoomMessage.at)
    .join(Chatroom, Chatroom.id == RoomMessage.room_id)
    .where(RoomMessage.sender_id == _USER_ID)
    .order_by(RoomMessage.at),
    "cityMessages": select(CityBubble.location, CityBubble.body, CityBubble.created_at)
    .where(CityBubble.sender_id == _USER_ID)
    .order_by(CityBubble.created_at),
    "calls": select(
        (CallLog.caller_id == _USER_ID).label("is_outgoing"),
        CallLog.mode,
        CallLog.state,
        CallLog.started_at,
        CallLog.seconds,
    )
    .where(or_(CallLog.caller_id == _USER_ID, CallLog.callee_id == _USER_ID))
    .order_by(CallLog.started_at),
    "gifts": select((Gift.from_id == _USER_ID).label("is_sent"), Gift.catalog_code, Gift.at)
    .where(or_(Gift.from_id == _USER_ID, Gift.to_id == _USER_ID))
    .order_by(Gift.at),
    "promotions": select(Promotion.kind, Promotion.starts_at, Promotion.ends_at)
    .where(Promotion.user_id == _USER_ID)
    .order_by(Promotion.starts_at),
    "bestScores": select(GameScore.game, GameScore.score, GameScore.at).where(GameScore.user_id == _USER_ID),
    "gameRuns": select(GameRun.game, GameRun.score, GameRun.started_at)
    .where(GameRun.user_id == _USER_ID)
    .order_by(GameRun.started_at),
    "blocks": select(Block.created_at).where(Block.blocker_id == _USER_ID).order_by(Block.created_at),
    "reports": select(Report.target_type, Report.reason, Report.note, Report.created_at)
    .where(Report.reporter_id == _USER_ID)
    .order_by(Report.created_at),
}


async def list_rows(session: AsyncSession, statement: Executable, user_id: UUID) -> list[dict[str, Any]]:
    rows = (await session.execute(statement, {"user_id": user_id})).mappings()
    return [{to_camel(name): value for name, value in row.items()} for row in rows]


async def load_sections(session: AsyncSession, user_id: UUID) -> dict[str, Any]:
    sections: dict[str, Any] = {}
    for name, statement in OBJECT_SECTIONS.items():
        sections[name] = next(iter(await list_rows(session, statement, user_id)), None)
    for name, statement in LIST_SECTIONS.items():
        sections[name] = await list_rows(session, statement, user_id)
    return sections
