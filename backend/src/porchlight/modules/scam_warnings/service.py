from uuid import UUID

from sqlalchemy import delete, select

from porchlight.core.context import Context
from porchlight.core.pagination import ListQuery
from porchlight.models.moderation import ScamWarning
from porchlight.models.profiles import Profile
from porchlight.modules.members.account import Member
from porchlight.modules.scam_warnings.schemas import ScamWarningItem, ScamWarningPage
from porchlight.modules.visibility.queries import VIEWER_ID

_WARNING_LIST = ListQuery(
    "warnings",
    select(ScamWarning.id, Profile.display_name)
    .outerjoin(Profile, Profile.user_id == ScamWarning.suspended_id)
    .where(ScamWarning.user_id == VIEWER_ID),
    [ScamWarning.created_at, ScamWarning.id],
)


async def list_scam_warnings(context: Context, viewer: Member, cursor: str | None) -> ScamWarningPage:
    async with context.database.read() as session:
        rows, next_cursor = await context.paginator.fetch_page(session, _WARNING_LIST, cursor, viewer_id=viewer.id)
    items = [ScamWarningItem(id=warning_id, display_name=display_name) for warning_id, display_name in rows]
    return ScamWarningPage(items=items, next_cursor=next_cursor)


async def acknowledge_scam_warning(context: Context, viewer: Member, warning_id: UUID) -> None:
    async with context.database.begin() as session:
        await session.execute(delete(ScamWarning).where(ScamWarning.id == warning_id, ScamWarning.user_id == viewer.id))
