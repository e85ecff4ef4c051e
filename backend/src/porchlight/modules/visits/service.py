from uuid import UUID

from sqlalchemy import func, select

from porchlight.core.context import Context
from porchlight.models.profiles import Profile
from porchlight.models.visits import Visit
from porchlight.modules.likes.queries import has_liked
from porchlight.modules.members.account import Member
from porchlight.modules.members.queries import lock_pair
from porchlight.modules.members.schemas import build_profile_card
from porchlight.modules.visibility.queries import is_visible_contact
from porchlight.modules.visits.schemas import ReceivedVisit, ReceivedVisitPage
from porchlight.policies.discovery import VISIT_COLLAPSE_WINDOW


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
    is_visible_visit = (Visit.visited_id == viewer.id) & is_visible_contact(viewer.id, Visit.visitor_id)
    async with context.database.read() as session:
        total_count = (
            await session.execute(select(func.count()).select_from(Visit).where(is_visible_visit))
        ).scalar_one()
        if not viewer.is_upgraded:
            return ReceivedVisitPage(items=[], next_cursor=None, total_count=total_count)
        statement = (
            select(Visit.id, Visit.at, Profile, has_liked(Visit.visitor_id, viewer.id))
            .join_from(Visit, Profile, Profile.user_id == Visit.visitor_id)
            .where(is_visible_visit)
        )
        rows, next_cursor = await context.paginator.fetch_page(
            session, "visits", statement, (Visit.at, Visit.id), cursor
        )
    now = context.now()
    items = [
        ReceivedVisit(
            id=visit_id, profile=build_profile_card(profile, viewer.profile.geohash5, now), at=at, likes_you=likes_you
        )
        for visit_id, at, profile, likes_you in rows
    ]
    return ReceivedVisitPage(items=items, next_cursor=next_cursor, total_count=total_count)
