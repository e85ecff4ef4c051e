"""The audit log."""

from typing import Annotated, Literal
from uuid import UUID

from fastapi import Query, Request, Response
from pydantic import BaseModel
from sqlalchemy import func, select

from porchlight.backoffice.pages import create_moderator_router, render_backoffice_page
from porchlight.backoffice.paging import PageNumber, fetch_numbered_page
from porchlight.backoffice.session import CurrentModerator
from porchlight.core.context import AppContext
from porchlight.models.moderation import AuditAction, AuditEntry
from porchlight.models.profiles import Profile
from porchlight.models.sign_in import Identity
from porchlight.policies.sign_in import Provider

router = create_moderator_router()

# A moderator is named by address, because a display name is neither unique nor permanent.
_moderator_name = (
    select(func.min(Identity.subject))
    .where(Identity.user_id == AuditEntry.moderator_id, Identity.provider == Provider.EMAIL)
    .scalar_subquery()
)

SELECT_AUDIT_ROWS = (
    select(AuditEntry, _moderator_name.label("moderator_name"), Profile.display_name.label("member_name"))
    .outerjoin(Profile, Profile.user_id == AuditEntry.member_id)
    .order_by(AuditEntry.created_at.desc(), AuditEntry.id.desc())
)


class AuditFilters(BaseModel):
    action: AuditAction | Literal[""] = ""
    member_id: UUID | None = None
    page: PageNumber = 1


@router.get("/audit")
async def show_audit_log(
    context: AppContext, request: Request, moderator: CurrentModerator, filters: Annotated[AuditFilters, Query()]
) -> Response:
    """Decisions about the moderator's own account are omitted, because their reasons can name a reporter."""
    is_role_change = AuditEntry.action.in_([AuditAction.GRANT_ROLE, AuditAction.REVOKE_ROLE])
    statement = SELECT_AUDIT_ROWS.where(AuditEntry.member_id.is_distinct_from(moderator.id) | is_role_change)
    if filters.action:
        statement = statement.where(AuditEntry.action == filters.action)
    if filters.member_id:
        statement = statement.where(AuditEntry.member_id == filters.member_id)
    async with context.database.read() as session:
        page = await fetch_numbered_page(session, statement, filters.page)
    return render_backoffice_page(request, "audit.html", page=page, filters=filters, actions=AuditAction)
