"""What account deletion does with each column that refers to a user. A test fails for a column in neither list."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, or_, select, union, update
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.core.locks import acquire_lock
from porchlight.models.blocks import Block
from porchlight.models.calls import CallLog, CallPreference
from porchlight.models.chatrooms import RoomMessage, RoomPresence
from porchlight.models.city import CityBubble, CityPresence
from porchlight.models.conversations import Conversation, Message, Participant
from porchlight.models.games import GameRun, GameScore
from porchlight.models.gifts import Gift
from porchlight.models.likes import Like, Match
from porchlight.models.media import Media
from porchlight.models.moderation import AuditEntry, RetainedIdentity, ScamWarning
from porchlight.models.notifications import NotificationPreference
from porchlight.models.profiles import Profile
from porchlight.models.promotions import Promotion
from porchlight.models.reports import Report
from porchlight.models.sign_in import AuthorizationCode, EmailCode, Identity, TokenRevocation
from porchlight.models.subscriptions import Subscription
from porchlight.models.users import AuthSession, User, UserStatus
from porchlight.models.visits import Visit
from porchlight.modules.visibility.queries import is_unobstructed
from porchlight.policies.sign_in import Provider

# A row is deleted when one of these columns holds the user's id. Push tokens cascade from their sessions.
DELETED_REFERENCES = (
    AuthSession.user_id,
    CallLog.callee_id,
    CallLog.caller_id,
    CallPreference.user_id,
    CityBubble.sender_id,
    GameRun.user_id,
    GameScore.user_id,
    Gift.from_id,
    Gift.to_id,
    Identity.user_id,
    Like.from_id,
    Like.to_id,
    Match.user_a,
    Match.user_b,
    Media.owner_id,
    NotificationPreference.user_id,
    Profile.user_id,
    Promotion.user_id,
    ScamWarning.user_id,
    Subscription.user_id,
    Visit.visited_id,
    Visit.visitor_id,
)

RETAINED_REFERENCES = (
    # Other members keep their conversations, with "Deleted member".
    Conversation.initiator_id,
    Message.sender_id,
    Participant.other_id,
    Participant.user_id,
    RoomMessage.sender_id,
    # Deletion neither shields an abuser nor lifts a block.
    AuditEntry.member_id,
    AuditEntry.moderator_id,
    Block.blocked_id,
    Block.blocker_id,
    Report.reported_id,
    Report.reporter_id,
    RetainedIdentity.user_id,
    ScamWarning.suspended_id,
    # The disconnect handlers of the closed sockets delete these, and notify the other members who are present.
    CityPresence.user_id,
    RoomPresence.user_id,
)


async def lock_deletions(session: AsyncSession) -> None:
    """Run one deletion at a time. Two members who share rows would otherwise deadlock on them."""
    await acquire_lock(session, "account_deletion")


async def delete_pending_sign_ins(session: AsyncSession, user_id: UUID) -> None:
    """Call before locking the user: a sign-in locks these rows first, too."""
    subjects = select(Identity.subject).where(Identity.user_id == user_id)
    addresses = subjects.where(Identity.provider == Provider.EMAIL)
    await session.execute(delete(EmailCode).where(EmailCode.address.in_(addresses)))
    await session.execute(
        delete(AuthorizationCode).where(
            or_(AuthorizationCode.subject.in_(subjects), AuthorizationCode.vouched_email.in_(addresses))
        )
    )


async def list_contact_ids(session: AsyncSession, user_id: UUID) -> Sequence[UUID]:
    """Return the members who can see a conversation or a match with `user_id`."""
    contacts = union(
        select(Participant.other_id).where(Participant.user_id == user_id),
        select(Match.user_b).where(Match.user_a == user_id),
        select(Match.user_a).where(Match.user_b == user_id),
    ).subquery()
    statement = select(contacts.c.other_id).where(is_unobstructed(contacts.c.other_id, user_id))
    return (await session.scalars(statement)).all()


def queue_token_revocations(session: AsyncSession, identities: Sequence[Identity]) -> None:
    session.add_all(
        TokenRevocation(provider=identity.provider, encrypted_refresh_token=identity.encrypted_refresh_token)
        for identity in identities
        if identity.encrypted_refresh_token is not None
    )


async def delete_user_data(session: AsyncSession, user: User) -> None:
    for column in DELETED_REFERENCES:
        await session.execute(delete(column.class_).where(column == user.id))
    conversation_ids = select(Participant.conversation_id).where(Participant.user_id == user.id, Participant.is_match)
    await session.execute(
        update(Participant).where(Participant.conversation_id.in_(conversation_ids)).values(is_match=False)
    )
    # Nobody can read a conversation between two deleted members.
    orphaned_ids = (
        select(Participant.conversation_id)
        .join(User, User.id == Participant.other_id)
        .where(Participant.user_id == user.id, User.status == UserStatus.DELETED)
    )
    await session.execute(delete(Conversation).where(Conversation.id.in_(orphaned_ids)))
    user.status = UserStatus.DELETED
    user.auth_subject = None
    user.is_moderator = False
