from sqlalchemy import select

from porchlight.core.context import Context
from porchlight.models.likes import Match
from porchlight.modules.likes.queries import find_match_summary
from porchlight.modules.likes.schemas import LikeReceivedEvent, LikeWithdrawnEvent, MatchNewEvent, MatchRemovedEvent
from porchlight.modules.members.account import Member
from porchlight.modules.members.schemas import build_profile_card
from porchlight.modules.notifications.events import notify_member
from porchlight.modules.visibility.queries import is_visible_contact
from porchlight.policies.notifications import NotificationKind


async def _is_like_visible(context: Context, sender: Member, recipient: Member) -> bool:
    async with context.database.read() as session:
        return bool(await session.scalar(select(is_visible_contact(recipient.id, sender.id))))


async def publish_like(context: Context, sender: Member, recipient: Member) -> None:
    if not await _is_like_visible(context, sender, recipient):
        return
    card = build_profile_card(sender.profile, recipient.profile.geohash5, context.now())
    await context.publish_to_member(recipient.id, LikeReceivedEvent(profile=card if recipient.is_upgraded else None))
    await notify_member(context, NotificationKind.LIKE, recipient_id=recipient.id, actor_id=sender.id)


async def publish_withdrawal(context: Context, sender: Member, recipient: Member) -> None:
    if await _is_like_visible(context, sender, recipient):
        await context.publish_to_member(recipient.id, LikeWithdrawnEvent())


async def publish_match(context: Context, first_member: Member, second_member: Member) -> None:
    for viewer, other in ((first_member, second_member), (second_member, first_member)):
        async with context.database.read() as session:
            match = await find_match_summary(session, viewer, other.id, context.now())
        if match is not None:
            await context.publish_to_member(viewer.id, MatchNewEvent(match=match))


async def publish_unmatch(context: Context, match: Match) -> None:
    for viewer_id, other_id in ((match.user_a, match.user_b), (match.user_b, match.user_a)):
        await context.publish_to_member(viewer_id, MatchRemovedEvent(match_id=match.id, user_id=other_id))
