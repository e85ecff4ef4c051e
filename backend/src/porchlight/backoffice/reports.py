"""A report's page and its decision."""

from uuid import UUID

from fastapi import Request, Response
from sqlalchemy import func, select
from sqlalchemy.orm import aliased

from porchlight.backoffice.actions import apply_action
from porchlight.backoffice.forms import FormState, read_form
from porchlight.backoffice.history import check_not_own_account, get_member_history
from porchlight.backoffice.pages import create_moderator_router, redirect_to, render_backoffice_page
from porchlight.backoffice.queue import find_next_report_id
from porchlight.backoffice.session import CurrentModerator, Moderator
from porchlight.core.context import AppContext, Context
from porchlight.core.errors import NotFoundError
from porchlight.core.responses import JpegResponse
from porchlight.models.moderation import AuditAction
from porchlight.models.profiles import Profile
from porchlight.models.reports import Report, SnapshotImage
from porchlight.modules.moderation.content import get_hidden_state, get_report_target
from porchlight.modules.moderation.service import Case
from porchlight.modules.reports.snapshots import Snapshot
from porchlight.policies.moderation import ReportStatus, SuspensionReason

router = create_moderator_router()

_filed_report = aliased(Report)
_count_filed_reports = select(func.count()).where(_filed_report.reporter_id == Report.reporter_id)
_SELECT_REPORTERS = (
    select(
        Report,
        Profile.display_name.label("reporter_name"),
        _count_filed_reports.scalar_subquery().label("filed_count"),
        _count_filed_reports.where(_filed_report.status == ReportStatus.DISMISSED)
        .scalar_subquery()
        .label("dismissed_count"),
    )
    .outerjoin(Profile, Profile.user_id == Report.reporter_id)
    .order_by(Report.created_at)
)


async def _get_report(context: Context, moderator: Moderator, report_id: UUID) -> Report:
    async with context.database.read() as session:
        report = await session.get(Report, report_id)
    if report is None:
        raise NotFoundError("report")
    check_not_own_account(moderator.id, report.reported_id)
    return report


async def _render_report(context: Context, request: Request, report: Report, form: FormState | None = None) -> Response:
    is_decided_together = (Report.target_id == report.target_id) & Report.decided_at.is_not_distinct_from(
        report.decided_at
    )
    async with context.database.read() as session:
        history = await get_member_history(session, report.reported_id, context.now())
        is_hidden = await get_hidden_state(session, get_report_target(report))
        reporters = (await session.execute(_SELECT_REPORTERS.where(is_decided_together))).all()
    return render_backoffice_page(
        request,
        "report.html",
        form=form,
        report=report,
        snapshot=Snapshot.model_validate(report.snapshot) if report.snapshot is not None else None,
        is_hidden=is_hidden,
        reporters=reporters,
        history=history,
        suspension_reasons=SuspensionReason,
    )


@router.get("/reports/{report_id}")
async def show_report(context: AppContext, request: Request, moderator: CurrentModerator, report_id: UUID) -> Response:
    return await _render_report(context, request, await _get_report(context, moderator, report_id))


@router.post("/reports/{report_id}")
async def decide_report(
    context: AppContext, request: Request, moderator: CurrentModerator, report_id: UUID
) -> Response:
    """Apply a decision and go on to the next report. Only a restoration is possible once the report is decided."""
    report = await _get_report(context, moderator, report_id)
    form = await read_form(request)
    is_restoration = form.values.get("action") == AuditAction.RESTORE
    case = Case(moderator.id, report.reported_id, None if is_restoration else report)
    action = await apply_action(context, case, get_report_target(report), form)
    if action is None:
        return await _render_report(context, request, await _get_report(context, moderator, report_id), form)
    async with context.database.read() as session:
        next_report_id = await find_next_report_id(session, moderator.id, report.reported_id)
    return redirect_to(f"/reports/{next_report_id}" if next_report_id else "", done=action)


@router.get("/reports/{report_id}/images/{key}")
async def get_snapshot_image(context: AppContext, moderator: CurrentModerator, report_id: UUID, key: UUID) -> Response:
    report = await _get_report(context, moderator, report_id)
    async with context.database.read() as session:
        content = await session.scalar(select(SnapshotImage.content).where(SnapshotImage.key == key))
    if content is None or key not in report.image_keys:
        raise NotFoundError("image")
    return JpegResponse(content)
