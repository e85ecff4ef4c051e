from datetime import datetime

from porchlight.core.context import Context
from porchlight.models.profiles import Profile
from porchlight.modules.me.schemas import Limits, Me, OwnProfile, OwnSubscription
from porchlight.modules.members.account import Account
from porchlight.policies.age import get_age


def build_own_profile(profile: Profile, now: datetime) -> OwnProfile:
    stored_fields = {name: getattr(profile, name) for name in OwnProfile.model_fields if name != "age"}
    return OwnProfile(age=get_age(profile.birth_date, now.date()), **stored_fields)


def build_me(context: Context, account: Account) -> Me:
    now = context.now()
    return Me(
        user_id=account.id,
        status=account.user.status,
        suspension_reason=account.user.suspension_reason,
        profile=build_own_profile(account.profile, now) if account.profile else None,
        is_upgraded=account.is_upgraded,
        subscription=OwnSubscription.model_validate(account.subscription) if account.subscription else None,
        limits=Limits(),
        support_email=context.settings.support_email,
        server_time=now,
    )
