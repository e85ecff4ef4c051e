"""Moderator decisions. Each locks the member concerned, so two moderators cannot decide one report twice."""

from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.core.context import Context
from porchlight.core.errors import ApiError, ErrorCode, NotFoundError
from porchlight.core.pagination import PAGE_SIZE
from porchlight.models.chatrooms import RoomMessage
from porchlight.models.moderation import AuditAction, AuditEntry, ScamWarning
from porchlight.models.reports import Report
from porchlight.models.users import UserStatus
from porchlight.modules.chatrooms.events import publish_message_removal
from porchlight.modules.members.account import Account
from porchlight.modules.members.queries import lock_account
from porchlight.modules.members.schemas import MeUpdatedEvent
from porchlight.modules.moderation import queries
from porchlight.modules.moderation.content import Target, set_hidden
from porchlight.modules.moderation.decisions import BirthDateCorrection, Decision, SuspensionDecision
from porchlight.modules.moderation.events import publish_to_viewers, publish_visibility_change
from porchlight.modules.moderation.schemas import MemberRemovedEvent, RemovalScope, ScamWarningEvent
from porchlight.modules.sessions.events import close_session_sockets
from porchlight.modules.sessions.queries import delete_auth_sessions
from porchlight.policies.age import MIN_AGE, is_adult
from porchlight.policies.moderation import ReportStatus, SuspensionReason


@dataclass(frozen=True)
class Case:
    """Who decides about which member. `report` is the open report that the decision must close, if there is one."""

    moderator_id: UUID
    member_id: UUID
    report: Report | None = None


@asynccontextmanager
async def _begin_decision(
    context: Context, case: Case, action: AuditAction, decision: Decision, detail: str = ""
) -> AsyncIterator[tuple[AsyncSession, Account]]:
    """Open the transaction of a decision: lock the member, check that the report is open and write the audit entry."""
    now = context.now()
    report_id = case.report.id if case.report else None
    async with context.database.begin() as session:
        account = await lock_account(session, case.member_id, now)
        if report_id is not None and (await session.get_one(Report, report_id)).status is not ReportStatus.OPEN:
            raise ApiError(409, ErrorCode.CONFLICT, f"report {report_id} is already decided")
        yield session, account
        session.add(
            AuditEntry(
                moderator_id=case.moderator_id,
                action=action,
                member_id=case.member_id,
                report_id=report_id,
                detail=detail,
                reason=decision.reason,
                created_at=now,
            )
        )


async def dismiss_reports(context: Context, case: Case, target: Target, decision: Decision) -> None:
    """Dismiss every open report on `target`, and restore it if those reports had hidden it."""
    async with _begin_decision(context, case, AuditAction.DISMISS, decision, target.type) as (session, _):
        is_on_target = Report.target_id == target.id
        reports = await queries.close_reports(session, is_on_target, ReportStatus.DISMISSED, context.now())
        was_auto_hidden = any(report.has_auto_hidden_target for report in reports)
        is_restored = was_auto_hidden and await set_hidden(session, target, is_hidden=False)
    if is_restored:
        await publish_visibility_change(context, target, is_hidden=False)


async def change_visibility(
    context: Context, case: Case, target: Target, decision: Decision, *, is_hidden: bool
) -> None:
    """Hide `target` and uphold its open reports, or restore it and dismiss them."""
    action = AuditAction.HIDE if is_hidden else AuditAction.RESTORE
    status = ReportStatus.ACTIONED if is_hidden else ReportStatus.DISMISSED
    async with _begin_decision(context, case, action, decision, target.type) as (session, _):
        is_on_target = (Report.target_id == target.id) & (Report.reported_id == target.author_id)
        reports = await queries.close_reports(session, is_on_target, status, context.now())
        is_changed = await set_hidden(session, target, is_hidden=is_hidden)
        if not is_changed and not reports:
            raise ApiError(409, ErrorCode.CONFLICT, f"{target.type} {target.id} is gone or has is_hidden={is_hidden}")
    if is_changed:
        await publish_visibility_change(context, target, is_hidden=is_hidden)


async def suspend_member(context: Context, case: Case, decision: SuspensionDecision) -> None:
    """Suspend a member. The suspension of a deleted account applies to whoever joins again with its identity."""
    now = context.now()
    room_messages: list[RoomMessage] = []
    warned_ids: Sequence[UUID] = []
    async with _begin_decision(context, case, AuditAction.SUSPEND, decision, decision.suspension_reason) as transaction:
        session, account = transaction
        if account.user.suspension_reason is not None and case.report is None:
            raise ApiError(409, ErrorCode.CONFLICT, f"member {account.id} is already suspended")
        is_scam = decision.suspension_reason is SuspensionReason.SCAM
        if is_scam and account.user.suspension_reason is not SuspensionReason.SCAM:
            warned_ids = await queries.create_scam_warnings(session, account.id, now)
        account.user.suspension_reason = decision.suspension_reason
        if account.user.status is UserStatus.ACTIVE:
            account.user.status = UserStatus.SUSPENDED
        if decision.closes_all_reports:
            await queries.close_reports(session, Report.reported_id == account.id, ReportStatus.ACTIONED, now)
        elif case.report is not None:
            is_on_target = Report.target_id == case.report.target_id
            await queries.close_reports(session, is_on_target, ReportStatus.ACTIONED, now)
        if decision.hides_room_messages:
            room_messages = await queries.hide_room_messages(session, account.id)
        session_ids = await delete_auth_sessions(session, account.id)
    await close_session_sockets(context, session_ids)
    await publish_to_viewers(context, account.id, MemberRemovedEvent(user_id=account.id, scope=RemovalScope.EVERYWHERE))
    # More events than a page would overflow the sockets' queues, and open rooms hold few older messages.
    for message in room_messages[:PAGE_SIZE]:
        await publish_message_removal(context, message)
    for user_id in warned_ids:
        await context.publish_to_member(user_id, ScamWarningEvent())


async def reinstate_member(context: Context, case: Case, decision: Decision) -> None:
    async with _begin_decision(context, case, AuditAction.REINSTATE, decision) as (session, account):
        if account.user.suspension_reason is None:
            raise ApiError(409, ErrorCode.CONFLICT, f"member {account.id} is not suspended")
        account.user.suspension_reason = None
        if account.user.status is UserStatus.SUSPENDED:
            account.user.status = UserStatus.ACTIVE
        await session.execute(delete(ScamWarning).where(ScamWarning.suspended_id == account.id))


async def correct_birth_date(context: Context, case: Case, correction: BirthDateCorrection) -> None:
    """The audit entry omits both dates, because it outlives the profile."""
    if not is_adult(correction.birth_date, context.now().date()):
        raise ApiError(422, ErrorCode.UNDERAGE, f"birth_date gives an age below MIN_AGE={MIN_AGE}")
    async with _begin_decision(context, case, AuditAction.CORRECT_BIRTH_DATE, correction) as (_, account):
        if account.profile is None:
            raise NotFoundError("profile")
        account.profile.birth_date = correction.birth_date
    await context.publish_to_member(account.id, MeUpdatedEvent())
