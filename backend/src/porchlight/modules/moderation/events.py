"""Removes hidden content and suspended members from open apps. Call these functions after the commit."""

from uuid import UUID

from porchlight.core.broadcast import BROADCAST_CHANNEL, Broadcast
from porchlight.core.context import Context
from porchlight.core.schemas import ApiModel
from porchlight.models.chatrooms import RoomMessage
from porchlight.models.conversations import Conversation, Message
from porchlight.models.profiles import Profile
from porchlight.models.users import UserStatus
from porchlight.modules.chatrooms.events import publish_message_removal
from porchlight.modules.conversations.inbox_queries import find_summary
from porchlight.modules.conversations.responses import build_chat_message
from porchlight.modules.conversations.schemas import ConversationUpdatedEvent, MessageUpdatedEvent
from porchlight.modules.members.account import require_member
from porchlight.modules.members.queries import get_account
from porchlight.modules.members.schemas import MeUpdatedEvent
from porchlight.modules.moderation.content import Target
from porchlight.modules.moderation.schemas import MemberRemovedEvent, PhotoUpdatedEvent, RemovalScope
from porchlight.modules.visibility.audience import list_blocked_pair_ids, list_hidden_profile_viewer_ids
from porchlight.policies.moderation import ReportTargetType


async def publish_to_viewers(context: Context, member_id: UUID, event: ApiModel) -> None:
    """Send `event` to the members who could see `member_id`, so that it reveals the id to nobody else."""
    async with context.database.read() as session:
        profile = await session.get(Profile, member_id)
        if profile is None:
            return
        excluded_ids = {member_id, *await list_blocked_pair_ids(session, member_id)}
        viewer_ids = await list_hidden_profile_viewer_ids(session, member_id) if profile.hide_profile else set()
    if profile.hide_profile:
        for viewer_id in viewer_ids - excluded_ids:
            await context.publish_to_member(viewer_id, event)
    else:
        broadcast = Broadcast(payload=event.model_dump_json(), excluded_user_ids=excluded_ids)
        await context.adapters.broker.publish(BROADCAST_CHANNEL, broadcast.model_dump_json())


async def publish_message_update(context: Context, message_id: UUID) -> None:
    now = context.now()
    events: list[tuple[UUID, ApiModel]] = []
    async with context.database.read() as session:
        message = await session.get_one(Message, message_id)
        member_ids = (await session.get_one(Conversation, message.conversation_id)).member_ids
        for viewer_id, other_id in (member_ids, member_ids[::-1]):
            account = await get_account(session, viewer_id, now)
            if account.user.status is not UserStatus.ACTIVE:
                continue
            viewer = require_member(account)
            if summary := await find_summary(session, viewer, other_id, now):
                events.append((viewer_id, MessageUpdatedEvent(message=build_chat_message(message, viewer))))
                events.append((viewer_id, ConversationUpdatedEvent(conversation=summary)))
    for viewer_id, event in events:
        await context.publish_to_member(viewer_id, event)


async def publish_visibility_change(context: Context, target: Target, *, is_hidden: bool) -> None:
    match target.type:
        case ReportTargetType.PROFILE:
            await context.publish_to_member(target.author_id, MeUpdatedEvent())
            if is_hidden:
                removal = MemberRemovedEvent(user_id=target.author_id, scope=RemovalScope.PROFILE)
                await publish_to_viewers(context, target.author_id, removal)
        case ReportTargetType.PHOTO:
            await context.publish_to_member(target.author_id, MeUpdatedEvent())
            update = PhotoUpdatedEvent(photo_key=target.id, is_hidden=is_hidden)
            await publish_to_viewers(context, target.author_id, update)
        case ReportTargetType.MESSAGE:
            await publish_message_update(context, target.id)
        case ReportTargetType.ROOM_MESSAGE if is_hidden:
            async with context.database.read() as session:
                room_message = await session.get_one(RoomMessage, target.id)
            await publish_message_removal(context, room_message)
