from porchlight.core.context import Context
from porchlight.modules.conversations.inbox_queries import find_summary
from porchlight.modules.conversations.queries import MessageDelivery
from porchlight.modules.conversations.schemas import ConversationUpdatedEvent
from porchlight.modules.members.account import Member


async def publish_message(context: Context, delivery: MessageDelivery) -> None:
    for user_id, event in delivery.events_by_user_id.items():
        await context.publish_to_member(user_id, event)


async def publish_conversation_update(context: Context, first_member: Member, second_member: Member) -> None:
    """Send each member their current inbox row for the other, if the pair has a conversation."""
    for viewer, other in ((first_member, second_member), (second_member, first_member)):
        async with context.database.read() as session:
            summary = await find_summary(session, viewer, other.id, context.now())
        if summary is not None:
            await context.publish_to_member(viewer.id, ConversationUpdatedEvent(conversation=summary))
