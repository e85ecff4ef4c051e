from collections.abc import Iterable
from uuid import UUID

from porchlight.core.context import Context
from porchlight.models.users import UserStatus
from porchlight.modules.conversations.inbox_queries import find_summary
from porchlight.modules.conversations.schemas import ConversationUpdatedEvent
from porchlight.modules.members.account import require_member
from porchlight.modules.members.queries import get_account
from porchlight.modules.moderation.schemas import MemberRemovedEvent, RemovalScope


async def publish_deletion(context: Context, deleted_id: UUID, contact_ids: Iterable[UUID]) -> None:
    """Remove the profile from each contact's app, and send the inbox row that now reads "Deleted member"."""
    now = context.now()
    for contact_id in contact_ids:
        async with context.database.read() as session:
            contact = await get_account(session, contact_id, now)
            if contact.user.status is not UserStatus.ACTIVE:
                continue
            summary = await find_summary(session, require_member(contact), deleted_id, now)
        await context.publish_to_member(contact_id, MemberRemovedEvent(user_id=deleted_id, scope=RemovalScope.PROFILE))
        if summary is not None:
            await context.publish_to_member(contact_id, ConversationUpdatedEvent(conversation=summary))
