from typing import Any

from sqlalchemy import select

from porchlight.core.context import Context
from porchlight.models.sign_in import Identity
from porchlight.modules.calls.termination import end_member_calls
from porchlight.modules.members.account import Account
from porchlight.modules.members.queries import lock_account
from porchlight.modules.moderation.identities import retain_identities
from porchlight.modules.personal_data import deletion
from porchlight.modules.personal_data.events import publish_deletion
from porchlight.modules.personal_data.export import load_sections
from porchlight.modules.sessions.events import close_session_sockets
from porchlight.modules.sessions.queries import delete_auth_sessions
from porchlight.modules.sign_in.queries import format_auth_subject
from porchlight.policies.personal_data import EXPORT_QUOTA


async def export_data(context: Context, viewer: Account) -> dict[str, Any]:
    await context.rate_limiter.consume("export", EXPORT_QUOTA, viewer.id)
    async with context.database.read() as session:
        return {"exportedAt": context.now(), **await load_sections(session, viewer.id)}


async def delete_account(context: Context, viewer: Account) -> None:
    await end_member_calls(context, viewer.id)
    async with context.database.begin() as session:
        await deletion.lock_deletions(session)
        await deletion.delete_pending_sign_ins(session, viewer.id)
        user = (await lock_account(session, viewer.id, context.now())).user
        identities = (await session.scalars(select(Identity).where(Identity.user_id == user.id))).all()
        auth_subjects = [format_auth_subject(identity.provider, identity.subject) for identity in identities]
        await retain_identities(session, context.settings, user, auth_subjects)
        deletion.queue_token_revocations(session, identities)
        contact_ids = await deletion.list_contact_ids(session, user.id)
        session_ids = await delete_auth_sessions(session, user.id)
        await deletion.delete_user_data(session, user)
    await close_session_sockets(context, session_ids)
    await publish_deletion(context, viewer.id, contact_ids)
