from uuid import UUID

from sqlalchemy import case, select, update

from porchlight.core.context import Context
from porchlight.core.errors import ApiError, ErrorCode, NotFoundError
from porchlight.models.likes import Like, Match, Verdict
from porchlight.modules.conversations.events import publish_conversation_update
from porchlight.modules.likes.events import publish_like, publish_match, publish_unmatch, publish_withdrawal
from porchlight.modules.likes.queries import (
    MATCH_LIST,
    PENDING_LIKE_LIST,
    UNSEEN_MATCH_LIST,
    add_match,
    build_match_summary,
    count_pending_likes,
    delete_match,
    find_match,
    find_match_summary,
)
from porchlight.modules.likes.schemas import MatchPage, ReceivedLike, ReceivedLikePage, VerdictResult
from porchlight.modules.members.account import Member, require_member
from porchlight.modules.members.queries import get_account, lock_pair, lock_users
from porchlight.modules.members.schemas import build_profile_card
from porchlight.modules.notifications.events import notify_member
from porchlight.modules.visibility.queries import has_liked, is_unobstructed
from porchlight.policies.notifications import NotificationKind


async def save_verdict(context: Context, viewer: Member, member_id: UUID, verdict: Verdict) -> VerdictResult:
    """Store the viewer's verdict, and the match if it completes one. Repeating a verdict changes nothing."""
    now = context.now()
    async with context.database.begin() as session:
        actor, target = await lock_pair(session, viewer.id, member_id, now)
        like = await session.get(Like, (actor.id, target.id))
        previous_verdict = like.verdict if like else None
        if verdict is previous_verdict:
            return VerdictResult(match=await find_match_summary(session, actor, target.id, now))
        if await find_match(session, actor.id, target.id):
            raise ApiError(409, ErrorCode.ALREADY_MATCHED, "a match ends only by DELETE with its matchId")
        await session.merge(Like(from_id=actor.id, to_id=target.id, verdict=verdict, created_at=now))
        if verdict is Verdict.HOT and await session.scalar(select(has_liked(target.id, actor.id))):
            await add_match(session, actor.id, target.id, now)
        match = await find_match_summary(session, actor, target.id, now)
    if match is not None:
        await publish_match(context, actor, target)
        await notify_member(context, NotificationKind.MATCH, recipient_id=target.id, actor_id=actor.id)
        await publish_conversation_update(context, actor, target)
    elif verdict is Verdict.HOT:
        await publish_like(context, actor, target)
    elif previous_verdict is Verdict.HOT:
        await publish_withdrawal(context, actor, target)
    return VerdictResult(match=match)


async def withdraw_verdict(context: Context, viewer: Member, member_id: UUID, match_id: UUID | None) -> None:
    """Remove the viewer's verdict. With `match_id` it becomes `not` instead, so that Swipe skips a former match."""
    async with context.database.begin() as session:
        await lock_users(session, viewer.id, member_id)
        like = await session.get(Like, (viewer.id, member_id))
        if like is None:
            return
        # Across a block the response is that for a missing member, and no event is sent.
        is_reachable = await session.scalar(select(is_unobstructed(viewer.id, member_id)))
        match = await find_match(session, viewer.id, member_id)
        if match is not None and match.id != match_id:
            if not is_reachable:
                return
            raise ApiError(409, ErrorCode.ALREADY_MATCHED, f"matchId={match_id} is not the pair's current match")
        was_hot = like.verdict is Verdict.HOT
        if match_id is None:
            await session.delete(like)
        else:
            like.verdict = Verdict.NOT
        if match is not None:
            await delete_match(session, match)
        if not is_reachable:
            return
        target = require_member(await get_account(session, member_id, context.now()))
    if match is not None:
        await publish_unmatch(context, match)
        await publish_conversation_update(context, viewer, target)
    elif was_hot:
        await publish_withdrawal(context, viewer, target)


async def list_received_likes(context: Context, viewer: Member, cursor: str | None) -> ReceivedLikePage:
    async with context.database.read() as session:
        total_count = await count_pending_likes(session, viewer.id)
        if not viewer.is_upgraded:
            return ReceivedLikePage(items=[], next_cursor=None, total_count=total_count)
        rows, next_cursor = await context.paginator.fetch_page(session, PENDING_LIKE_LIST, cursor, viewer_id=viewer.id)
    now = context.now()
    items = [
        ReceivedLike(profile=build_profile_card(profile, viewer.profile.geohash5, now), created_at=created_at)
        for created_at, profile in rows
    ]
    return ReceivedLikePage(items=items, next_cursor=next_cursor, total_count=total_count)


async def list_matches(context: Context, viewer: Member, is_unseen: bool, cursor: str | None) -> MatchPage:
    query = UNSEEN_MATCH_LIST if is_unseen else MATCH_LIST
    async with context.database.read() as session:
        rows, next_cursor = await context.paginator.fetch_page(session, query, cursor, viewer_id=viewer.id)
    now = context.now()
    return MatchPage(items=[build_match_summary(*row, viewer=viewer, now=now) for row in rows], next_cursor=next_cursor)


async def mark_match_seen(context: Context, viewer: Member, match_id: UUID) -> None:
    is_user_a, is_user_b = Match.user_a == viewer.id, Match.user_b == viewer.id
    other_id = case((is_user_a, Match.user_b), else_=Match.user_a)
    statement = (
        update(Match)
        .where(Match.id == match_id, is_user_a | is_user_b, is_unobstructed(viewer.id, other_id))
        .values(is_seen_by_a=Match.is_seen_by_a | is_user_a, is_seen_by_b=Match.is_seen_by_b | is_user_b)
    )
    async with context.database.begin() as session:
        if await session.scalar(statement.returning(Match.id)) is None:
            raise NotFoundError("match")
