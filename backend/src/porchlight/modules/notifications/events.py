from uuid import UUID, uuid4

import structlog
from sqlalchemy import bindparam, exists, func, select

from porchlight.core.context import Context
from porchlight.core.errors import LimitError
from porchlight.core.push import PushPayload
from porchlight.models.conversations import Participant
from porchlight.models.notifications import NotificationPreference, PushToken
from porchlight.models.profiles import Profile
from porchlight.models.users import AuthSession
from porchlight.modules.notifications.schemas import NotificationEvent
from porchlight.modules.visibility.queries import is_reachable
from porchlight.policies.notifications import (
    LIKE_NOTIFICATION_QUOTA,
    PUSH_TEXTS,
    NotificationKind,
    is_actor_disclosed,
    should_notify,
)

logger = structlog.get_logger()

_RECIPIENT_ID = bindparam("recipient_id", type_=Profile.user_id.type)
_IS_MUTED = exists().where(
    Participant.user_id == _RECIPIENT_ID, Participant.other_id == Profile.user_id, Participant.is_muted
)
_PUSH_TOKENS = (
    select(func.array_agg(PushToken.token))
    .join(AuthSession, AuthSession.id == PushToken.session_id)
    .where(AuthSession.user_id == _RECIPIENT_ID)
    .scalar_subquery()
)
# One statement, because it runs for every direct message. `Profile` is the actor's.
_SELECT_DELIVERY_STATE = (
    select(
        Profile.display_name,
        Profile.is_under_review,
        NotificationPreference.disabled_kinds,
        _IS_MUTED.label("is_muted"),
        _PUSH_TOKENS.label("push_tokens"),
    )
    .select_from(Profile)
    .outerjoin(NotificationPreference, NotificationPreference.user_id == _RECIPIENT_ID)
    .where(Profile.user_id == bindparam("actor_id"), is_reachable(_RECIPIENT_ID))
)


async def notify_member(context: Context, kind: NotificationKind, *, recipient_id: UUID, actor_id: UUID) -> None:
    """Send `recipient_id` a banner and a push about an action of `actor_id`. Call it once, after the commit."""
    async with context.database.read() as session:
        parameters = {"recipient_id": recipient_id, "actor_id": actor_id}
        row = (await session.execute(_SELECT_DELIVERY_STATE, parameters)).one_or_none()
    if row is None or not should_notify(
        kind,
        disabled_kinds=row.disabled_kinds or [],
        is_conversation_muted=row.is_muted,
        is_actor_under_review=row.is_under_review,
    ):
        return
    if kind is NotificationKind.LIKE and await _is_repeated_like(context, recipient_id, actor_id):
        return
    is_disclosed = is_actor_disclosed(kind)
    event = NotificationEvent(
        id=uuid4(),
        kind=kind,
        actor_id=actor_id if is_disclosed else None,
        actor_name=row.display_name if is_disclosed else None,
    )
    await context.publish_to_member(recipient_id, event)
    if row.push_tokens:
        await _send_push(context, row.push_tokens, event)


async def _is_repeated_like(context: Context, recipient_id: UUID, actor_id: UUID) -> bool:
    try:
        await context.rate_limiter.consume("like_notification", LIKE_NOTIFICATION_QUOTA, f"{actor_id}:{recipient_id}")
    except LimitError:
        return True
    return False


async def _send_push(context: Context, tokens: list[str], event: NotificationEvent) -> None:
    payload = PushPayload(id=event.id, kind=event.kind, text=PUSH_TEXTS[event.kind], actor_id=event.actor_id)
    try:
        await context.adapters.push_sender.send_push(tokens, payload)
    except Exception as exception:
        # The action is committed, so a vendor's failure must not reach the actor as a refusal.
        logger.error("push_failed", kind=event.kind, exc_info=exception)
