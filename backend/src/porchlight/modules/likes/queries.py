from datetime import datetime
from uuid import UUID

from sqlalchemy import and_, bindparam, func, literal_column, select, tuple_, union_all, update
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.core.pagination import ListQuery
from porchlight.core.subqueries import convert_to_row_filter, exists_by_lookup
from porchlight.models.conversations import Participant
from porchlight.models.likes import Like, Match
from porchlight.models.profiles import CardFields, Profile
from porchlight.modules.likes.schemas import MatchSummary
from porchlight.modules.members.account import Member
from porchlight.modules.members.cards import CARD
from porchlight.modules.members.schemas import build_profile_card
from porchlight.modules.visibility.queries import VIEWER_ID, is_visible_contact, select_invisible_contact_ids
from porchlight.modules.visibility.totals import select_total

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

_HAS_CONVERSATION = exists_by_lookup(
    Participant, Participant.user_id == MATCH_SIDES.c.viewer_id, Participant.other_id == MATCH_SIDES.c.other_id
)

# The columns are the positional arguments of `build_match_summary`.
_SELECT_MATCHES = (
    select(MATCH_SIDES.c.id, MATCH_SIDES.c.created_at, CARD, _HAS_CONVERSATION)
    .join_from(MATCH_SIDES, Profile, Profile.user_id == MATCH_SIDES.c.other_id)
    .where(
        MATCH_SIDES.c.viewer_id == VIEWER_ID,
        convert_to_row_filter(is_visible_contact(VIEWER_ID, MATCH_SIDES.c.other_id)),
    )
)
_SELECT_MATCH = _SELECT_MATCHES.where(MATCH_SIDES.c.other_id == bindparam("other_id"))
_MATCH_ORDER = [MATCH_SIDES.c.created_at, MATCH_SIDES.c.id]
MATCH_LIST = ListQuery("matches", _SELECT_MATCHES, _MATCH_ORDER)
UNSEEN_MATCH_LIST = ListQuery("matches", _SELECT_MATCHES.where(~MATCH_SIDES.c.is_seen), _MATCH_ORDER)


# The literal lets a prepared statement use the partial index `ix_likes_pending`.
_IS_PENDING = and_(Like.verdict == literal_column("'hot'"), ~Like.is_match)
_COUNT_PENDING_LIKES = select_total(
    func.count(),
    _IS_PENDING,
    owner_id=Like.to_id,
    member_id=Like.from_id,
    excluded_ids=select_invisible_contact_ids(VIEWER_ID),
)
PENDING_LIKE_LIST = ListQuery(
    "likes",
    select(Like.created_at, CARD)
    .join_from(Like, Profile, Profile.user_id == Like.from_id)
    .where(Like.to_id == VIEWER_ID, _IS_PENDING, convert_to_row_filter(is_visible_contact(VIEWER_ID, Like.from_id))),
    [Like.created_at, Like.from_id],
)


async def count_pending_likes(session: AsyncSession, viewer_id: UUID) -> int:
    return (await session.execute(_COUNT_PENDING_LIKES, {"viewer_id": viewer_id})).scalar_one()


async def find_match(session: AsyncSession, first_id: UUID, second_id: UUID) -> Match | None:
    user_a, user_b = sorted([first_id, second_id])
    return await session.scalar(select(Match).where(Match.user_a == user_a, Match.user_b == user_b))


async def add_match(session: AsyncSession, first_id: UUID, second_id: UUID, now: datetime) -> Match:
    user_a, user_b = sorted([first_id, second_id])
    match = Match(user_a=user_a, user_b=user_b, created_at=now)
    session.add(match)
    await _copy_match_state(session, match, is_match=True)
    return match


async def delete_match(session: AsyncSession, match: Match) -> None:
    await session.delete(match)
    await _copy_match_state(session, match, is_match=False)


async def _copy_match_state(session: AsyncSession, match: Match, *, is_match: bool) -> None:
    """Update the pair's verdicts and their conversation, which is read-only from an unmatch until the next match."""
    directions = [(match.user_a, match.user_b), (match.user_b, match.user_a)]
    await session.execute(
        update(Like).where(tuple_(Like.from_id, Like.to_id).in_(directions)).values(is_match=is_match)
    )
    await session.execute(
        update(Participant)
        .where(tuple_(Participant.user_id, Participant.other_id).in_(directions))
        .values(is_match=is_match, is_read_only=not is_match)
    )


def build_match_summary(
    match_id: UUID, created_at: datetime, profile: CardFields, has_conversation: bool, *, viewer: Member, now: datetime
) -> MatchSummary:
    card = build_profile_card(profile, viewer.profile.geohash5, now)
    return MatchSummary(id=match_id, profile=card, created_at=created_at, has_conversation=has_conversation)


async def find_match_summary(
    session: AsyncSession, viewer: Member, other_id: UUID, now: datetime
) -> MatchSummary | None:
    """Return the viewer's match with `other_id`, if there is one that the viewer may see."""
    row = (await session.execute(_SELECT_MATCH, {"viewer_id": viewer.id, "other_id": other_id})).one_or_none()
    return None if row is None else build_match_summary(*row, viewer=viewer, now=now)
