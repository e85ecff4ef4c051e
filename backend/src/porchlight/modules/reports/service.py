from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.core.context import Context
from porchlight.core.errors import ApiError, ErrorCode
from porchlight.core.quotas import QuotaQuery
from porchlight.models.moderation import AuditAction, AuditEntry
from porchlight.models.reports import Report
from porchlight.modules.members.account import Member
from porchlight.modules.members.queries import lock_users
from porchlight.modules.moderation.content import Target, get_report_target, set_hidden
from porchlight.modules.moderation.events import publish_visibility_change
from porchlight.modules.reports.schemas import ReportCreate, ReportReceipt
from porchlight.modules.reports.snapshots import take_snapshot
from porchlight.modules.reports.targets import get_target
from porchlight.policies.moderation import AUTO_HIDE_REPORTER_COUNT, REPORT_QUOTA, ReportStatus, should_auto_hide

_FILED_REPORTS = QuotaQuery(
    ErrorCode.REPORT_LIMIT_REACHED, Report.created_at, Report.reporter_id == bindparam("reporter_id")
)


async def create_report(context: Context, viewer: Member, request: ReportCreate) -> ReportReceipt:
    """Store a report. An exact repetition of the viewer's open report returns that report, so a retry is safe."""
    now = context.now()
    async with context.database.begin() as session:
        target = await get_target(session, viewer.id, request.target_type, request.target_id)
        await lock_users(session, viewer.id, target.author_id)
        if report := await _find_repeated_report(session, viewer.id, request):
            return ReportReceipt.model_validate(report)
        report = await _store_report(session, viewer.id, target, request, now)
        is_auto_hidden = await _apply_auto_hide(session, report)
    if is_auto_hidden:
        await publish_visibility_change(context, target, is_hidden=True)
    return ReportReceipt.model_validate(report)


async def _find_repeated_report(session: AsyncSession, reporter_id: UUID, request: ReportCreate) -> Report | None:
    report = await session.scalar(
        select(Report).where(
            Report.reporter_id == reporter_id, Report.target_id == request.target_id, Report.status == ReportStatus.OPEN
        )
    )
    if report is not None and (report.reason, report.note) != (request.reason, request.note):
        raise ApiError(409, ErrorCode.ALREADY_REPORTED, f"viewer has an open report on targetId={request.target_id}")
    return report


async def _store_report(
    session: AsyncSession, reporter_id: UUID, target: Target, request: ReportCreate, now: datetime
) -> Report:
    await _FILED_REPORTS.enforce(session, REPORT_QUOTA, now, reporter_id=reporter_id)
    snapshot = await take_snapshot(session, target, reporter_id, now)
    report = Report(
        reporter_id=reporter_id,
        reported_id=target.author_id,
        target_type=target.type,
        target_id=target.id,
        reason=request.reason,
        note=request.note,
        created_at=now,
        snapshot=snapshot.model_dump(mode="json"),
        image_keys=snapshot.image_keys,
    )
    session.add(report)
    await session.flush()
    return report


async def _apply_auto_hide(session: AsyncSession, new_report: Report) -> bool:
    """Return whether `new_report` hid its target."""
    target = get_report_target(new_report)
    reports = (await session.scalars(select(Report).where(Report.target_id == target.id))).all()
    open_reports = [report for report in reports if report.status is ReportStatus.OPEN]
    dismissed_reporter_ids = {report.reporter_id for report in reports if report.status is ReportStatus.DISMISSED}
    if not should_auto_hide(target.type, {report.reporter_id for report in open_reports}, dismissed_reporter_ids):
        return False
    if not await set_hidden(session, target, is_hidden=True):
        return False
    for report in open_reports:
        report.has_auto_hidden_target = True
    session.add(
        AuditEntry(
            action=AuditAction.AUTO_HIDE,
            member_id=target.author_id,
            report_id=new_report.id,
            detail=target.type,
            reason=f"Open reports from {AUTO_HIDE_REPORTER_COUNT} different members",
            created_at=new_report.created_at,
        )
    )
    return True
