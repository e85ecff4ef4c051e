"""Blocks ignore visibility, so that a member cannot escape one by blocking first, hiding or deleting."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from porchlight.core.context import Context
from porchlight.core.errors import NotFoundError
from porchlight.models.blocks import Block
from porchlight.models.users import User
from porchlight.modules.blocks.events import publish_block
from porchlight.modules.blocks.queries import BLOCK_LIST, RECENT_SENDER_LIST
from porchlight.modules.blocks.schemas import BlockedMember, BlockedMemberPage, RecentSender, RecentSenderPage
from porchlight.modules.city.events import refresh_city_visibility
from porchlight.modules.conversations.inbox_queries import find_summary
from porchlight.modules.conversations.schemas import ConversationUpdatedEvent
from porchlight.modules.members.account import Member, require_active
from porchlight.modules.members.queries import get_account, lock_users
from porchlight.modules.visibility.queries import is_unobstructed
from porchlight.policies.moderation import RECENT_SENDER_WINDOW


async def block_member(context: Context, viewer: Member, member_id: UUID) -> None:
    now = context.now()
    async with context.database.begin() as session:
        await lock_users(session, viewer.id, member_id)
        require_active(await get_account(session, viewer.id, now))
        if member_id == viewer.id or await session.get(User, member_id) is None:
            raise NotFoundError("member")
        was_reachable = bool(await session.scalar(select(is_unobstructed(viewer.id, member_id))))
        statement = insert(Block).values(blocker_id=viewer.id, blocked_id=member_id, created_at=now)
        await session.execute(statement.on_conflict_do_nothing())
    await publish_block(context, viewer.id, member_id, was_reachable=was_reachable)


async def unblock_member(context: Context, viewer: Member, member_id: UUID) -> None:
    async with context.database.begin() as session:
        await lock_users(session, viewer.id, member_id)
        statement = delete(Block).where(Block.blocker_id == viewer.id, Block.blocked_id == member_id)
        if await session.scalar(statement.returning(Block.blocked_id)) is None:
            return
        summary = await find_summary(session, viewer, member_id, context.now())
    await refresh_city_visibility(context, viewer.id)
    if summary is not None:
        await context.publish_to_member(viewer.id, ConversationUpdatedEvent(conversation=summary))


async def list_blocked_members(context: Context, viewer: Member, cursor: str | None) -> BlockedMemberPage:
    async with context.database.read() as session:
        rows, next_cursor = await context.paginator.fetch_page(session, BLOCK_LIST, cursor, viewer_id=viewer.id)
    items = [
        BlockedMember(user_id=user_id, display_name=display_name, blocked_at=blocked_at)
        for user_id, display_name, blocked_at in rows
    ]
    return BlockedMemberPage(items=items, next_cursor=next_cursor)


async def list_recent_senders(context: Context, viewer: Member, cursor: str | None) -> RecentSenderPage:
    """List everyone who messaged the viewer within `RECENT_SENDER_WINDOW`, visible or not."""
    window_start = context.now() - RECENT_SENDER_WINDOW
    async with context.database.read() as session:
        rows, next_cursor = await context.paginator.fetch_page(
            session, RECENT_SENDER_LIST, cursor, viewer_id=viewer.id, window_start=window_start
        )
    items = [
        RecentSender(
            user_id=user_id,
            display_name=display_name,
            last_message_id=message_id,
            last_message_at=sent_at,
            is_blocked=is_sender_blocked,
        )
        for user_id, display_name, message_id, sent_at, is_sender_blocked in rows
    ]
    return RecentSenderPage(items=items, next_cursor=next_cursor)
