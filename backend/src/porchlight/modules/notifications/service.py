from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from porchlight.core.context import Context
from porchlight.models.notifications import NotificationPreference, PushToken
from porchlight.modules.members.account import Member, require_member
from porchlight.modules.members.queries import lock_account, lock_users
from porchlight.modules.notifications.schemas import NotificationSettings
from porchlight.policies.notifications import NotificationKind


async def get_settings(context: Context, viewer: Member) -> NotificationSettings:
    async with context.database.read() as session:
        preference = await session.get(NotificationPreference, viewer.id)
    return NotificationSettings(disabled_kinds=preference.disabled_kinds if preference else [])


async def set_kind_enabled(
    context: Context, viewer: Member, kind: NotificationKind, is_enabled: bool
) -> NotificationSettings:
    async with context.database.begin() as session:
        require_member(await lock_account(session, viewer.id, context.now()))
        preference = await session.get(NotificationPreference, viewer.id)
        if preference is None:
            preference = NotificationPreference(user_id=viewer.id, disabled_kinds=[])
            session.add(preference)
        other_kinds = [disabled_kind for disabled_kind in preference.disabled_kinds if disabled_kind != kind]
        preference.disabled_kinds = other_kinds if is_enabled else [*other_kinds, kind]
    return NotificationSettings(disabled_kinds=preference.disabled_kinds)


async def save_push_token(context: Context, viewer: Member, session_id: UUID, token: str) -> None:
    """Make `token` the session's only one, and take it from any earlier session on the same device."""
    upsert = (
        insert(PushToken)
        .values(token=token, session_id=session_id)
        .on_conflict_do_update(index_elements=[PushToken.token], set_={"session_id": session_id})
    )
    async with context.database.begin() as session:
        await lock_users(session, viewer.id)
        await session.execute(delete(PushToken).where(PushToken.session_id == session_id))
        await session.execute(upsert)
