"""What the pages of a report and of a member both show about that member."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.backoffice.audit import SELECT_AUDIT_ROWS
from porchlight.backoffice.paging import NumberedPage, fetch_numbered_page
from porchlight.core.errors import NotFoundError
from porchlight.models.moderation import AuditEntry
from porchlight.models.reports import Report
from porchlight.modules.members.account import Account
from porchlight.modules.members.queries import get_account
from porchlight.policies.age import get_age


@dataclass(frozen=True)
class MemberHistory:
    """`reports` and `audit_rows` are the newest page of each."""

    account: Account
    age: int | None
    reports: NumberedPage
    audit_rows: NumberedPage


def check_not_own_account(moderator_id: UUID, member_id: UUID) -> None:
    """A moderator neither decides about their own account nor learns who reported it."""
    if moderator_id == member_id:
        raise NotFoundError("member")


async def get_member_history(session: AsyncSession, member_id: UUID, now: datetime) -> MemberHistory:
    account = await get_account(session, member_id, now)
    select_reports = select(Report).where(Report.reported_id == member_id).order_by(Report.created_at.desc())
    return MemberHistory(
        account=account,
        age=get_age(account.profile.birth_date, now.date()) if account.profile else None,
        reports=await fetch_numbered_page(session, select_reports, 1),
        audit_rows=await fetch_numbered_page(session, SELECT_AUDIT_ROWS.where(AuditEntry.member_id == member_id), 1),
    )
