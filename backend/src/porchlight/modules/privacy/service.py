from porchlight.core.context import Context
from porchlight.modules.games.queries import set_scores_hidden
from porchlight.modules.me.responses import build_me
from porchlight.modules.me.schemas import Me
from porchlight.modules.members.account import Member, require_member, require_upgrade
from porchlight.modules.members.queries import lock_account
from porchlight.modules.members.schemas import MeUpdatedEvent
from porchlight.modules.privacy.schemas import PrivacyUpdate


async def save_privacy(context: Context, viewer: Member, update: PrivacyUpdate) -> Me:
    """Replace the viewer's privacy flags. Only turning one on requires the upgrade, so a lapse exposes nobody."""
    async with context.database.begin() as session:
        member = require_member(await lock_account(session, viewer.id, context.now()))
        profile = member.profile
        if update.hide_visits and not profile.hide_visits:
            require_upgrade(member, "hideVisits")
        if update.hide_profile and not profile.hide_profile:
            require_upgrade(member, "hideProfile")
        profile.hide_visits = update.hide_visits
        profile.hide_profile = update.hide_profile
        await set_scores_hidden(session, member.id, update.hide_profile)
    await context.publish_to_member(viewer.id, MeUpdatedEvent())
    return build_me(context, member)
