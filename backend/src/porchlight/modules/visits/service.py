from uuid import UUID

from sqlalchemy import func, select

from porchlight.core.context import Context
from porchlight.core.pagination import ListQuery
from porchlight.core.subqueries import convert_to_row_filter
from porchlight.models.profiles import Profile
from porchlight.models.visits import Visit
from porchlight.modules.members.account import Member
from porchlight.modules.members.cards import CARD
from porchlight.modules.members.queries import lock_pair
from porchlight.modules.members.schemas import build_profile_card
from porchlight.modules.visibility.queries import VIEWER_ID, has_liked, is_visible_contact, select_invisible_contact_ids
from porchlight.modules.visibility.totals import select_total
from porchlight.modules.visits.schemas import ReceivedVisit, ReceivedVisitPage
from porchlight.policies.discovery import VISIT_COLLAPSE_WINDOW

_COUNT_VISITS = select_total(
    func.count(),
    owner_id=Visit.visited_id,
    member_id=Visit.visitor_id,
    excluded_ids=select_invisible_contact_ids(VIEWER_ID),
)
_VISIT_LIST = ListQuery(
    "visits",
    select(Visit.id, Visit.at, CARD, has_liked(Visit.visitor_id, VIEWER_ID))
    .join_from(Visit, Profile, Profile.user_id == Visit.visitor_id)
    .where(Visit.visited_id == VIEWER_ID, convert_to_row_filter(is_visible_contact(VIEWER_ID, Visit.visitor_id))),
    [Visit.at, Visit.id],
)


async def record_visit(context: Context, viewer: Member, visited_id: UUID) -> None:
    """Store a visit, or move the viewer's previous one to now if it lies within `VISIT_COLLAPSE_WINDOW`."""
    if visited_id == viewer.id:
        return
    now = context.now()
    async with context.database.begin() as session:
        visitor, _ = await lock_pair(session, viewer.id, visited_id, now)
        if visitor.profile.hide_visits:
            return
        recent_visit = await session.scalar(
            select(Visit).where(
                Visit.visitor_id == visitor.id, Visit.visited_id == visited_id, Visit.at > now - VISIT_COLLAPSE_WINDOW
            )
        )
        if recent_visit is None:
            session.add(Visit(visitor_id=visitor.id, visited_id=visited_id, at=now))
        else:
            recent_visit.at = now


async def list_visits(context: Context, viewer: Member, cursor: str | None) -> ReceivedVisitPage:
    async with context.database.read() as session:
        total_count = (await session.execute(_COUNT_VISITS, {"viewer_id": viewer.id})).scalar_one()
        if not viewer.is_upgraded:
            return ReceivedVisitPage(items=[], next_cursor=None, total_count=total_count)
        rows, next_cursor = await context.paginator.fetch_page(session, _VISIT_LIST, cursor, viewer_id=viewer.id)
    now = context.now()
    items = [
        ReceivedVisit(
            id=visit_id, profile=build_profile_card(profile, viewer.profile.geohash5, now), at=at, likes_you=likes_you
        )
        for visit_id, at, profile, likes_you in rows
    ]
    return ReceivedVisitPage(items=items, next_cursor=next_cursor, total_count=total_count)
