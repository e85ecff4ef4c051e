from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, exists, func, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from porchlight.models.conversations import Participant
from porchlight.models.likes import Like, Match, Verdict
from porchlight.models.profiles import Profile
from porchlight.modules.likes.schemas import MatchSummary
from porchlight.modules.members.account import Member
from porchlight.modules.members.schemas import build_profile_card
from porchlight.modules.visibility.queries import UserIdExpression, is_visible_contact

_like = aliased(Like)

# Each match once from each member's side, so that a member's list merges two index scans.
MATCH_SIDES = union_all(
    select(
        Match.id,
        Match.created_at,
        Match.user_a.label("viewer_id"),
        Match.user_b.label("other_id"),
        Match.is_seen_by_a.label("is_seen"),
    ),
    select(Match.id, Match.created_at, Match.user_b, Match.user_a, Match.is_seen_by_b),
).subquery("match_sides")

_HAS_CONVERSATION = exists().where(
    Participant.user_id == MATCH_SIDES.c.viewer_id, Participant.other_id == MATCH_SIDES.c.other_id
)

# The columns are the positional arguments of `build_match_summary`.
SELECT_MATCHES = (
    select(MATCH_SIDES.c.id, MATCH_SIDES.c.created_at, Profile, _HAS_CONVERSATION)
    .join_from(MATCH_SIDES, Profile, Profile.user_id == MATCH_SIDES.c.other_id)
    .where(is_visible_contact(MATCH_SIDES.c.viewer_id, MATCH_SIDES.c.other_id))
)


def has_liked(from_id: UserIdExpression, to_id: UserIdExpression) -> ColumnElement[bool]:
    is_hot_verdict = (_like.from_id == from_id, _like.to_id == to_id, _like.verdict == Verdict.HOT)
    return exists().where(*is_hot_verdict).correlate_except(_like)


def is_pending_like(viewer_id: UUID) -> ColumnElement[bool]:
    """The `Like` is a row of the viewer's "Likes you": a hot verdict on them that has made no match."""
    return (
        (Like.to_id == viewer_id)
        & (Like.verdict == Verdict.HOT)
        & ~has_liked(viewer_id, Like.from_id)
        & is_visible_contact(viewer_id, Like.from_id)
    )


async def count_pending_likes(session: AsyncSession, viewer_id: UUID) -> int:
    statement = select(func.count()).select_from(Like).where(is_pending_like(viewer_id))
    return (await session.execute(statement)).scalar_one()


async def find_match(session: AsyncSession, first_id: UUID, second_id: UUID) -> Match | None:
    user_a, user_b = sorted([first_id, second_id])
    return await session.scalar(select(Match).where(Match.user_a == user_a, Match.user_b == user_b))


def build_match_summary(
    match_id: UUID, created_at: datetime, profile: Profile, has_conversation: bool, *, viewer: Member, now: datetime
) -> MatchSummary:
    card = build_profile_card(profile, viewer.profile.geohash5, now)
    return MatchSummary(id=match_id, profile=card, created_at=created_at, has_conversation=has_conversation)


async def find_match_summary(
    session: AsyncSession, viewer: Member, other_id: UUID, now: datetime
) -> MatchSummary | None:
    """Return the viewer's match with `other_id`, if there is one that the viewer may see."""
    statement = SELECT_MATCHES.where(MATCH_SIDES.c.viewer_id == viewer.id, MATCH_SIDES.c.other_id == other_id)
    row = (await session.execute(statement)).one_or_none()
    return None if row is None else build_match_summary(*row, viewer=viewer, now=now)
