"""The queue: reports grouped by the member that they are about."""

from typing import Annotated, Any, Literal
from uuid import UUID

from fastapi import Query, Request, Response
from pydantic import BaseModel
from sqlalchemy import Select, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.backoffice.pages import create_moderator_router, render_backoffice_page
from porchlight.backoffice.paging import PageNumber, fetch_numbered_page
from porchlight.backoffice.session import CurrentModerator
from porchlight.core.context import AppContext
from porchlight.models.profiles import Profile
from porchlight.models.reports import Report
from porchlight.models.users import User
from porchlight.policies.moderation import ReportReason, ReportStatus, ReportTargetType

router = create_moderator_router()

_IS_UNDERAGE = Report.reason == ReportReason.UNDERAGE
_URGENCY_ORDER = (_IS_UNDERAGE.desc(), Report.has_auto_hidden_target.desc(), Report.created_at, Report.id)


class QueueFilters(BaseModel):
    status: ReportStatus = ReportStatus.OPEN
    reason: ReportReason | Literal[""] = ""
    target_type: ReportTargetType | Literal[""] = ""
    page: PageNumber = 1


def _select_groups(moderator_id: UUID, filters: QueueFilters) -> Select[*tuple[Any, ...]]:
    is_underage = func.bool_or(_IS_UNDERAGE).label("is_underage")
    is_auto_hidden = func.bool_or(Report.has_auto_hidden_target).label("is_auto_hidden")
    oldest_at = func.min(Report.created_at).label("oldest_at")
    decided_at = func.max(Report.decided_at).label("decided_at")
    statement = (
        select(
            User,
            Profile,
            is_underage,
            is_auto_hidden,
            oldest_at,
            decided_at,
            func.count().label("report_count"),
            func.count(Report.reporter_id.distinct()).label("reporter_count"),
            func.array_agg(Report.reason.distinct()).label("reasons"),
            func.array_agg(Report.target_type.distinct()).label("target_types"),
            func.array_agg(aggregate_order_by(Report.id, *_URGENCY_ORDER))[1].label("first_report_id"),
        )
        .select_from(Report)
        .join(User, User.id == Report.reported_id)
        .outerjoin(Profile, Profile.user_id == User.id)
        .where(Report.status == filters.status, Report.reported_id != moderator_id)
        .group_by(User.id, Profile.user_id)
    )
    if filters.reason:
        statement = statement.where(Report.reason == filters.reason)
    if filters.target_type:
        statement = statement.where(Report.target_type == filters.target_type)
    if filters.status is ReportStatus.OPEN:
        return statement.order_by(is_underage.desc(), is_auto_hidden.desc(), oldest_at, User.id)
    return statement.order_by(decided_at.desc(), User.id)


async def find_next_report_id(session: AsyncSession, moderator_id: UUID, current_member_id: UUID) -> UUID | None:
    """Return the most urgent open report about the current member, or else about anyone."""
    statement = (
        select(Report.id)
        .where(Report.status == ReportStatus.OPEN, Report.reported_id != moderator_id)
        .order_by((Report.reported_id == current_member_id).desc(), *_URGENCY_ORDER)
    )
    return await session.scalar(statement.limit(1))


@router.get("")
async def show_queue(
    context: AppContext, request: Request, moderator: CurrentModerator, filters: Annotated[QueueFilters, Query()]
) -> Response:
    count_by_status = (
        select(Report.status, func.count()).where(Report.reported_id != moderator.id).group_by(Report.status)
    )
    async with context.database.read() as session:
        page = await fetch_numbered_page(session, _select_groups(moderator.id, filters), filters.page)
        counts = dict((await session.execute(count_by_status)).all())
    return render_backoffice_page(
        request,
        "queue.html",
        page=page,
        filters=filters,
        counts_by_status={status: counts.get(status, 0) for status in ReportStatus},
        reasons=ReportReason,
        target_types=ReportTargetType,
    )
