"""Decides whether a viewer may see or reach another member.

The three `is_...` conditions apply to a statement that selects from `Profile`. From widest to narrowest:

- `is_reachable`: shared spaces (rooms, the city) and existing conversations.
- `is_visible`: a profile, its photos, likes, visits and a first contact.
- `is_listed`: lists of strangers (Discover, Swipe, leaderboards).
"""

from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, and_, bindparam, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from porchlight.core.errors import NotFoundError
from porchlight.core.subqueries import exists_by_lookup, has_row_by_lookup
from porchlight.models.blocks import Block
from porchlight.models.conversations import Participant
from porchlight.models.likes import Like, Verdict
from porchlight.models.profiles import CardFields, Profile
from porchlight.models.reports import Report
from porchlight.models.users import User
from porchlight.models.visits import Visit

UserIdExpression = UUID | SQLColumnExpression[UUID]

# The viewer, in a statement that is built once.
VIEWER_ID = bindparam("viewer_id", type_=User.id.type)

# Aliases keep the subqueries from correlating with the same tables in the enclosing statement.
_block = aliased(Block)
_like = aliased(Like)
_participant = aliased(Participant)
_profile = aliased(Profile)
_report = aliased(Report)
_user = aliased(User)
_visit = aliased(Visit)

_IS_UNLISTED = or_(Profile.is_under_review, Profile.hide_profile)


class ExcludedIds(NamedTuple):
    """Statements that select member ids. Those `for_everyone` grow with the number of members."""

    for_viewer: list[Select[UUID]]
    for_everyone: list[Select[UUID]]


def select_obstructed_ids(viewer_id: UserIdExpression) -> ExcludedIds:
    """The members whom the viewer has blocked, who have blocked the viewer, and who are suspended."""
    blocked_ids = select(_block.blocked_id).where(_block.blocker_id == viewer_id).correlate_except(_block)
    blocker_ids = select(_block.blocker_id).where(_block.blocked_id == viewer_id).correlate_except(_block)
    # Unlike the status, the reason outlasts the deletion of the account.
    suspended_ids = select(_user.id).where(_user.suspension_reason.is_not(None)).correlate_except(_user)
    return ExcludedIds([blocked_ids, blocker_ids], [suspended_ids])


def select_invisible_contact_ids(viewer_id: UserIdExpression) -> ExcludedIds:
    """The members whom the viewer may not see even after their like, visit or gift."""
    for_viewer, for_everyone = select_obstructed_ids(viewer_id)
    under_review_ids = select(_profile.user_id).where(_profile.is_under_review).correlate_except(_profile)
    return ExcludedIds(for_viewer, [*for_everyone, under_review_ids])


def is_absent(member_id: UserIdExpression, excluded_ids: ExcludedIds) -> ColumnElement[bool]:
    def select_member(ids: Select[UUID]) -> Select[UUID]:
        return ids.where(ids.selected_columns[0] == member_id)

    return and_(
        *(~select_member(ids).exists() for ids in excluded_ids.for_viewer),
        *(~has_row_by_lookup(select_member(ids)) for ids in excluded_ids.for_everyone),
    )


def is_unobstructed(viewer_id: UserIdExpression, member_id: UserIdExpression) -> ColumnElement[bool]:
    """Neither has blocked the other, and the member is not suspended. Unlike the rest, it admits a deleted member."""
    return is_absent(member_id, select_obstructed_ids(viewer_id))


def is_reachable(viewer_id: UserIdExpression) -> ColumnElement[bool]:
    return is_unobstructed(viewer_id, Profile.user_id)


def has_liked(from_id: UserIdExpression, to_id: UserIdExpression) -> ColumnElement[bool]:
    # The verdict is compared outside the subquery, which therefore looks up the pair instead of scanning a list.
    verdict = select(_like.verdict).where(_like.from_id == from_id, _like.to_id == to_id).correlate_except(_like)
    return verdict.scalar_subquery().is_not_distinct_from(Verdict.HOT)


def _has_revealed_self(viewer_id: UserIdExpression) -> ColumnElement[bool]:
    return or_(
        has_liked(Profile.user_id, viewer_id),
        exists_by_lookup(_visit, _visit.visitor_id == Profile.user_id, _visit.visited_id == viewer_id),
        exists_by_lookup(_participant, _participant.user_id == Profile.user_id, _participant.other_id == viewer_id),
    )


def is_visible(viewer_id: UserIdExpression) -> ColumnElement[bool]:
    """A hidden member is visible only to those they have liked, visited or have a conversation with."""
    is_shown = and_(~Profile.is_under_review, or_(~Profile.hide_profile, _has_revealed_self(viewer_id)))
    return and_(is_reachable(viewer_id), or_(Profile.user_id == viewer_id, is_shown))


def is_visible_contact(viewer_id: UserIdExpression, member_id: UserIdExpression) -> ColumnElement[bool]:
    """`is_visible` for a member who has liked, visited or written to the viewer. It needs no join."""
    return is_absent(member_id, select_invisible_contact_ids(viewer_id))


def is_listed(viewer_id: UserIdExpression) -> ColumnElement[bool]:
    return and_(is_reachable(viewer_id), ~_IS_UNLISTED)


def is_name_known(viewer_id: UserIdExpression) -> ColumnElement[bool]:
    """For the blocked list. Any id can be blocked, so a block must not name a member who is withdrawn from view."""
    is_suspended = exists_by_lookup(_user, _user.id == Profile.user_id, _user.suspension_reason.is_not(None))
    has_reported = exists_by_lookup(_report, _report.reporter_id == viewer_id, _report.reported_id == Profile.user_id)
    return or_(and_(~is_suspended, ~_IS_UNLISTED), _has_revealed_self(viewer_id), has_reported)


def get_visible_photo_keys(profile: Profile | CardFields) -> list[UUID]:
    """Return the photos of `profile` that other members may see."""
    if profile.is_under_review:
        return []
    return [key for key in profile.photo_keys if key not in profile.hidden_photo_keys]


_SELECT_VISIBLE_PROFILE = select(Profile).where(Profile.user_id == bindparam("member_id"), is_visible(VIEWER_ID))


async def get_visible_profile(session: AsyncSession, viewer_id: UUID, member_id: UUID) -> Profile:
    """Return the profile of `member_id`, or raise `NotFoundError` if it is missing or not visible."""
    profile = await session.scalar(_SELECT_VISIBLE_PROFILE, {"viewer_id": viewer_id, "member_id": member_id})
    if profile is None:
        raise NotFoundError("member")
    return profile
