"""The caller of a service function."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from porchlight.core.errors import ApiError, ErrorCode, UpgradeRequiredError
from porchlight.models.profiles import Profile
from porchlight.models.subscriptions import Subscription
from porchlight.models.users import User, UserStatus
from porchlight.policies.entitlement import is_entitled


@dataclass(frozen=True)
class Account:
    """A user in any state: before onboarding, active or suspended."""

    user: User
    profile: Profile | None
    subscription: Subscription | None
    is_upgraded: bool

    @property
    def id(self) -> UUID:
        return self.user.id


@dataclass(frozen=True)
class Member(Account):
    """An active user with a profile."""

    profile: Profile


def build_account(user: User, profile: Profile | None, subscription: Subscription | None, now: datetime) -> Account:
    is_upgraded = subscription is not None and is_entitled(subscription.status, subscription.period_end, now)
    return Account(user, profile, subscription, is_upgraded)


def require_active(account: Account) -> None:
    if account.user.status is UserStatus.DELETED:
        raise ApiError(401, ErrorCode.UNAUTHORIZED, "account is deleted")
    if account.user.status is UserStatus.SUSPENDED:
        raise ApiError(403, ErrorCode.ACCOUNT_SUSPENDED, "account is suspended")


def require_member(account: Account) -> Member:
    require_active(account)
    if account.profile is None:
        raise ApiError(403, ErrorCode.PROFILE_REQUIRED, "account has no profile; call PUT /me/profile first")
    return Member(account.user, account.profile, account.subscription, account.is_upgraded)


def require_upgrade(account: Account, feature_name: str) -> None:
    if not account.is_upgraded:
        raise UpgradeRequiredError(feature_name)


def require_not_under_review(member: Member, action_name: str) -> None:
    if member.profile.is_under_review:
        raise ApiError(
            403, ErrorCode.PROFILE_UNDER_REVIEW, f"{action_name} requires a profile that is not under review"
        )
