from dataclasses import replace

from porchlight.core.context import Context
from porchlight.core.errors import ApiError, ErrorCode, LimitError
from porchlight.models.media import MediaUsage
from porchlight.models.profiles import Profile
from porchlight.modules.me.responses import build_me
from porchlight.modules.me.schemas import Me, ProfileUpdate
from porchlight.modules.media.queries import attach_media, delete_media
from porchlight.modules.members.account import Account, Member, require_active, require_member
from porchlight.modules.members.queries import lock_account
from porchlight.modules.members.schemas import MeUpdatedEvent
from porchlight.modules.moderation.identities import has_inherited_auto_hide
from porchlight.policies.age import MIN_AGE, is_adult
from porchlight.policies.distance import LOCATION_CHANGE_QUOTA
from porchlight.policies.quotas import get_next_available_at


async def save_profile(context: Context, viewer: Account, update: ProfileUpdate) -> Me:
    """Create or replace the viewer's profile, and delete the photos that it no longer lists."""
    now = context.now()
    if not is_adult(update.birth_date, now.date()):
        raise ApiError(422, ErrorCode.UNDERAGE, f"birthDate gives an age below MIN_AGE={MIN_AGE}")
    async with context.database.begin() as session:
        account = await lock_account(session, viewer.id, now)
        require_active(account)
        await attach_media(session, viewer.id, update.photo_keys, MediaUsage.PROFILE)
        profile = account.profile
        if profile is None:
            is_under_review = await has_inherited_auto_hide(session, viewer.id)
            profile = Profile(user_id=viewer.id, created_at=now, last_active_at=now, is_under_review=is_under_review)
            session.add(profile)
        elif profile.birth_date != update.birth_date:
            raise ApiError(409, ErrorCode.BIRTH_DATE_LOCKED, "birthDate can be changed only by a moderator")
        else:
            await delete_media(session, set(profile.photo_keys) - set(update.photo_keys))
            profile.hidden_photo_keys = [key for key in profile.hidden_photo_keys if key in update.photo_keys]
        for name, value in update:
            setattr(profile, name, value)
    await context.publish_to_member(viewer.id, MeUpdatedEvent())
    return build_me(context, replace(account, profile=profile))


async def save_location(context: Context, viewer: Member, geohash5: str | None) -> Me:
    """Replace the viewer's geohash. Removing it, or sending the current one, uses no quota."""
    now = context.now()
    async with context.database.begin() as session:
        member = require_member(await lock_account(session, viewer.id, now))
        profile = member.profile
        if geohash5 not in (None, profile.geohash5):
            if available_at := get_next_available_at(LOCATION_CHANGE_QUOTA, profile.location_change_times, now):
                message = f"geohash5 has changed {LOCATION_CHANGE_QUOTA.count} times in a day"
                raise LimitError(ErrorCode.LOCATION_LIMIT_REACHED, message, available_at)
            profile.location_change_times = [*profile.location_change_times, now][-LOCATION_CHANGE_QUOTA.count :]
        profile.geohash5 = geohash5
    await context.publish_to_member(viewer.id, MeUpdatedEvent())
    return build_me(context, member)
